// Records repeat their field names, one another's ids and most of the record above. Packing writes each once.

/**
 * A list begins with `LIST`. An object begins with the index of its shape and a bit for each field that is left
 * out because the last object of that shape had the same. A text that came before is its index in base 36. A new
 * one begins with a capital, for how many characters it takes from the field above: A for none.
 */
type Packed = number | boolean | null | string | Packed[];

export interface Pack {
  /** The field names of each kind of object. */
  shapes: string[][];
  root: Packed;
}

const LIST = -1;
const CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Fields past the thirty-first are always written. */
const bitOf = (field: number): number => (field < 31 ? 1 << field : 0);

/** Only ASCII counts, so that no character is cut in two. */
function sharedStart(text: string, above: unknown): number {
  if (typeof above !== 'string') return 0;
  let length = 0;
  while (length < CAPITALS.length - 1 && text.charCodeAt(length) < 128 && text[length] === above[length])
    length++;
  return length;
}

export function pack(json: unknown): Pack {
  const shapes: string[][] = [];
  const lastOfShape: unknown[][] = [];
  const texts = new Map<string, string>();

  function packText(text: string, above: unknown): string {
    const known = texts.get(text);
    if (known) return known;
    texts.set(text, texts.size.toString(36));
    const shared = sharedStart(text, above);
    return CAPITALS.charAt(shared) + text.slice(shared);
  }

  function packObject(names: string[], values: unknown[]): Packed {
    let shape = shapes.findIndex(
      (known) => known.length === names.length && known.every((name, i) => name === names[i]),
    );
    if (shape < 0) shape = shapes.push(names) - 1;
    const above = lastOfShape[shape] ?? [];
    const row: [shape: number, leftOut: number, ...Packed[]] = [shape, 0];
    values.forEach((value, i) => {
      if (bitOf(i) && value === above[i]) row[1] |= bitOf(i);
      else row.push(packed(value, above[i]));
    });
    lastOfShape[shape] = values;
    return row;
  }

  function packed(value: unknown, above?: unknown): Packed {
    if (typeof value === 'string') return packText(value, above);
    if (typeof value !== 'object' || value === null) return value as Packed;
    if (Array.isArray(value)) return [LIST, ...value.map((item) => packed(item))];
    return packObject(Object.keys(value), Object.values(value));
  }

  return { shapes, root: packed(json) };
}

export function unpack({ shapes, root }: Pack): unknown {
  const lastOfShape = shapes.map((names) => Object.fromEntries<unknown>(names.map((name) => [name, null])));
  const texts: string[] = [];

  function unpackText(code: string, above: unknown): string | undefined {
    const shared = CAPITALS.indexOf(code.charAt(0));
    if (shared < 0) return texts[parseInt(code, 36)];
    const text = (shared > 0 ? String(above).slice(0, shared) : '') + code.slice(1);
    texts.push(text);
    return text;
  }

  function unpacked(value: Packed | undefined, above?: unknown): unknown {
    if (typeof value === 'string') return unpackText(value, above);
    if (!Array.isArray(value)) return value;
    const [shape, leftOut] = value as [number, number];
    const names = shapes[shape];
    if (!names) return value.slice(1).map((item) => unpacked(item));
    const object = { ...lastOfShape[shape] };
    let next = 2;
    names.forEach((name, i) => {
      if (!(leftOut & bitOf(i))) object[name] = unpacked(value[next++], object[name]);
    });
    return (lastOfShape[shape] = object);
  }

  return unpacked(root);
}
