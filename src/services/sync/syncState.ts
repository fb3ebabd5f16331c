import type { Link } from './SyncLoop';

export type SyncState = 'synced' | 'syncing' | 'noSignal' | 'serverError' | 'refused';

/** The one thing that most needs saying to a signed-in user. */
export function syncState({ health }: Link, unsynced: number, refused: number): SyncState {
  if (health === 'noSignal' || health === 'serverError') return health;
  if (health === 'untried' || unsynced > 0) return 'syncing';
  return refused > 0 ? 'refused' : 'synced';
}
