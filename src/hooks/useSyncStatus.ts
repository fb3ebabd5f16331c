import { useCallback, useContext, useState } from 'react';
import type { Instant } from '../../domain/time';
import { Observable } from '../services/Observable';
import type { Entry } from '../services/sync/Outbox';
import type { Outcome } from '../services/sync/Outcomes';
import { NO_LINK, type Link } from '../services/sync/SyncLoop';
import { syncState, type SyncState } from '../services/sync/syncState';
import { SessionContext } from './useDevice';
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

const SIGNED_OUT = {
  link: new Observable(NO_LINK),
  unsynced: new Observable<readonly Entry[]>([]),
  outcomes: new Observable<Outcome[]>([]),
};

const countRefused = (outcomes: Outcome[]): number =>
  outcomes.filter(({ status }) => status === 'rejected').length;

export function useSyncStatus(): SyncStatus {
  const session = useContext(SessionContext);
  const { workspace } = session;
  const link = useObservable(workspace?.sync.link ?? SIGNED_OUT.link);
  const unsynced = useSelection(workspace?.outbox.unsynced ?? SIGNED_OUT.unsynced, ({ length }) => length);
  const refused = useSelection(workspace?.outcomes.list ?? SIGNED_OUT.outcomes, countRefused);
  const [running, setRunning] = useState(0);

  const syncNow = useCallback(async () => {
    setRunning((count) => count + 1);
    await workspace?.sync.syncNow();
    setRunning((count) => count - 1);
  }, [workspace]);

  const status = { ...link, refused, busy: running > 0, syncNow };
  if (session.state === 'signedOut') {
    return { ...status, state: 'signInNeeded', unsynced: session.last?.waiting ?? 0, signInBy: null };
  }
  const signInBy = link.lastError ? session.workspace.tokens.signInBy() : null;
  return { ...status, state: syncState(link, unsynced, refused), unsynced, signInBy };
}
