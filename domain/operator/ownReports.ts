import type { DelayEvent } from '../records';
import type { Records } from '../RecordStore';
import { compareInstants } from '../time';

/** A person's delay and fault reports in shifts that have not closed, latest first. Pauses are not among them. */
export function ownReports(records: Records, userId: string): DelayEvent[] {
  return records
    .where('delay', 'reportedBy', userId)
    .filter((delay) => !delay.taskId && records.get('shift', delay.shiftId)?.state !== 'closed')
    .sort((a, b) => compareInstants(b.startAt, a.startAt));
}
