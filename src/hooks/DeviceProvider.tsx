import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { Device } from '../services/Device';
import type { Services } from '../services/Services';
import { DeviceContext, SessionContext, useDevice } from './useDevice';
import { useObservable } from './useObservable';

interface Props {
  services: Services;
  children: ReactNode;
}

/** Its children are mounted afresh for each user, so no screen's state passes from one to the next. */
function SessionProvider({ children }: Pick<Props, 'children'>): ReactNode {
  const session = useObservable(useDevice().session);
  const { workspace } = session;
  return (
    <SessionContext.Provider value={session}>
      {workspace ? (
        <PersistQueryClientProvider key={workspace.user.get().id} {...workspace.queries}>
          {children}
        </PersistQueryClientProvider>
      ) : (
        children
      )}
    </SessionContext.Provider>
  );
}

/** Runs the device for as long as it is mounted. It shows nothing until storage has been read. */
export function DeviceProvider({ services, children }: Props): ReactNode {
  const [start, setStart] = useState<{ device?: Device; error?: Error }>({});

  useEffect(() => {
    const device = new Device(services);
    let current = true;
    device.start().then(
      () => current && setStart({ device }),
      (cause: unknown) => current && setStart({ error: new Error('Storage could not be read', { cause }) }),
    );
    return () => {
      current = false;
      device.stop();
    };
  }, [services]);

  if (start.error) throw start.error;
  if (!start.device) return null;
  return (
    <DeviceContext.Provider value={start.device}>
      <SessionProvider>{children}</SessionProvider>
    </DeviceContext.Provider>
  );
}
