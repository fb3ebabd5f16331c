import type { DelayEvent } from '../records';
import type { Records } from '../RecordStore';
import { shiftStateAt } from '../shifts';
import { compareInstants, type Instant } from '../time';

/**
 * A person's delay and fault reports in shifts that have not closed: open ones first, then the latest.
 * One left open ends with its shift, whether or not the device has heard so.
 */
export function ownReports(records: Records, userId: string, now: Instant): DelayEvent[] {
  return records
    .where('delay', 'reportedBy', userId)
    .flatMap((delay) => {
      const shift = records.get('shift', delay.shiftId);
      if (delay.taskId || !shift || shiftStateAt(shift, now) === 'closed') return [];
      return delay.endAt || now < shift.endAt ? delay : { ...delay, endAt: shift.endAt };
    })
    .sort(
      (a, b) => Number(a.endAt !== null) - Number(b.endAt !== null) || compareInstants(b.startAt, a.startAt),
    );
}
