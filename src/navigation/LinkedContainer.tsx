import { DefaultTheme, NavigationContainer, type DocumentTitleOptions } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useAppTheme } from '../theme/theme';
import type { Links } from './links';

const DOCUMENT_TITLE: DocumentTitleOptions = {
  formatter: (options) => (options?.title ? `${options.title} · Caplamp` : 'Caplamp'),
};

/** Gives its navigator the app's colours, and each screen an address and a window title. */
export function LinkedContainer({ links, children }: { links: Links; children: ReactNode }): ReactElement {
  const { dark, color } = useAppTheme();
  const linking = useMemo(() => ({ prefixes: ['caplamp://'], config: links }), [links]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: color.page } }),
    [dark, color],
  );
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      {children}
    </NavigationContainer>
  );
}
