import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { HStack } from '../../src/components/layout/HStack';
import { space } from '../../src/theme/theme';

export function ToolRow({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <HStack wrap role="group" aria-label={title} style={styles.row}>
      <AppText variant="caps" soft>
        {title}
      </AppText>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space[12], paddingVertical: space[4] } });
