import type { PushChannel, PushMessage, PushPermission, PushTarget } from '../../src/services/Services';
import type { FakeServer } from './FakeServer';

export interface LocalPushChannel extends PushChannel {
  /** The notifications on show. */
  tray: PushMessage[];
  tap(target: PushTarget): void;
}

/** Fires when the fake server makes a Notice, and keeps notifications in a list instead of the system's tray. */
export function localPushChannel(
  server: FakeServer,
  permission: PushPermission = 'granted',
): LocalPushChannel {
  const tray: PushMessage[] = [];
  const openers = new Set<(target: PushTarget) => void>();
  return {
    tray,
    tap: (target) => openers.forEach((open) => open(target)),
    platform: 'local',
    register: async () => null,
    permission: async () => permission,
    requestPermission: async () => (permission = permission === 'denied' ? 'denied' : 'granted'),
    raise: async (message) => void tray.push(message),
    clear: async () => void tray.splice(0),
    onMessage(handler) {
      server.onNotice.add(handler);
      return () => server.onNotice.delete(handler);
    },
    onOpen(handler) {
      openers.add(handler);
      return () => openers.delete(handler);
    },
  };
}
