import { useMemo } from 'react';
import { recordName } from '../../../../domain/descriptions';
import { compareNames } from '../../../../domain/words';
import { useRecords } from '../../../hooks/useRecords';

interface Option {
  value: string;
  label: string;
}

/** The units or places that a report can name. An archived one is offered only while a task is still on it. */
export function useReportOptions(entity: 'equipment' | 'place', inUseId: string | null): Option[] {
  const all = useRecords((records) => records.all(entity));
  return useMemo(
    () =>
      all
        .filter(({ id, archived }) => !archived || id === inUseId)
        .map((record) => ({ value: record.id, label: recordName(record) }))
        .sort((a, b) => compareNames(a.label, b.label)),
    [all, inUseId],
  );
}
