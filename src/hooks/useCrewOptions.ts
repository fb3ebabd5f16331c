import type { Records } from '../../domain/RecordStore';
import { compareNames } from '../../domain/words';
import { useRecords } from './useRecords';

type CrewOption = { value: string; label: string };

function crewOptions(records: Records): CrewOption[] {
  return records
    .all('crew')
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => compareNames(a.label, b.label));
}

/** The crews by name, for a picker. */
export function useCrewOptions(): CrewOption[] {
  return useRecords(crewOptions);
}
