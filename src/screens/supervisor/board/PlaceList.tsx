import { type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { NO_FILTER, type Focus } from '../../../../domain/board/filter';
import type { DateRange } from '../../../../domain/figures/dateRange';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Gutter } from '../../../components/layout/Gutter';
import { LongList } from '../../../components/layout/LongList';
import { usePullToRefresh } from '../../../components/layout/usePullToRefresh';
import { useRecords } from '../../../hooks/useRecords';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { space } from '../../../theme/theme';
import { NotSetUp } from '../NotSetUp';
import { BoardFilters, type Narrowing } from './BoardFilters';
import { FocusNote } from './FocusNote';
import { LevelHeading } from './LevelHeading';
import { PlaceItem } from './PlaceItem';
import { useBoardItems, type BoardItem } from './useBoardItems';

interface PlaceListProps {
  /** Scrolls away above the filters. */
  header: ReactNode;
  grid: boolean;
  focus: Focus | null;
  range: DateRange | undefined;
  selectedId: string | undefined;
  onOpen: (placeId: string) => void;
  onClearFocus: () => void;
}

const keyOf = ({ key }: BoardItem): string => key;
const typeOf = (item: BoardItem): string => ('level' in item ? 'level' : 'place');

export function PlaceList({
  header,
  grid,
  focus,
  range,
  selectedId,
  onOpen,
  onClearFocus,
}: PlaceListProps): ReactElement {
  const pull = usePullToRefresh(useSyncNow());
  const [typed, setTyped] = useState<Narrowing>(NO_FILTER);
  const { items, filter, units } = useBoardItems(useDeferredValue(typed), focus);

  // Opening a place can turn the grid into taller cards, which would push that place out of view.
  const list = useRef<FlashListRef<BoardItem>>(null);
  const showSelected = useEffectEvent(() => {
    const index = items.findIndex(({ key }) => key === selectedId);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  });
  useEffect(() => showSelected(), [grid]);

  const renderItem = useCallback(
    ({ item }: { item: BoardItem }) => (
      <Gutter>
        {'level' in item ? (
          <LevelHeading level={item.level} count={item.count} grid={grid} />
        ) : (
          <PlaceItem
            placeId={item.placeId}
            filter={filter}
            grid={grid}
            selected={item.placeId === selectedId}
            onOpen={onOpen}
          />
        )}
      </Gutter>
    ),
    [filter, grid, selectedId, onOpen],
  );

  function clear(): void {
    setTyped(NO_FILTER);
    if (focus) onClearFocus();
  }

  return (
    <LongList
      {...pull}
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {header}
          <Gutter style={styles.filters}>
            {focus && <FocusNote focus={focus} range={range} units={units} onClear={onClearFocus} />}
            <BoardFilters value={typed} inline={grid} onChange={setTyped} />
            {items.length === 0 && <NoPlaces onClear={clear} />}
          </Gutter>
        </>
      }
      contentContainerStyle={styles.list}
    />
  );
}

function NoPlaces({ onClear }: { onClear: () => void }): ReactElement {
  const hasPlaces = useRecords((records) => records.all('place').some(({ archived }) => !archived));
  if (hasPlaces) {
    return (
      <EmptyState
        icon="search"
        title="No places match"
        message="Try another shift, or fewer filters."
        action={{ label: 'Show every place', onPress: onClear }}
      />
    );
  }
  return (
    <NotSetUp
      icon="location"
      title="No working places yet"
      toManager="Each one that you add shows here, with its stage and its tasks."
      toSupervisor="A Manager adds them in Mine Setup."
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: space[12], paddingTop: space[16], paddingBottom: space[4] },
  list: { paddingBottom: space[24] },
});
