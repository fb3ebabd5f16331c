import { completePositions, positionsByHeading, type Layout, type Positions } from './columns';
import { rowsOf, type Row } from './rows';

export interface TableRow<Field> {
  line: number;
  text: string;
  /** Empty for a column that the list lacks. */
  cell: (field: Field) => string;
  /** Why its cells cannot be trusted. */
  fault: string | null;
}

interface Table<Field> {
  rows: TableRow<Field>[];
  /** The columns that are not read, by heading or number. */
  unusedColumns: string[];
}

interface Shape<Field> {
  delimiter: string;
  header: Row | undefined;
  named: Positions<Field>;
  splits: boolean;
}

const SAMPLE_LINES = 100;

function shapeWith<F extends string>(layout: Layout<F>, text: string, delimiter: string): Shape<F> {
  const rows = rowsOf(text, delimiter, SAMPLE_LINES);
  const split = rows.filter((row) => row.cells.length > 1).length;
  // A name may hold a comma, but never a tab.
  const splits = split > 0 && (delimiter === '\t' || split * 2 >= rows.length);
  let shape: Shape<F> = { delimiter, header: undefined, named: new Map(), splits };
  for (const row of rows) {
    const named = positionsByHeading(layout, row);
    if (named.size > shape.named.size) shape = { ...shape, header: row, named };
  }
  return shape;
}

/** Papa's own guess is misled by a title and by decimal commas, so the header decides where there is one. */
function shapeOf<F extends string>(layout: Layout<F>, text: string): Shape<F> {
  const merit = ({ named, splits }: Shape<F>): number => named.size * 2 + Number(splits);
  return ['\t', ';', ',', '|']
    .map((delimiter) => shapeWith(layout, text, delimiter))
    .reduce((best, shape) => (merit(shape) > merit(best) ? shape : best));
}

function usualWidth(rows: readonly Row[]): number {
  const widths = rows.map((row) => row.cells.length).sort((a, b) => b - a);
  // Last cells are often empty, so it is the width that a quarter of the rows reach.
  return widths[Math.floor(widths.length / 4)] ?? 0;
}

function faultOf({ cells, misquotedLines, line }: Row, width: number): string | null {
  if (misquotedLines > 0) {
    const swallowed =
      misquotedLines > 1 ? `, so nothing is read up to line ${line + misquotedLines - 1}` : '';
    return `A quotation mark is out of place${swallowed}. Remove it`;
  }
  if (cells.length <= width) return null;
  return `It has ${cells.length} cells for ${width} columns. Put quotation marks around a cell that holds a comma`;
}

/** Finds the list in pasted text: what separates its cells, where it starts and which column is which. */
export function readTable<F extends string>(layout: Layout<F>, text: string): Table<F> {
  const { delimiter, header, named, splits } = shapeOf(layout, text);
  const headerText = header?.cells.join();
  const body = rowsOf(text, delimiter).filter(
    (row) => !header || (row.line > header.line && row.cells.join() !== headerText),
  );
  const sample = body.slice(0, SAMPLE_LINES);
  // One word ("Equipment") above wider rows is a title.
  const headings = header && (header.cells.length > 1 || !splits) ? header.cells : undefined;
  const positions = completePositions(layout, headings ? named : new Map<F, number>(), sample);
  const used = new Set(positions.values());
  const width = Math.max(headings?.length ?? usualWidth(sample), ...Array.from(used, (i) => i + 1));

  return {
    rows: body.map((row) => ({
      line: row.line,
      text: row.cells.filter(Boolean).join(', '),
      cell: (field) => row.cells[positions.get(field) ?? -1] ?? '',
      // Only a comma also turns up inside cells ("14,5"), where it shifts the rest along.
      fault: faultOf(row, delimiter === ',' ? width : Infinity),
    })),
    unusedColumns: Array.from({ length: width }, (_, i) => i)
      .filter((i) => !used.has(i) && sample.some((row) => row.cells[i]))
      .map((i) => headings?.[i] || `column ${i + 1}`),
  };
}
