import { minuteOfDay } from './mineTime';
import type { Mine, Shift } from './records';
import type { Records } from './RecordStore';
import { compareInstants, DAY, HOUR, type Instant, plus } from './time';
import type { Role, ShiftState } from './vocabulary';

export function closesAt(shift: Pick<Shift, 'endAt'>): Instant {
  return plus(shift.endAt, 2 * HOUR);
}

export function shiftStateAt(shift: Omit<Shift, 'version'>, now: Instant): ShiftState {
  if (shift.state === 'closed' || (now >= shift.endAt && now >= closesAt(shift))) return 'closed';
  if (!shift.publishedAt) return 'draft';
  return shift.state === 'active' || now >= shift.startAt ? 'active' : 'published';
}

/** A closed shift is read-only, except to a Manager. */
export function mayChange(state: ShiftState, role: Role): boolean {
  return state !== 'closed' || role === 'manager';
}

export function inShiftOrder(shifts: readonly Shift[]): Shift[] {
  return [...shifts].sort((a, b) => compareInstants(a.startAt, b.startAt));
}

export function unclosedShifts(records: Records): Shift[] {
  return ['active', 'published', 'draft'].flatMap((state) => records.where('shift', 'state', state));
}

function firstShift(records: Records, fits: (shift: Shift) => boolean): Shift | undefined {
  let first: Shift | undefined;
  for (const shift of records.all('shift')) {
    if (fits(shift) && (!first || shift.startAt < first.startAt)) first = shift;
  }
  return first;
}

/** The shift running at that moment or, in a gap, the next. */
export function shiftAt(records: Records, at: Instant): Shift | undefined {
  return firstShift(records, (shift) => shift.endAt > at);
}

/** The running shift or, in a gap, the next. A device that holds neither shows the last that it has. */
export function currentShift(records: Records, now: Instant): Shift | undefined {
  return shiftAt(records, now) ?? inShiftOrder(records.all('shift')).pop();
}

/** People arrive early: within an hour of a shift's start, a clock-in is for that shift. */
export function clockInShift(records: Records, at: Instant): Shift | undefined {
  const next = firstShift(records, (shift) => shift.startAt > at);
  return next && next.startAt <= plus(at, HOUR) ? next : shiftAt(records, at);
}

/** Devices hold the shifts that end after this moment, with their records. */
export function heldFrom(now: Instant): Instant {
  return plus(now, -DAY);
}

export function shiftsOverlap({
  shiftStarts,
  shiftHours,
}: Pick<Mine, 'shiftStarts' | 'shiftHours'>): boolean {
  const starts = shiftStarts.map(minuteOfDay).sort((a, b) => a - b);
  const firstTomorrow = (starts[0] ?? 0) + 24 * 60;
  return starts.some((start, i) => start + Math.round(shiftHours * 60) > (starts[i + 1] ?? firstTomorrow));
}
