import type { DateRange } from '../../domain/figures/dateRange';
import { unitTimes, type UnitTime } from '../../domain/figures/unitTime';
import type { RecordSet } from '../../domain/records';
import { RecordStore } from '../../domain/RecordStore';
import type { Instant } from '../../domain/time';
import { readFigureInputs, readReports, readShift, readShiftRecords, readShifts } from '../db/history';
import { Problem } from '../problems';
import type { Context } from '../services';

const PAGE_RECORDS = 5000;
const PAGE_SHIFTS = 120;
const SHIFTS_A_READ = 2;

export function readWholeShift(
  context: Context,
  orgId: string,
  id: string,
): Promise<{ changes: RecordSet; unitTimes: Record<string, UnitTime> }> {
  return context.db.snapshot(async (db) => {
    const shift = await readShift(db, orgId, id);
    if (!shift) throw new Problem('not_found', { message: 'There is no such shift' });
    const inputs = await readFigureInputs(db, orgId, { from: shift.startAt, to: shift.endAt });
    return {
      changes: { shift: [shift], ...(await readShiftRecords(db, orgId, shift)) },
      unitTimes: unitTimes(new RecordStore().absorb({ changes: inputs }), shift, context.now()),
    };
  });
}

/** Whole shifts, oldest first. `next` is the `after` of the following page. */
export function readExportPage(
  context: Context,
  orgId: string,
  range: DateRange,
  after: Instant | undefined,
): Promise<{ changes: RecordSet; next: Instant | null }> {
  return context.db.snapshot(async (db) => {
    const shifts = await readShifts(db, orgId, range, after);
    const page = new RecordStore();
    let taken = 0;
    for (let size = 0; size < PAGE_RECORDS && taken < Math.min(shifts.length, PAGE_SHIFTS);) {
      const shift = shifts.slice(taken, (taken += SHIFTS_A_READ));
      const changes = { shift, ...(await readReports(db, orgId, shift)) };
      page.absorb({ changes });
      size += Object.values(changes).flat().length;
    }
    const last = taken < shifts.length ? shifts[taken - 1] : undefined;
    return { changes: page.writes().changes, next: last?.startAt ?? null };
  });
}
