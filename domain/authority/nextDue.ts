import type { Records } from '../RecordStore';
import { closesAt, unclosedShifts } from '../shifts';
import { DAY, earliest, plus, type Instant } from '../time';

/** When a shift next starts, ends or closes. Ask once time has been passed up to `now`. */
export function nextDueAt(records: Records, now: Instant): Instant {
  const moments = unclosedShifts(records).map((shift) => {
    if (shift.startAt > now) return shift.startAt;
    return shift.endAt > now ? shift.endAt : closesAt(shift);
  });
  return earliest(moments) ?? plus(now, DAY);
}
