import type { Mine, Shift } from './records';
import { DAY, MINUTE, plus, type Instant } from './time';

// Wall-clock times come from the offsets that the server sent, so they never depend on the device's zone.
type Zone = Pick<Mine, 'utcOffsets'>;

function offsetAt({ utcOffsets }: Zone, at: Instant): number {
  return utcOffsets.reduce(
    (minutes, offset) => (offset.from <= at ? offset.minutes : minutes),
    utcOffsets[0]?.minutes ?? 0,
  );
}

function wallClock(zone: Zone, at: Instant): string {
  return plus(at, offsetAt(zone, at) * MINUTE);
}

/** "18:05". */
export function mineTime(zone: Zone, at: Instant): string {
  return wallClock(zone, at).slice(11, 16);
}

/** "2027-01-07". */
export function mineDate(zone: Zone, at: Instant): string {
  return wallClock(zone, at).slice(0, 10);
}

/** When the mine's clocks show this time. Of a repeated time, the first; a skipped one moves forward. */
export function instantAt(zone: Zone, date: string, minuteOfDay: number): Instant {
  const wall = plus(`${date}T00:00:00.000Z`, minuteOfDay * MINUTE);
  const before = plus(wall, -offsetAt(zone, plus(wall, -DAY)) * MINUTE);
  const after = plus(wall, -offsetAt(zone, plus(wall, DAY)) * MINUTE);
  return wallClock(zone, before) !== wall && wallClock(zone, after) === wall ? after : before;
}

/** "06:30" is 390. */
export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function addDays(date: string, days: number): string {
  return plus(`${date}T00:00:00.000Z`, days * DAY).slice(0, 10);
}

/** "Thu 7 Jan". */
export function formatDate(date: string): string {
  return new Date(`${date}T00:00:00Z`).toUTCString().slice(0, 11).replace(/, 0?/, ' ');
}

/** "Day shift", "Afternoon shift" or "Night shift", by when it starts. */
export function shiftName(zone: Zone, shift: Pick<Shift, 'startAt'>): string {
  const start = mineTime(zone, shift.startAt);
  if (start < '04:00' || start >= '17:00') return 'Night shift';
  return start < '12:00' ? 'Day shift' : 'Afternoon shift';
}

/** "18:00–06:00". */
export function shiftTimes(zone: Zone, shift: Pick<Shift, 'startAt' | 'endAt'>): string {
  return `${mineTime(zone, shift.startAt)}–${mineTime(zone, shift.endAt)}`;
}

/** "18:05" today, and "Thu 7 Jan 18:05" on any other day. */
export function mineMoment(zone: Zone, at: Instant, now: Instant): string {
  const date = mineDate(zone, at);
  return date === mineDate(zone, now) ? mineTime(zone, at) : `${formatDate(date)} ${mineTime(zone, at)}`;
}
