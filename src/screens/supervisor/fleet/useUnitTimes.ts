import { useCallback } from 'react';
import { unitTimes, type UnitTime } from '../../../../domain/figures/unitTime';
import type { Shift } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import { later, type Instant } from '../../../../domain/time';
import { useClock } from '../../../hooks/useClock';
import { useOlderShift } from '../../../hooks/useHistory';
import { useOverview } from '../../../hooks/useOverview';
import { useRecords } from '../../../hooks/useRecords';

/** Each unit's minutes in a shift, by unit id; undefined until an older shift's have arrived. */
export function useUnitTimes(shift: Shift | undefined, now: Instant): Record<string, UnitTime> | undefined {
  const clock = useClock();
  // Work runs over from the shift before, and for the oldest shift on the device only the server knows of it.
  const needsServer = useRecords(
    (records) =>
      shift?.state === 'closed' && !records.all('shift').some(({ startAt }) => startAt < shift.startAt),
  );
  const served = useOlderShift(shift && needsServer ? shift.id : null).unitTimes;
  const held = useOverview(
    useCallback(
      // `now` only ticks, and a status that was set since the last tick has to count in full.
      (records: Records) =>
        shift && records.get('shift', shift.id) && unitTimes(records, shift, later(now, clock())),
      [shift, now, clock],
    ),
  );
  return served ?? held;
}
