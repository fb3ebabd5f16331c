import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, View, type ScrollView } from 'react-native';
import { space, themedStyles, useAppTheme } from '../../theme/theme';
import { Pinned } from '../AppText';
import { FormScroll } from './FormScroll';
import { Gutter, PageWidthContext, type PageWidth } from './Gutter';
import { KeyboardSafe } from './KeyboardSafe';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenProps {
  hero?: ReactNode;
  width?: PageWidth;
  onRefresh?: () => unknown;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for a list that scrolls itself; the children then fill the screen, unpadded. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  hero,
  width = 'narrow',
  onRefresh,
  footer,
  scroll = true,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const spinner = useAppTheme().tone.brand.solid;
  const pull = usePullToRefresh(onRefresh);
  return (
    <PageWidthContext value={width}>
      <KeyboardSafe>
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            refreshControl={onRefresh && <RefreshControl {...pull} tintColor={spinner} colors={[spinner]} />}
            style={styles.page}
          >
            {hero}
            <Gutter style={styles.content}>{children}</Gutter>
          </FormScroll>
        ) : (
          <View style={styles.page}>
            {hero}
            {children}
          </View>
        )}
        {!!footer && (
          <View style={styles.footer}>
            <Gutter style={styles.footerContent}>
              <Pinned>{footer}</Pinned>
            </Gutter>
          </View>
        )}
      </KeyboardSafe>
    </PageWidthContext>
  );
}

const useStyles = themedStyles(({ color }) => ({
  page: { flex: 1, backgroundColor: color.page },
  content: { gap: space[12], paddingTop: space[16], paddingBottom: space[32] },
  footer: { borderTopWidth: 1, borderColor: color.rule, backgroundColor: color.surface },
  footerContent: { gap: space[8], paddingVertical: space[12] },
}));
