import type { Records } from '../../domain/RecordStore';
import { useShownRecords } from './ScreenActivity';
import { useSelection } from './useSelection';

/**
 * Selects from the confirmed records with the waiting changes replayed, or `from` an older shift.
 * Parts of the result that have not changed keep their identity, so a memoised row redraws only for its own.
 */
export function useRecords<T>(select: (records: Records) => T, from?: Records): T {
  const { subscribe, get } = useShownRecords();
  return useSelection({ subscribe, get: () => from ?? get() }, select);
}
