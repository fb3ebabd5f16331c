import { compareInstants, type Instant } from '../time';
import { ACTIVITIES, DELAY_CATEGORIES, MEASURES, type Activity } from '../vocabulary';
import type { DateRange } from './dateRange';
import type { Production } from './production';
import {
  sumAttainment,
  sumDelays,
  sumStages,
  type Attainment,
  type DelayTotal,
  type ShiftFigures,
} from './shiftFigures';
import type { StageTime } from './stageTimes';
import { sumOf } from './sums';
import { availabilityPct, sumUnitTimes, utilisationPct } from './unitTime';

export interface Kpis extends Pick<Production, 'tonnes' | 'metres' | 'tasksDone' | 'tasksPlanned'> {
  availabilityPct: number | null;
  utilisationPct: number | null;
}

export type ShiftKpis = Kpis & Pick<ShiftFigures, 'shiftId' | 'date' | 'startAt'>;

export interface StageAverage {
  activity: Activity;
  /** How many completed stages the average is of. */
  count: number;
  averageMinutes: number | null;
  averageWaitMinutes: number | null;
}

/** `GET /history/dashboard`. Nothing in it is rounded. */
export interface DashboardReply extends DateRange, Pick<Production, 'bareLoads' | 'tasksCancelled'> {
  asOf: Instant;
  totals: Kpis;
  /** The shifts that count, oldest first. */
  shifts: ShiftKpis[];
  /** How many of them have ended. The figures of the rest are "so far". */
  shiftsEnded: number;
  attainment: Attainment[];
  /** Largest first. */
  pareto: DelayTotal[];
  /** In the order of the cycle. */
  stages: StageAverage[];
}

function kpisOf(shift: ShiftFigures): ShiftKpis {
  const { shiftId, date, startAt, tonnes, metres, tasksDone, tasksPlanned } = shift;
  return {
    shiftId,
    date,
    startAt,
    tonnes,
    metres,
    tasksDone,
    tasksPlanned,
    availabilityPct: availabilityPct(shift),
    utilisationPct: utilisationPct(shift),
  };
}

function totalsOf(shifts: readonly ShiftFigures[]): Kpis {
  const time = sumUnitTimes(shifts);
  return {
    tonnes: sumOf(shifts, (shift) => shift.tonnes),
    metres: sumOf(shifts, (shift) => shift.metres),
    tasksDone: sumOf(shifts, (shift) => shift.tasksDone),
    tasksPlanned: sumOf(shifts, (shift) => shift.tasksPlanned),
    availabilityPct: availabilityPct(time),
    utilisationPct: utilisationPct(time),
  };
}

function averageOf({ activity, minutes, count, waitMinutes, waits }: StageTime): StageAverage {
  return {
    activity,
    count,
    averageMinutes: count > 0 ? minutes / count : null,
    averageWaitMinutes: waits > 0 ? waitMinutes / waits : null,
  };
}

/** Adds up the figures of a range's shifts, given in any order. Those that do not count are left out. */
export function dashboardOf(
  figures: readonly ShiftFigures[],
  range: DateRange,
  now: Instant,
): DashboardReply {
  const shifts = figures
    .filter(({ counts, date }) => counts && date >= range.from && date <= range.to)
    .sort((a, b) => compareInstants(a.startAt, b.startAt));
  return {
    from: range.from,
    to: range.to,
    asOf: now,
    totals: totalsOf(shifts),
    bareLoads: sumOf(shifts, (shift) => shift.bareLoads),
    tasksCancelled: sumOf(shifts, (shift) => shift.tasksCancelled),
    shifts: shifts.map(kpisOf),
    shiftsEnded: shifts.filter(({ endAt }) => endAt <= now).length,
    attainment: sumAttainment(shifts.map((shift) => shift.attainment))
      .filter(({ target }) => target > 0)
      .sort((a, b) => MEASURES.indexOf(a.unit) - MEASURES.indexOf(b.unit)),
    pareto: sumDelays(shifts.map((shift) => shift.delays)).sort(
      (a, b) =>
        b.minutes - a.minutes || DELAY_CATEGORIES.indexOf(a.category) - DELAY_CATEGORIES.indexOf(b.category),
    ),
    stages: sumStages(shifts.map((shift) => shift.stages))
      .filter(({ count, waits }) => count + waits > 0)
      .sort((a, b) => ACTIVITIES.indexOf(a.activity) - ACTIVITIES.indexOf(b.activity))
      .map(averageOf),
  };
}
