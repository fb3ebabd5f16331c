import { dashboardOf, type DashboardReply } from '../../domain/figures/dashboard';
import { dateRangeSchema, openingRange } from '../../domain/figures/dateRange';
import { shiftCounts, shiftFigures } from '../../domain/figures/shiftFigures';
import { unitTimes } from '../../domain/figures/unitTime';
import { mineDate } from '../../domain/mineTime';
import type { RecordSet, Shift } from '../../domain/records';
import { RecordStore, type Records } from '../../domain/RecordStore';
import { recordsOfShift } from '../../domain/retention';
import { inShiftOrder } from '../../domain/shifts';
import type { Instant } from '../../domain/time';
import { FakeFailure, parsed } from './FakeFailure';

export type Query = Record<string, string | undefined>;

export function shiftsIn(records: Records, query: Query): Shift[] {
  const { from, to } = parsed(dateRangeSchema, query);
  return inShiftOrder(records.all('shift')).filter(({ date }) => date >= from && date <= to);
}

export function withContents(records: Records, shifts: Shift[]): RecordSet {
  const store = new RecordStore().absorb({ changes: { shift: shifts } });
  for (const { id } of shifts) store.absorb({ changes: recordsOfShift(records, id) });
  return store.writes().changes;
}

export function wholeShift(records: Records, id: string, now: Instant): object {
  const shift = records.get('shift', id);
  if (!shift) throw new FakeFailure(404, 'not_found', 'That shift was not found');
  const changes = { ...withContents(records, [shift]), equipmentEvent: records.all('equipmentEvent') };
  return { changes, unitTimes: unitTimes(records, shift, now) };
}

export function dashboard(records: Records, query: Query, now: Instant): DashboardReply {
  const counting = inShiftOrder(records.all('shift')).filter((shift) => shiftCounts(records, shift, now));
  const latestDate =
    counting[counting.length - 1]?.date ?? mineDate(records.all('mine')[0] ?? { utcOffsets: [] }, now);
  const range = query.from || query.to ? parsed(dateRangeSchema, query) : openingRange(latestDate);
  return dashboardOf(
    counting.map((shift) => shiftFigures(records, shift, now)),
    range,
    now,
  );
}
