import type { Tabs } from '../Services';
import { createLocalLocks } from './localLocks';

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function createTabs(): Tabs {
  return { exclusive: createLocalLocks(), onStorageChange: () => () => undefined };
}
