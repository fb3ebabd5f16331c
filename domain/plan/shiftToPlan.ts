import type { Shift } from '../records';
import type { Records } from '../RecordStore';
import { clockInShift, currentShift } from '../shifts';
import type { Instant } from '../time';

/** The running shift, unless it has no tasks and the next is about to begin. */
export function shiftToPlan(records: Records, now: Instant): Shift | undefined {
  const current = currentShift(records, now);
  if (current && records.where('task', 'shiftId', current.id).length > 0) return current;
  return clockInShift(records, now) ?? current;
}
