import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { applyToPlatform } from './applyToPlatform';
import { BROWSER_TEXT_SCALE } from './browserTextScale';
import { PALETTES, type Theme } from './palettes';

export { DRIVE_GLOW, DRIVE_GRADIENT, signalOf, type Theme, type Tone } from './palettes';
export { lettering, monospace, radius, space, touch, type Gap } from './scales';

export type ThemeChoice = 'system' | 'light' | 'dark';

const WIDE_FROM = 900;
const TIGHT_BELOW = 360;
const ZOOMED_BELOW = 300;

const SchemeContext = createContext<'light' | 'dark'>('light');
const GroundContext = createContext<'page' | 'band'>('page');

export function ChosenTheme({
  choice,
  children,
}: {
  choice: ThemeChoice;
  children: ReactNode;
}): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => applyToPlatform(choice === 'system' ? null : choice), [choice]);
  return <SchemeContext value={choice === 'system' ? system : choice}>{children}</SchemeContext>;
}

/** Gives its children the colours that read on the dark band. */
export function OnBand({ children }: { children: ReactNode }): ReactElement {
  return <GroundContext value="band">{children}</GroundContext>;
}

/** Undoes `OnBand`, for a sheet that was opened from the band. */
export function OnPage({ children }: { children: ReactNode }): ReactElement {
  return <GroundContext value="page">{children}</GroundContext>;
}

export function useAppTheme(): Theme {
  return PALETTES[use(SchemeContext)][use(GroundContext)];
}

/** Returns a hook whose styles are made once for each theme, however many components use them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const made = new Map<Theme, Styles>();
  function stylesFor(theme: Theme): Styles {
    const styles = made.get(theme) ?? StyleSheet.create<Styles>(describe(theme));
    made.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return stylesFor(useAppTheme());
  };
}

/** How much larger than usual the reader has asked for text to be. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;
}

/** True on the smallest phones. */
export function useTight(): boolean {
  return useWindowDimensions().width < TIGHT_BELOW;
}

/** True in a window narrower than any phone, as when a phone's browser is zoomed in. */
export function useZoomedIn(): boolean {
  return useWindowDimensions().width < ZOOMED_BELOW;
}

/** True where there is room for a list beside its detail. */
export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** A phone on its side, or a zoomed browser, has no height to spare for tabs along the bottom. */
export function useRail(): boolean {
  const { width, height } = useWindowDimensions();
  return useWide() || (width >= 560 && height < 480);
}
