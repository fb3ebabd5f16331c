import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { CrashBoundary } from './src/components/feedback/CrashBoundary';
import { KitProvider } from './src/components/KitProvider';
import { DeviceProvider } from './src/hooks/DeviceProvider';
import { usePreference } from './src/hooks/usePreference';
import { RootNavigation } from './src/navigation/RootNavigation';
import { CrashGuard } from './src/screens/shared/CrashGuard';
import type { Services } from './src/services/Services';
import { ChosenTheme } from './src/theme/theme';

// The splash stays up while the stored session and records are read.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Shown under every screen. */
  tools?: ReactNode;
}

export function App({ services, tools }: AppProps): ReactElement {
  function failedToStart(error: unknown): void {
    SplashScreen.hide();
    services.crashReporter.report(error, 'Starting the app');
  }

  return (
    <ChosenTheme choice="system">
      <CrashBoundary
        title="Caplamp could not start"
        message="It could not read this device’s storage. Nothing was deleted. In a browser, allow this site to store data."
        onCrash={failedToStart}
      >
        <DeviceProvider services={services}>
          <ThemedApp tools={tools} />
        </DeviceProvider>
      </CrashBoundary>
    </ChosenTheme>
  );
}

function ThemedApp({ tools }: Pick<AppProps, 'tools'>): ReactElement {
  const [themeChoice] = usePreference('theme');
  useEffect(() => SplashScreen.hide(), []);
  return (
    <KitProvider themeChoice={themeChoice}>
      <StatusBar style="light" />
      <CrashGuard>
        <RootNavigation />
      </CrashGuard>
      {tools}
    </KitProvider>
  );
}
