// Records repeat their field names and one another's ids. Packing writes each name and each text once.

type Packed = number | boolean | null | string | Packed[];

export interface Pack {
  /** The field names of each kind of object. */
  shapes: string[][];
  texts: string[];
  /** A text is its index in base 36. A list begins with the index of its shape, or with `LIST`. */
  root: Packed;
}

const LIST = -1;

function indexIn(table: Map<string, number>, key: string): number {
  const index = table.get(key) ?? table.size;
  table.set(key, index);
  return index;
}

export function pack(json: unknown): Pack {
  const shapes: string[][] = [];
  const shapeIndexes = new Map<string, number>();
  const texts = new Map<string, number>();
  const packed = (value: unknown): Packed => {
    if (typeof value === 'string') return indexIn(texts, value).toString(36);
    if (typeof value !== 'object' || value === null) return value as Packed;
    if (Array.isArray(value)) return [LIST, ...value.map(packed)];
    const names = Object.keys(value);
    const shape = indexIn(shapeIndexes, JSON.stringify(names));
    shapes[shape] = names;
    return [shape, ...Object.values(value).map(packed)];
  };
  const root = packed(json);
  return { shapes, texts: Array.from(texts.keys()), root };
}

export function unpack({ shapes, texts, root }: Pack): unknown {
  const blanks = shapes.map((names) => Object.fromEntries(names.map((name) => [name, null])));
  const unpacked = (value: Packed | undefined): unknown => {
    if (typeof value === 'string') return texts[parseInt(value, 36)];
    if (!Array.isArray(value)) return value;
    const names = shapes[value[0] as number];
    if (!names) return value.slice(1).map(unpacked);
    const object: Record<string, unknown> = { ...blanks[value[0] as number] };
    names.forEach((name, i) => (object[name] = unpacked(value[i + 1])));
    return object;
  };
  return unpacked(root);
}
