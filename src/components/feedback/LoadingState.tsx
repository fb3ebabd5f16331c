import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { VStack } from '../layout/VStack';

export function LoadingState({ label = 'Loading…' }: { label?: string }): ReactElement {
  const theme = useAppTheme();
  return (
    <VStack role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={theme.tone.brand.solid} />
      <AppText soft center>
        {label}
      </AppText>
    </VStack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space[32] },
});
