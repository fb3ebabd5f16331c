import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gutter } from '../../../components/Gutter';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { space } from '../../../theme/theme';

interface CrewListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Scrolls away above the rows. */
  children: ReactNode;
}

export function CrewList<Item extends { id: string }>({
  items,
  renderItem,
  children,
}: CrewListProps<Item>): ReactElement {
  const pull = usePullToRefresh(useSyncNow());
  return (
    <FlashList
      {...pull}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Gutter style={styles.row}>{renderItem(item)}</Gutter>}
      ListHeaderComponent={<Gutter style={styles.header}>{children}</Gutter>}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space[12], paddingTop: space[16], paddingBottom: space[12] },
  row: { paddingBottom: space[8] },
  list: { paddingBottom: space[24] },
});
