import { createContext, useContext } from 'react';
import type { Device, Session } from '../services/Device';
import type { Workspace } from '../services/Workspace';

export const DeviceContext = createContext<Device | null>(null);
export const SessionContext = createContext<Session>({ state: 'signedOut', last: null });

/** For hooks. Screens use the hook of their subject. */
export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('This hook needs a DeviceProvider above it');
  return device;
}

export function useWorkspace(): Workspace {
  const { workspace } = useContext(SessionContext);
  if (!workspace) throw new Error('This hook needs a signed-in user');
  return workspace;
}
