import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenActivity } from '../hooks/ScreenActivity';
import { CrashGuard } from '../screens/shared/CrashGuard';
import { LeaveGuard } from './LeaveGuard';

/** Around each screen, so that one that crashes leaves the header and tabs working. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return (
    <View style={[styles.frame, !focused && styles.behind]}>
      <CrashGuard>
        <ScreenActivity focused={focused}>
          <LeaveGuard>{children}</LeaveGuard>
        </ScreenActivity>
      </CrashGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // A browser's Tab key would otherwise walk through the screens behind this one.
  behind: Platform.select<object>({ web: { visibility: 'hidden' }, default: {} }),
});
