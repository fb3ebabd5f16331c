import { useCallback } from 'react';
import { addDays } from '../../../../domain/mineTime';
import { lastWorkedShift, unfinishedWork } from '../../../../domain/plan/unfinished';
import type { Shift, Task } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import { useOlderShifts } from '../../../hooks/useHistory';
import { useNow } from '../../../hooks/useNow';
import { useOverview } from '../../../hooks/useOverview';
import { useRecords } from '../../../hooks/useRecords';
import { useShift } from '../../../hooks/useShift';

export interface UnfinishedWork {
  shift: Shift;
  tasks: Task[];
}

/** After a weekend or a shutdown, the last shift that worked has left the device. */
const LONGEST_BREAK_DAYS = 21;

export function useUnfinishedWork(into: Shift | null): UnfinishedWork | null {
  const now = useNow();
  const today = now.slice(0, 10);
  const held = useRecords((records) => into && lastWorkedShift(records.all('shift'), into, now));
  const older = useOlderShifts(
    into && !held ? { from: addDays(today, -LONGEST_BREAK_DAYS), to: today } : null,
  );
  const last = held ?? (into && lastWorkedShift(older.data ?? [], into, now));
  const { shift, from } = useShift(last?.id);
  const tasks = useOverview(
    useCallback((records: Records) => (shift ? unfinishedWork(records, shift.id) : []), [shift]),
    from,
  );
  return shift && tasks.length > 0 ? { shift, tasks } : null;
}
