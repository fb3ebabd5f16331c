import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { monospace } from '../../theme/theme';
import { AppText, type AppTextProps } from '../AppText';

interface UnitCodeProps extends Pick<AppTextProps, 'variant' | 'tone'> {
  code: string;
}

export function UnitCode({ code, variant = 'strong', tone }: UnitCodeProps): ReactElement {
  return (
    <AppText variant={variant} tone={tone} style={styles.code}>
      {code}
    </AppText>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: monospace, fontWeight: '700' } });
