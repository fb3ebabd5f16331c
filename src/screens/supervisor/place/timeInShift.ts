import { formatDate, mineDate, mineTime } from '../../../../domain/mineTime';
import type { Mine, Shift } from '../../../../domain/records';
import type { Instant } from '../../../../domain/time';

/** "08:10" during the shift on screen, and with its date outside it. */
export function timeInShift(mine: Mine, shift: Shift, at: Instant): string {
  const date = mineDate(mine, at);
  const plain = at <= shift.endAt && (at >= shift.startAt || date === shift.date);
  return plain ? mineTime(mine, at) : `${formatDate(date)}, ${mineTime(mine, at)}`;
}
