import { addDays, instantAt, mineDate, minuteOfDay } from '../../../domain/mineTime';
import type { Mine } from '../../../domain/records';
import { MINUTE, plus, type Instant } from '../../../domain/time';

/** A moment as someone gave it. It becomes an `Instant` only when the form is saved, so "now" stays now. */
export type When =
  { kind: 'now' } | { kind: 'ago'; minutes: number } | { kind: 'typed'; time: string; date: string | null };

export const NOW: When = { kind: 'now' };

export const TIME_HINT = 'Enter a time like 06:30';

const TIME_OF_DAY = /^(\d{1,2})(?:[:.,h ]?([0-5]\d)|h)? ?(?:([ap])\.?m?\.?)?$/;

/** "0630", "6:30", "06.30", "6h30" and "6:30 am" are all "06:30". */
export function parseTimeOfDay(typed: string): string | null {
  const match = TIME_OF_DAY.exec(typed.trim().toLowerCase());
  if (!match) return null;
  const [, hourText, minutes = '00', half] = match;
  const hour = Number(hourText);
  if (half ? hour < 1 || hour > 12 : hour > 23) return null;
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}

/** Null if the time cannot be read. With no date it is the latest such time: 23:50 typed at 00:10 was yesterday. */
export function readWhen(when: When, mine: Pick<Mine, 'utcOffsets'>, now: Instant): Instant | null {
  if (when.kind === 'now') return now;
  if (when.kind === 'ago') return plus(now, -when.minutes * MINUTE);

  const time = parseTimeOfDay(when.time);
  if (!time) return null;
  const on = (date: string): Instant => instantAt(mine, date, minuteOfDay(time));
  if (when.date) return on(when.date);
  const today = mineDate(mine, now);
  return on(today) <= now ? on(today) : on(addDays(today, -1));
}
