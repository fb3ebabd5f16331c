import { useMemo } from 'react';
import type { PushItem } from '../../domain/wire';
import type { WaitingItem } from '../services/sync/changes';
import { useWorkspace } from './useDevice';
import { useSelection } from './useSelection';

/** The user's changes that the server has not answered, in order. */
export function useWaiting(): WaitingItem[] {
  const { outbox } = useWorkspace();
  return useSelection(outbox.unsynced, (entries) => outbox.withTries(entries));
}

export function useWaitingFor(recordId: string): PushItem[] {
  return useSelection(useWorkspace().outbox.unsynced, (entries) =>
    entries.filter(({ item }) => item.recordId === recordId).map(({ item }) => item),
  );
}

export function useWaitingIds(): ReadonlySet<string> {
  const ids = useSelection(useWorkspace().outbox.unsynced, (entries) => entries.map(({ item }) => item.id));
  return useMemo(() => new Set(ids), [ids]);
}

/** The ids of the records that have a waiting change of this sort. */
export function useRecordsWaiting(matches: (item: PushItem) => boolean): string[] {
  return useSelection(useWorkspace().outbox.unsynced, (entries) =>
    Array.from(new Set(entries.filter(({ item }) => matches(item)).map(({ item }) => item.recordId))),
  );
}
