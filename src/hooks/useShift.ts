import type { Shift } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { useOlderShift } from './useHistory';
import { useRecords } from './useRecords';

export interface ShiftRead {
  shift: Shift | undefined;
  /** The records to select from, for a shift that the device no longer holds. */
  from: Records | undefined;
  error: string | null;
  refetch: () => Promise<void>;
}

/** A shift of any age: from the device if it is held, and otherwise from the server. */
export function useShift(shiftId: string | undefined): ShiftRead {
  const held = useRecords((records) => records.get('shift', shiftId));
  const { data: from, error, refetch } = useOlderShift(held ? null : (shiftId ?? null));
  return { shift: held ?? from?.get('shift', shiftId), from, error, refetch };
}
