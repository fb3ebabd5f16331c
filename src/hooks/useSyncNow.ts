import { useCallback } from 'react';
import { useWorkspace } from './useDevice';

/** Sync now alone, for a screen that is too costly to redraw at every step of a sync. */
export function useSyncNow(): () => Promise<void> {
  const { sync } = useWorkspace();
  return useCallback(() => sync.syncNow(), [sync]);
}
