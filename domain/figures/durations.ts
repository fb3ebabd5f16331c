import type { Attendance, DelayEvent, Shift } from '../records';
import { earlier, minutesBetween, type Instant } from '../time';

type ShiftEnd = Pick<Shift, 'endAt'>;

/** An open delay counts up to now; a free-standing one no further than its shift's end. */
export function delayMinutes(delay: DelayEvent, shift: ShiftEnd, now: Instant): number {
  return minutesBetween(delay.startAt, delay.endAt ?? (delay.taskId ? now : earlier(now, shift.endAt)));
}

/** An open clock-in counts up to now, and no further than its shift's end. */
export function attendanceMinutes(attendance: Attendance, shift: ShiftEnd, now: Instant): number {
  return minutesBetween(attendance.clockIn, attendance.clockOut ?? earlier(now, shift.endAt));
}
