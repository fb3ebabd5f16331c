import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, useTextScale } from '../../theme/theme';
import { Gutter } from './Gutter';
import { LongList } from './LongList';
import { usePullToRefresh } from './usePullToRefresh';

interface CardListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Given, cards of at least this width stand side by side. */
  narrowest?: number;
  /** Picks out the items that take a whole line, such as headings. */
  fillsLine?: (item: Item) => boolean;
  onRefresh: () => unknown;
  hero?: ReactNode;
  /** Goes between the hero and the cards, and scrolls away with them. */
  children: ReactNode;
}

/** A list of any length that fills a `Screen` of full width. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  narrowest = Infinity,
  fillsLine,
  onRefresh,
  hero,
  children,
}: CardListProps<Item>): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const columns = Math.floor(width / (narrowest * useTextScale()));

  return (
    <LongList
      {...pull}
      data={items}
      // A grid never drops to one column: FlashList would keep each card as tall as it was beside others.
      numColumns={narrowest === Infinity ? 1 : Math.max(2, columns)}
      overrideItemLayout={(layout, item, _index, whole) => {
        layout.span = columns < 2 || fillsLine?.(item) ? whole : 1;
      }}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          {hero}
          <Gutter style={styles.above}>{children}</Gutter>
        </View>
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space[12], paddingBottom: space[24] },
  header: { marginHorizontal: -space[12] },
  above: { gap: space[12], paddingTop: space[16], paddingBottom: space[8] },
  cell: { flexGrow: 1, padding: space[4] },
});
