import { plainWords } from './everydayNames';
import type { Row } from './rows';

export interface Column<Field extends string> {
  field: Field;
  /** What a header may call it, in plain words, the surest first. */
  headings: readonly string[];
  /** Tells the column by its cells, when no heading does. */
  looksLike?: (cell: string) => boolean;
  /** Its cells are so telling that they count even under a heading that is not known. */
  unmistakable?: boolean;
  /** Read only under one of its headings, never by position. */
  headedOnly?: boolean;
}

/** A list's columns in their usual order. `key` is the one that no row can do without. */
export interface Layout<Field extends string> {
  key: Field;
  columns: readonly Column<Field>[];
}

export type Positions<Field> = Map<Field, number>;

/** No export is wider; it bounds the work on one endless line. */
const MOST_COLUMNS = 200;

/** The columns that this row names, if it is a header. */
export function positionsByHeading<F extends string>({ columns }: Layout<F>, row: Row): Positions<F> {
  const words = row.cells.slice(0, MOST_COLUMNS).map(plainWords);
  const positions: Positions<F> = new Map();
  for (const { field, headings } of columns) {
    const heading = headings.find((known) => words.includes(known));
    if (heading) positions.set(field, words.indexOf(heading));
  }
  // "Heading" both heads a list of places and is a type of place: alone among other cells, it is the type.
  const [only = 0] = positions.values();
  const isValue = columns.some((column) => column.looksLike?.(row.cells[only] ?? ''));
  return positions.size === 1 && row.cells.length > 1 && isValue ? new Map() : positions;
}

/** Finds the columns that the header, if there is one, did not name: by their cells, then by their order. */
export function completePositions<F extends string>(
  { key, columns }: Layout<F>,
  named: Positions<F>,
  sample: readonly Row[],
): Positions<F> {
  const headed = named.size > 0;
  const positions = new Map(named);
  const width = Math.min(MOST_COLUMNS, Math.max(0, ...sample.map((row) => row.cells.length)));
  const cellsAt = (i: number): string[] => sample.flatMap((row) => row.cells[i] || []);
  const free = new Set(Array.from({ length: width }, (_, i) => i).filter((i) => cellsAt(i).length > 0));
  named.forEach((i) => free.delete(i));
  const take = (field: F, i: number | undefined): void => {
    if (i === undefined || positions.has(field)) return;
    positions.set(field, i);
    free.delete(i);
  };

  for (const { field, looksLike, unmistakable } of columns) {
    const leavesNoKey = field !== key && !positions.has(key) && free.size === 1;
    if (!looksLike || (headed && !unmistakable) || leavesNoKey) continue;
    // A name can look like a type ("Heading 12"), but a type's cells are shorter and come later.
    const fitting = Array.from(free, (i) => ({ i, cells: cellsAt(i) }))
      .filter(({ cells }) => cells.filter(looksLike).length * 2 >= cells.length)
      .map(({ i, cells }) => ({ i, length: unmistakable ? cells.join('').length / cells.length : 0 }));
    take(field, fitting.sort((a, b) => a.length - b.length || b.i - a.i)[0]?.i);
  }
  for (const { field, headedOnly } of columns) {
    if (field === key || !(headed || headedOnly)) take(field, Array.from(free)[0]);
  }
  return positions;
}
