import * as v from 'valibot';
import { quantityField } from './fields';

/** The ways a number is written, each capturing its whole part and its decimals. */
const NOTATIONS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

/** Every number that the text can mean, largest first: none for "abc", two for "1,200" or "1.200". */
export function readingsOf(typed: string): number[] {
  const text = typed
    .normalize('NFKC')
    // Arabic and Persian keypads; both runs of digits start at a multiple of 16.
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.')
    .trim();
  const negative = /^[-−–—]/.test(text);
  const digits = text.replace(/^[-−–—+] */, '');
  if (!/\d/.test(digits)) return [];

  const readings = new Set<number>();
  for (const notation of NOTATIONS) {
    const [match, whole = '', decimals = ''] = notation.exec(digits) ?? [];
    if (match) readings.add((negative ? -1 : 1) * Number(`0${whole.replace(/\D/g, '')}.${decimals}`));
  }
  return Array.from(readings).sort((a, b) => b - a);
}

/** Text to fill a field with: it reads back as this number and no other. */
export function asTyped(value: number): string {
  const text = String(Number(value.toFixed(6)));
  return readingsOf(text).length > 1 ? `${text}0` : text;
}

/** The two answers to offer for "1,200", as text for the field: "1200" and "1.2". Empty when there is no doubt. */
export function choicesFor(typed: string): string[] {
  const readings = readingsOf(typed).filter((reading) => reading >= 0);
  return readings.length > 1 ? readings.map(asTyped) : [];
}

/** From typed text to a number that satisfies `field`. It asks rather than guess between two readings. */
export function typedNumber(
  what: string,
  field: v.GenericSchema<number, number>,
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(`${what} must be text`),
    v.rawTransform(({ dataset: { value: typed }, addIssue, NEVER }) => {
      const [reading] = readingsOf(typed);
      const choices = choicesFor(typed);
      if (!typed.trim()) addIssue({ message: `${what} is required` });
      else if (reading === undefined) addIssue({ message: `${what} must be a number, like 12 or 3.5` });
      else if (choices.length > 0)
        addIssue({ message: `Does ${typed.trim()} mean ${choices.join(' or ')}?` });
      else return reading;
      return NEVER;
    }),
    field,
  );
}

export function typedQuantity(what: string): v.GenericSchema<string, number> {
  return typedNumber(what, quantityField(what));
}
