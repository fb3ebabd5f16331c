import type { ReactElement, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, type ThemeChoice } from '../theme/theme';
import { PressGuard } from './PressGuard';
import { ToastProvider } from './Toast';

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
      <ThemeProvider choice={themeChoice}>
        <PressGuard>
          <ToastProvider>{children}</ToastProvider>
        </PressGuard>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
