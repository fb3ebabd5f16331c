import Papa from 'papaparse';
import { inIdOrder } from '../figures/inIdOrder';
import { shiftName, shiftTimes } from '../mineTime';
import type { Mine, Shift } from '../records';
import type { Records } from '../RecordStore';
import { compareInstants, type Instant } from '../time';
import {
  ATTENDANCE_COLUMNS,
  DELAY_COLUMNS,
  TASK_COLUMNS,
  type Cell,
  type Columns,
  type Source,
} from './columns';
import type { ExportKind } from './kinds';

// Excel reads a file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';

// What a spreadsheet would run as a formula, or turn into something else: unit "007", place "12-3" or "4E2".
const NOT_KEPT_AS_TEXT = /^(?:\s*[=+\-@]|[\t\r]|0\d+$|(?!\d{4}-\d\d-\d\d$)\d+(?:[-/:e]\d+)+$)/i;

interface Sheet {
  headings: string[];
  rows(source: Source): Cell[][];
}

function sheet<R extends { id: string }>(
  columns: Columns<R>,
  recordsOf: (records: Records, shiftId: string) => R[],
  timeOf: (record: R) => Instant,
): Sheet {
  const cells = Object.values(columns);
  return {
    headings: Object.keys(columns),
    rows: (source) =>
      inIdOrder(recordsOf(source.records, source.shift.id))
        .sort((a, b) => compareInstants(timeOf(a), timeOf(b)))
        .map((record) => cells.map((cell) => cell(record, source))),
  };
}

const SHEETS: Record<ExportKind, Sheet> = {
  tasks: sheet(
    TASK_COLUMNS,
    (records, id) => records.where('task', 'shiftId', id),
    (task) => task.createdAt,
  ),
  delays: sheet(
    DELAY_COLUMNS,
    (records, id) => records.where('delay', 'shiftId', id),
    (delay) => delay.startAt,
  ),
  attendance: sheet(
    ATTENDANCE_COLUMNS,
    (records, id) => records.where('attendance', 'shiftId', id),
    (attendance) => attendance.clockIn,
  ),
};

function written(cell: Cell): Cell {
  if (typeof cell === 'boolean') return cell ? 'Yes' : 'No';
  return typeof cell === 'number' ? Number(cell.toFixed(3)) : cell;
}

function lines(rows: Cell[][]): string {
  if (rows.length === 0) return '';
  const text = Papa.unparse(
    rows.map((row) => row.map(written)),
    // Some spreadsheets also split on these, which would start a new cell in the middle of someone's note.
    { escapeFormulae: NOT_KEPT_AS_TEXT, quotes: (cell: Cell) => /[;\t]/.test(String(cell)) },
  );
  return `${text}\r\n`;
}

/** The start of a file. Follow it with `csvRows` of each shift, so that a long range is never held whole. */
export function csvHeader(kind: ExportKind): string {
  return BYTE_ORDER_MARK + lines([['Shift date', 'Shift', ...SHEETS[kind].headings, 'Time zone']]);
}

export function csvRows(kind: ExportKind, records: Records, mine: Mine, shift: Shift, now: Instant): string {
  const name = `${shiftName(mine, shift)} ${shiftTimes(mine, shift)}`;
  const rows = SHEETS[kind].rows({ records, mine, shift, now });
  return lines(rows.map((row) => [shift.date, name, ...row, mine.timeZone]));
}
