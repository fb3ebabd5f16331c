import type { Shift } from '../records';
import type { Records } from '../RecordStore';
import type { Instant } from '../time';
import type { DelayCategory, Measure } from '../vocabulary';
import { delayMinutes } from './durations';
import { inIdOrder } from './inIdOrder';
import { isPlanned, production, type Production } from './production';
import { stageTimes, type StageTime } from './stageTimes';
import { sumBy } from './sums';
import { sumUnitTimes, unitTimes, type UnitTime } from './unitTime';

export interface Attainment {
  unit: Measure;
  actual: number;
  target: number;
}

export interface DelayTotal {
  category: DelayCategory;
  minutes: number;
  count: number;
}

/** A shift's figures as plain JSON, in parts that add up across shifts: minutes, never percentages. */
export interface ShiftFigures extends Production, UnitTime, Pick<Shift, 'date' | 'startAt' | 'endAt'> {
  shiftId: string;
  /** Whether the Dashboard includes the shift. */
  counts: boolean;
  attainment: Attainment[];
  delays: DelayTotal[];
  stages: StageTime[];
}

export function sumAttainment(lists: readonly Attainment[][]): Attainment[] {
  return sumBy(
    lists,
    (row) => row.unit,
    (sum, row) => {
      sum.actual += row.actual;
      sum.target += row.target;
    },
  );
}

export function sumDelays(lists: readonly DelayTotal[][]): DelayTotal[] {
  return sumBy(
    lists,
    (row) => row.category,
    (sum, row) => {
      sum.minutes += row.minutes;
      sum.count += row.count;
    },
  );
}

export function sumStages(lists: readonly StageTime[][]): StageTime[] {
  return sumBy(
    lists,
    (row) => row.activity,
    (sum, row) => {
      sum.minutes += row.minutes;
      sum.count += row.count;
      sum.waitMinutes += row.waitMinutes;
      sum.waits += row.waits;
    },
  );
}

/** A shift counts once it is published and has begun, or something is recorded in it. A plan is not a record. */
export function shiftCounts(records: Records, shift: Shift, now: Instant): boolean {
  return (
    (shift.publishedAt !== null && shift.startAt <= now) ||
    records.where('attendance', 'shiftId', shift.id).length > 0 ||
    records.where('delay', 'shiftId', shift.id).length > 0 ||
    records.where('task', 'shiftId', shift.id).some((task) => task.startedAt || task.actualQty !== null) ||
    records.all('equipmentEvent').some(({ at }) => at >= shift.startAt && at < shift.endAt)
  );
}

/**
 * Reads the shift's tasks, delays and attendance; the shift before it, with its tasks; every task with a
 * hold that overlaps the shift; and every unit, with its events in the shift and its last one before.
 * Any further records at hand change nothing.
 */
export function shiftFigures(records: Records, shift: Shift, now: Instant): ShiftFigures {
  const tasks = inIdOrder(records.where('task', 'shiftId', shift.id));
  const planned = tasks
    .filter((task) => isPlanned(task, shift))
    .map(({ unit, actualQty, targetQty }) => ({ unit, actual: actualQty ?? 0, target: targetQty }));
  const delays = inIdOrder(records.where('delay', 'shiftId', shift.id)).map((delay) => ({
    category: delay.category,
    minutes: delayMinutes(delay, shift, now),
    count: 1,
  }));
  return {
    shiftId: shift.id,
    date: shift.date,
    startAt: shift.startAt,
    endAt: shift.endAt,
    counts: shiftCounts(records, shift, now),
    ...production(shift, tasks),
    ...sumUnitTimes(Object.values(unitTimes(records, shift, now))),
    attainment: sumAttainment([planned]),
    delays: sumDelays([delays]),
    stages: sumStages([stageTimes(records, shift, tasks, now)]),
  };
}
