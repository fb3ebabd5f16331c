export const CODE_DIGITS = 8;

/** The code in what was typed or pasted: its digits with any spacing, or the mail's whole subject line. */
export function codeIn(typed: string): string | undefined {
  const numbers = typed.match(/\d+/g) ?? [];
  return [numbers.join(''), ...numbers].find((digits) => digits.length === CODE_DIGITS);
}
