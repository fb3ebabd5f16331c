import { useState } from 'react';
import { currentShift } from '../../../domain/shifts';
import type { Instant } from '../../../domain/time';
import { useRecords } from '../../hooks/useRecords';
import { useShift } from '../../hooks/useShift';

export type ChosenShift = ReturnType<typeof useShift> & { choose: (shiftId: string | undefined) => void };

/** A shift of any age. Until one is chosen, it follows the clock. */
export function useChosenShift(now: Instant): ChosenShift {
  const [chosenId, choose] = useState<string>();
  const currentId = useRecords((records) => currentShift(records, now)?.id);
  return { ...useShift(chosenId ?? currentId), choose };
}
