import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/theme';

export type PageWidth = 'narrow' | 'full';

export const PageWidthContext = createContext<PageWidth>('narrow');

/** Keeps content off the screen's edges and within the width that its `Screen` chose. */
export function Gutter({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.gutter, styles[use(PageWidthContext)], style]} />;
}

const styles = StyleSheet.create({
  gutter: { width: '100%', alignSelf: 'center', paddingHorizontal: space[16] },
  narrow: { maxWidth: 720 },
  full: { maxWidth: '100%' },
});
