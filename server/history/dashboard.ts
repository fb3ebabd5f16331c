import { dashboardOf, type DashboardReply } from '../../domain/figures/dashboard';
import { openingRange, type DateRange } from '../../domain/figures/dateRange';
import { shiftCounts, shiftFigures } from '../../domain/figures/shiftFigures';
import { mineDate } from '../../domain/mineTime';
import type { Shift } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { unclosedShifts } from '../../domain/shifts';
import { latestShiftThatMayCount } from '../db/history';
import type { Context } from '../services';
import { closedFiguresIn, storeMissingFigures } from './storedFigures';

async function latestClosedDate(context: Context, orgId: string): Promise<string | undefined> {
  const shift = await latestShiftThatMayCount(context.db, orgId);
  if (shift?.figures !== null) return shift?.figures.date;
  await storeMissingFigures(context, orgId);
  return latestClosedDate(context, orgId);
}

/** Without a range, the seven days through the latest shift that counts. */
export async function readDashboard(
  context: Context,
  orgId: string,
  held: Records,
  asked: DateRange | undefined,
): Promise<DashboardReply> {
  const now = context.now();
  const counting = (): Shift[] => unclosedShifts(held).filter((shift) => shiftCounts(held, shift, now));
  const latestDate = async (): Promise<string> =>
    counting()
      .map(({ date }) => date)
      .sort()
      .at(-1) ??
    (await latestClosedDate(context, orgId)) ??
    mineDate(held.all('mine')[0] ?? { utcOffsets: [] }, now);
  const range = asked ?? openingRange(await latestDate());

  const running = counting()
    .filter(({ date }) => date >= range.from && date <= range.to)
    .map((shift) => shiftFigures(held, shift, now));
  // A shift that closes while the rest are read must not count twice.
  const closed = (await closedFiguresIn(context, orgId, held, range)).filter(
    ({ shiftId }) => !running.some((figures) => figures.shiftId === shiftId),
  );
  return dashboardOf(running.concat(closed), range, now);
}
