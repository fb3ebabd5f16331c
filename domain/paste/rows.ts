import Papa from 'papaparse';

export interface Row {
  /** Where it starts in the pasted text, from 1. */
  line: number;
  /** Up to the last one that holds something. */
  cells: string[];
  /** How many lines a stray quotation mark has run together; 0 for a sound row. */
  misquotedLines: number;
}

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const MEANS_EMPTY = /^([-–—=_`]+|#?n\/a|none|null)$/i;

function tidy(cell: string): string {
  const text = cell.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');
  return MEANS_EMPTY.test(text) ? '' : text;
}

/** The rows that hold something, among the first `mostLines` lines if that is given. */
export function rowsOf(text: string, delimiter: string, mostLines = 0): Row[] {
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').trimEnd(), {
    delimiter,
    newline: '\n',
    preview: mostLines,
  });
  const misquoted = new Set(errors.map((error) => error.row));
  const rows: Row[] = [];
  let line = 1;
  for (const [i, raw] of data.entries()) {
    const lines = raw.join('').split('\n').length;
    const cells = raw.map(tidy);
    while (cells[cells.length - 1] === '') cells.pop();
    if (cells.length > 0) rows.push({ line, cells, misquotedLines: misquoted.has(i) ? lines : 0 });
    line += lines;
  }
  return rows;
}
