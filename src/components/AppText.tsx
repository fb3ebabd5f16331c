import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../theme/browserTextScale';
import { lettering, useTheme, type Tone } from '../theme/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof lettering;
  tone?: Tone;
  soft?: boolean;
  center?: boolean;
}

/** Type that is large already grows less with the system's text size, or it would split words. */
const MOST_GROWTH: Partial<Record<keyof typeof lettering, number>> = { display: 1.4, title: 1.6 };

function enlarged({ fontSize, lineHeight }: TextStyle, scale: number): TextStyle {
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

export function AppText({
  variant = 'body',
  tone,
  soft,
  center,
  style,
  maxFontSizeMultiplier = MOST_GROWTH[variant],
  ...text
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const color = tone ? theme.tone[tone].solid : theme.color[soft ? 'inkSoft' : 'ink'];
  const look = [styles.wraps, styles[variant], { color }, center && styles.center, style];
  const scale = Math.min(BROWSER_TEXT_SCALE, maxFontSizeMultiplier ?? Infinity);
  return (
    <Text
      {...text}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[look, scale > 1 && enlarged(StyleSheet.flatten<TextStyle>(look), scale)]}
    />
  );
}

const styles = StyleSheet.create({
  ...lettering,
  // With no minimum width, a browser would not break a word that is wider than its row.
  wraps: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
});
