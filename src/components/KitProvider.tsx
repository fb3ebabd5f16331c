import type { ReactElement, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ChosenTheme, type ThemeChoice } from '../theme/theme';
import { ToastProvider } from './feedback/Toast';
import { PressGuard } from './PressGuard';

/** Everything that the shared components expect above them. */
export function KitProvider({
  themeChoice,
  children,
}: {
  themeChoice: ThemeChoice;
  children: ReactNode;
}): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ChosenTheme choice={themeChoice}>
        <PressGuard>
          <ToastProvider>{children}</ToastProvider>
        </PressGuard>
      </ChosenTheme>
    </SafeAreaProvider>
  );
}
