import type { PushPermission } from '../services/Services';
import { useDevice } from './useDevice';
import { useObservable } from './useObservable';

interface Notifications {
  /** Null until the system has said. */
  permission: PushPermission | null;
  request: () => Promise<void>;
}

export function useNotifications(): Notifications {
  const device = useDevice();
  return { permission: useObservable(device.permission), request: device.requestPermission };
}
