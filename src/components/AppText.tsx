import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { lettering, useTheme, type Tone } from '../theme/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof lettering;
  tone?: Tone;
  soft?: boolean;
  center?: boolean;
}

/** Type that is large already grows less with the system's text size, or it would split words. */
const MOST_GROWTH: Partial<Record<keyof typeof lettering, number>> = { display: 1.4, title: 1.6 };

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
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...text}
      style={[styles.wraps, styles[variant], { color }, center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...lettering,
  wraps: { flexShrink: 1 },
  center: { textAlign: 'center' },
});
