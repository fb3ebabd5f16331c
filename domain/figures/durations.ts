import type { Attendance, DelayEvent, Shift } from '../records';
import { earlier, minutesBetween, type Instant } from '../time';

type ShiftEnd = Pick<Shift, 'endAt'>;

/** An open delay counts up to now; a free-standing one no further than its shift's end. */
export function delayMinutes(delay: DelayEvent, shift: ShiftEnd, now: Instant): number {
  return minutesBetween(delay.startAt, delay.endAt ?? (delay.taskId ? now : earlier(now, shift.endAt)));
}

function onTheMinute(at: Instant): Instant {
  return `${at.slice(0, 16)}:00.000Z`;
}

/** Hours go by the minute on the clock, so that 08:00 to 18:00 is 10 h whatever the seconds were. */
export function clockedMinutes(clockIn: Instant, clockOut: Instant): number {
  return minutesBetween(onTheMinute(clockIn), onTheMinute(clockOut));
}

/** An open clock-in counts up to now, and no further than its shift's end. */
export function attendanceMinutes({ clockIn, clockOut }: Attendance, shift: ShiftEnd, now: Instant): number {
  return clockedMinutes(clockIn, clockOut ?? earlier(now, shift.endAt));
}
