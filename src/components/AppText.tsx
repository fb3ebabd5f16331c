import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { lettering, useTheme, type Tone } from '../theme/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof lettering;
  tone?: Tone;
  soft?: boolean;
  center?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  soft,
  center,
  style,
  ...text
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const color = tone ? theme.tone[tone].solid : theme.color[soft ? 'inkSoft' : 'ink'];
  return (
    <Text {...text} style={[styles.wraps, styles[variant], { color }, center && styles.center, style]} />
  );
}

const styles = StyleSheet.create({
  ...lettering,
  wraps: { flexShrink: 1 },
  center: { textAlign: 'center' },
});
