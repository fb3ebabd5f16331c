import { useRecords } from '../../../hooks/useRecords';
import { useWaiting } from '../../../hooks/useWaiting';

/** The ids of the units with a status that has not reached the server. */
export function useUnsentUnits(): string[] {
  const waiting = useWaiting();
  return useRecords((records) =>
    waiting.flatMap(({ recordId }) => records.get('equipmentEvent', recordId)?.equipmentId ?? []),
  );
}
