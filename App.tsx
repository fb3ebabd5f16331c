import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KitProvider } from './src/components/KitProvider';
import { DeviceProvider } from './src/hooks/DeviceProvider';
import { usePreference } from './src/hooks/usePreference';
import { RootNavigation } from './src/navigation/RootNavigation';
import { CrashGuard } from './src/screens/shared/CrashGuard';
import type { Services } from './src/services/Services';

// The splash stays up while the stored session and records are read.
void SplashScreen.preventAutoHideAsync();

interface Slots {
  /** Shown under the sign-in form. */
  signInExtras?: ReactNode;
  /** Shown under every screen. */
  tools?: ReactNode;
}

export function App({ services, ...slots }: Slots & { services: Services }): ReactElement {
  return (
    <DeviceProvider services={services}>
      <ThemedApp {...slots} />
    </DeviceProvider>
  );
}

function ThemedApp({ signInExtras, tools }: Slots): ReactElement {
  const [themeChoice] = usePreference('theme');
  useEffect(() => SplashScreen.hide(), []);
  return (
    <KitProvider themeChoice={themeChoice}>
      <StatusBar style="light" />
      <CrashGuard>
        <RootNavigation signInExtras={signInExtras} />
      </CrashGuard>
      {tools}
    </KitProvider>
  );
}
