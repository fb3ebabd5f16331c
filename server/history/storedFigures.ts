import { setImmediate } from 'node:timers/promises';
import type { DateRange } from '../../domain/figures/dateRange';
import { shiftFigures, type ShiftFigures } from '../../domain/figures/shiftFigures';
import { RecordStore, type Records } from '../../domain/RecordStore';
import { DAY, plus } from '../../domain/time';
import { readHead } from '../db/commits';
import {
  closedShiftsAmong,
  closedShiftsWithoutFigures,
  readFigureInputs,
  storedAsOf,
  storeFigures,
  type ClosedShift,
} from '../db/history';
import type { Period } from '../db/records';
import type { Context } from '../services';

/** How much history is in memory at once while figures are worked out. */
const STRIDE = 3 * DAY;

interface Stride extends Period {
  shiftIds: string[];
}

function inStrides(shifts: ClosedShift[]): Stride[] {
  const strides: Stride[] = [];
  for (const { shiftId, from, to } of shifts) {
    const last = strides.at(-1);
    if (last && from < plus(last.from, STRIDE))
      Object.assign(last, { to, shiftIds: [...last.shiftIds, shiftId] });
    else strides.push({ from, to, shiftIds: [shiftId] });
  }
  return strides;
}

async function workOut(context: Context, orgId: string, stride: Stride): Promise<ShiftFigures[]> {
  const { head, changes } = await context.db.snapshot(async (db) => ({
    head: await readHead(db, orgId),
    changes: await readFigureInputs(db, orgId, stride),
  }));
  const records = new RecordStore().absorb({ changes });
  const figures: ShiftFigures[] = [];
  for (const shift of stride.shiftIds.flatMap((id) => records.get('shift', id) ?? [])) {
    figures.push(shiftFigures(records, shift, context.now()));
    // Lets taps through between the shifts of a large mine.
    await setImmediate();
  }
  if (head) await storeFigures(context.db, orgId, head.seq, figures);
  return figures;
}

/**
 * The figures of closed shifts, given oldest first. A commit makes void the stored figures that it feeds, in
 * the same statement, so those that are there can be trusted; the rest are worked out and stored here.
 */
async function figuresOfClosed(
  context: Context,
  orgId: string,
  shifts: ClosedShift[],
): Promise<ShiftFigures[]> {
  const figures = shifts.flatMap((shift) => shift.figures ?? []);
  for (const stride of inStrides(shifts.filter((shift) => !shift.figures))) {
    figures.push(...(await workOut(context, orgId, stride)));
  }
  return figures;
}

/** Stored figures that were read before, by shift. They go with the replica, which a restore replaces. */
const readBefore = new WeakMap<Records, Map<string, ClosedShift>>();

/** The figures of a range's closed shifts. PostgreSQL says each time which of those in memory still stand. */
export async function closedFiguresIn(
  context: Context,
  orgId: string,
  held: Records,
  range: DateRange,
): Promise<ShiftFigures[]> {
  const known = readBefore.get(held) ?? new Map<string, ClosedShift>();
  readBefore.set(held, known);
  const standing: ShiftFigures[] = [];
  const otherIds: string[] = [];
  for (const [shiftId, asOf] of await storedAsOf(context.db, orgId, range)) {
    const shift = known.get(shiftId);
    if (shift?.figures && shift.asOf === asOf) standing.push(shift.figures);
    else otherIds.push(shiftId);
  }
  if (otherIds.length === 0) return standing;
  const others = await closedShiftsAmong(context.db, orgId, otherIds);
  for (const shift of others) known.set(shift.shiftId, shift);
  return standing.concat(await figuresOfClosed(context, orgId, others));
}

export async function storeMissingFigures(context: Context, orgId: string): Promise<void> {
  await figuresOfClosed(context, orgId, await closedShiftsWithoutFigures(context.db, orgId));
}
