import { useCallback, useState } from 'react';
import type { Instant } from '../../domain/time';
import type { Outcome } from '../services/sync/Outcomes';
import type { Link } from '../services/sync/SyncLoop';
import { syncState, type SyncState } from '../services/sync/syncState';
import { useWorkspace } from './useDevice';
import { useObservable } from './useObservable';
import { useSelection } from './useSelection';

export interface SyncStatus extends Omit<Link, 'health'> {
  state: SyncState;
  unsynced: number;
  refused: number;
  /** The sync that `syncNow` asked for is running. */
  busy: boolean;
  /** Once the token has expired with no signal, when use of the app ends. */
  signInBy: Instant | null;
  syncNow: () => Promise<void>;
}

const countRefused = (outcomes: Outcome[]): number =>
  outcomes.filter(({ status }) => status === 'rejected').length;

export function useSyncStatus(): SyncStatus {
  const { sync, outbox, outcomes, tokens } = useWorkspace();
  const link = useObservable(sync.link);
  const unsynced = useSelection(outbox.unsynced, ({ length }) => length);
  const refused = useSelection(outcomes.list, countRefused);
  const [running, setRunning] = useState(0);

  const syncNow = useCallback(async () => {
    setRunning((count) => count + 1);
    await sync.syncNow();
    setRunning((count) => count - 1);
  }, [sync]);

  const signInBy = link.lastError ? tokens.signInBy() : null;
  return {
    ...link,
    state: syncState(link, unsynced, refused),
    unsynced,
    refused,
    busy: running > 0,
    signInBy,
    syncNow,
  };
}
