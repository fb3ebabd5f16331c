import { canCarryOver } from '../carryOver';
import type { Shift, Task } from '../records';
import type { Records } from '../RecordStore';
import type { Instant } from '../time';

/** The latest shift before this one that had a plan and has begun; idle shifts in between are passed over. */
export function lastWorkedShift(shifts: readonly Shift[], before: Shift, now: Instant): Shift | undefined {
  return shifts
    .filter(({ publishedAt, startAt }) => publishedAt && startAt < before.startAt && startAt <= now)
    .reduce<Shift | undefined>(
      (last, shift) => (last && last.startAt > shift.startAt ? last : shift),
      undefined,
    );
}

/** A shift's tasks that still have something to carry over. */
export function unfinishedWork(records: Records, shiftId: string): Task[] {
  return records.where('task', 'shiftId', shiftId).filter((task) => canCarryOver(records, task));
}
