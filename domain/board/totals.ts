import { production, targetProduction, type Production } from '../figures/production';
import type { Records } from '../RecordStore';
import type { Shift } from '../records';
import { earlier, minutesBetween, type Instant } from '../time';
import { isOutOfService } from '../vocabulary';

export interface BoardTotals extends Production {
  targetTonnes: number;
  targetMetres: number;
  /** As of now, whichever shift is shown. */
  unitsDown: number;
}

export function boardTotals(records: Records, shift: Shift): BoardTotals {
  const tasks = records.where('task', 'shiftId', shift.id);
  const target = targetProduction(records, tasks);
  return {
    ...production(shift, tasks),
    targetTonnes: target.tonnes,
    targetMetres: target.metres,
    unitsDown: records.all('equipment').filter((unit) => !unit.archived && isOutOfService(unit.status))
      .length,
  };
}

/** How much of the shift has passed, from 0 to 1. */
export function shareElapsed({ startAt, endAt }: Pick<Shift, 'startAt' | 'endAt'>, now: Instant): number {
  return minutesBetween(startAt, earlier(now, endAt)) / minutesBetween(startAt, endAt);
}
