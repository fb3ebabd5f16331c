import { LIMITS } from '../limits';
import type { Shift } from '../records';
import { closesAt, shiftAt } from '../shifts';
import { DAY, earlier, instant, plus, type Instant } from '../time';
import { refuse, type Tap } from './tap';

/** When it happened: the tap, or the earlier time that a supervisor gives. */
export function happenedAt({ draft, item, author, movedBy }: Tap, at: Instant | null | undefined): Instant {
  if (!at) return item.createdAt;
  if (author.role === 'operator')
    refuse('forbidden', 'Only a supervisor or Manager can say when something happened');
  // A time in the future came from the same wrong clock as the tap.
  const ms = Date.parse(at) + (at > draft.now ? Math.min(0, movedBy) : 0);
  if (ms < Date.parse(draft.now) - LIMITS.dashboardYears * 366 * DAY) {
    refuse('invalid', `A time can be at most ${LIMITS.dashboardYears} years ago`);
  }
  return earlier(instant(ms), draft.now);
}

export function tappedAfterClose({ item }: Tap, shift: Shift): boolean {
  return shift.state === 'closed' && item.createdAt >= closesAt(shift);
}

/** Made while the shift was open, but arriving after it closed. */
export function isLate(tap: Tap, shift: Shift): boolean {
  return shift.state === 'closed' && !tappedAfterClose(tap, shift);
}

export function requireRecent({ draft, author }: Tap, shift: Shift): void {
  if (shift.state !== 'closed' || author.role === 'manager') return;
  if (draft.now > plus(closesAt(shift), LIMITS.lateDays * DAY)) {
    refuse(
      'shift_closed',
      `That shift closed more than ${LIMITS.lateDays} days ago. Only a Manager can change it`,
    );
  }
}

/** "Closed is read-only" goes by tap time. */
export function requireOpen(tap: Tap, shift: Shift): void {
  if (tappedAfterClose(tap, shift) && tap.author.role !== 'manager') {
    refuse('shift_closed', 'That shift is closed. Only a Manager can change it');
  }
  requireRecent(tap, shift);
}

/** The shift that a moment belongs to, provided that the author may still change it. */
export function openShiftAt(tap: Tap, at: Instant, find = shiftAt): Shift {
  const shift = find(tap.draft, at) ?? refuse('not_found', 'No shift is laid out for that time');
  requireOpen(tap, shift);
  return shift;
}
