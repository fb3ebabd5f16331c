import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Stack } from './Stack';

export function LoadingState({ label = 'Loading…' }: { label?: string }): ReactElement {
  const theme = useTheme();
  return (
    <Stack role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={theme.tone.brand.solid} />
      <AppText soft center>
        {label}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space[32] },
});
