import { formatDate, mineDate, mineTime } from '../../../../domain/mineTime';
import type { Mine } from '../../../../domain/records';
import type { Instant } from '../../../../domain/time';

/** "18:05" today, and "Thu 7 Jan 18:05" on any other day. */
export function moment(mine: Mine, at: Instant, now: Instant): string {
  const date = mineDate(mine, at);
  return date === mineDate(mine, now) ? mineTime(mine, at) : `${formatDate(date)} ${mineTime(mine, at)}`;
}
