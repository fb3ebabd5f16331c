import type { Tabs } from '../Services';
import { createLocalLocks } from './localLocks';

export function createTabs(): Tabs {
  return {
    // Plain HTTP has no Web Locks. Two tabs may then send the same item, which the server applies once.
    exclusive: window.isSecureContext
      ? async (name, job) => navigator.locks.request(name, job)
      : createLocalLocks(),

    onStorageChange(handler) {
      const listener = ({ key }: StorageEvent): void => {
        if (key) handler(key);
      };
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
  };
}
