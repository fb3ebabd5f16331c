import { setImmediate } from 'node:timers/promises';
import { shiftFigures, type ShiftFigures } from '../../domain/figures/shiftFigures';
import { RecordStore } from '../../domain/RecordStore';
import { DAY, plus } from '../../domain/time';
import { readHead } from '../db/commits';
import { closedShiftsWithoutFigures, readFigureInputs, storeFigures, type ClosedShift } from '../db/history';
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
export async function figuresOfClosed(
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

export async function storeMissingFigures(context: Context, orgId: string): Promise<void> {
  await figuresOfClosed(context, orgId, await closedShiftsWithoutFigures(context.db, orgId));
}
