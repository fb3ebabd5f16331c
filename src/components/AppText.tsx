import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../theme/browserTextScale';
import { lettering, useAppTheme, type Tone } from '../theme/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof lettering;
  tone?: Tone;
  soft?: boolean;
  center?: boolean;
}

/** Type that is large already grows less with the system's text size, or it would split words. */
const MOST_GROWTH: Partial<Record<keyof typeof lettering, number>> = { largeTitle: 1.4, title: 1.6 };

const MOST_GROWTH_PINNED = 1.4;
const PinnedContext = createContext(false);

/** Around what never scrolls away: its text grows less, so that it leaves room for what does. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <PinnedContext value>{children}</PinnedContext>;
}

function enlarged({ fontSize, lineHeight }: TextStyle, scale: number): TextStyle {
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

export function AppText({
  variant = 'regular',
  tone,
  soft,
  center,
  style,
  maxFontSizeMultiplier,
  ...text
}: AppTextProps): ReactElement {
  const theme = useAppTheme();
  const color = tone ? theme.tone[tone].solid : theme.color[soft ? 'inkSoft' : 'ink'];
  const look = [styles.wraps, styles[variant], { color }, center && styles.center, style];
  const most = maxFontSizeMultiplier ?? (use(PinnedContext) ? MOST_GROWTH_PINNED : MOST_GROWTH[variant]);
  const scale = Math.min(BROWSER_TEXT_SCALE, most ?? Infinity);
  return (
    <Text
      {...text}
      maxFontSizeMultiplier={most}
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
