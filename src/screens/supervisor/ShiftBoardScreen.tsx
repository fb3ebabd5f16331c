import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import * as v from 'valibot';
import { FOCUSES } from '../../../domain/board/filter';
import { dateRangeSchema } from '../../../domain/figures/dateRange';
import { Gutter } from '../../components/layout/Gutter';
import { HStack } from '../../components/layout/HStack';
import { Screen } from '../../components/layout/Screen';
import { VStack } from '../../components/layout/VStack';
import type { ScreenProps } from '../../navigation/routes';
import { space, themedStyles, useTextScale, useWide } from '../../theme/theme';
import { Attention } from './board/Attention';
import { BoardHero } from './board/BoardHero';
import { BoardProvider } from './board/BoardProvider';
import { GRID_FROM } from './board/columns';
import { PlaceList } from './board/PlaceList';
import { PlaceDetail } from './place/PlaceDetail';

/** From this width Needs attention has a column of its own, and the totals never scroll away. */
const WALL_FROM = 1260;
const RAIL_WIDTH = 96;
const DETAIL_WIDTH = 440;

export function ShiftBoardScreen({ route, navigation }: ScreenProps<'ShiftBoard'>): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const { shiftId, placeId, from, to } = route.params ?? {};
  // These can come from a typed address.
  const focus = FOCUSES.find((each) => each === route.params?.focus) ?? null;
  const range = from && to && v.is(dateRangeSchema, { from, to }) ? { from, to } : undefined;

  const wall = width >= WALL_FROM * textScale;
  const besideId = wide ? placeId : undefined;
  const attentionWidth = wall ? Math.max(350, Math.round(width * 0.23)) : 0;
  const listWidth = width - (wide ? RAIL_WIDTH : 0) - attentionWidth - (besideId ? DETAIL_WIDTH : 0);

  const openPlace = useCallback(
    (id: string) =>
      wide
        ? navigation.setParams({ placeId: id })
        : navigation.navigate('PlaceDetail', { placeId: id, shiftId }),
    [navigation, wide, shiftId],
  );
  const focused = useIsFocused();
  // With no room beside the board, as when a tablet is turned upright, the open place becomes a screen.
  useEffect(() => {
    if (wide || !placeId || !focused) return;
    navigation.setParams({ placeId: undefined });
    openPlace(placeId);
  }, [navigation, wide, placeId, focused, openPlace]);

  const chooseShift = (id: string | undefined): void => navigation.setParams({ shiftId: id });
  const clearFocus = (): void => navigation.setParams({ focus: undefined, from: undefined, to: undefined });
  const hero = <BoardHero range={range} wall={wall} onChooseShift={chooseShift} />;
  const attention = (
    <Attention atFirst={wall ? 8 : focus ? 0 : 3} large={attentionWidth > 400} onOpenPlace={openPlace} />
  );

  return (
    <BoardProvider shiftId={shiftId} onFollowClock={() => chooseShift(undefined)}>
      <Screen scroll={false} width="full" hero={wall && hero}>
        <HStack grow gap={0} align="stretch">
          {wall && (
            <ScrollView
              tabIndex={0}
              style={[styles.attention, { width: attentionWidth }]}
              contentContainerStyle={styles.attentionContent}
            >
              {attention}
            </ScrollView>
          )}
          <VStack grow>
            <PlaceList
              // A Dashboard figure opens at the top, free of any earlier search.
              key={focus}
              header={
                !wall && (
                  <>
                    {hero}
                    <Gutter style={styles.attentionAbove}>{attention}</Gutter>
                  </>
                )
              }
              grid={listWidth >= GRID_FROM * textScale}
              focus={focus}
              range={range}
              selectedId={besideId}
              onOpen={openPlace}
              onClearFocus={clearFocus}
            />
          </VStack>
          {!!besideId && (
            <View role="region" aria-label="Place Detail" style={styles.detail}>
              <PlaceDetail
                key={besideId}
                placeId={besideId}
                onClose={() => navigation.setParams({ placeId: undefined })}
              />
            </View>
          )}
        </HStack>
      </Screen>
    </BoardProvider>
  );
}

const useStyles = themedStyles(({ color }) => ({
  attention: { flexGrow: 0, flexShrink: 0 },
  attentionContent: { paddingLeft: space[16], paddingVertical: space[8] },
  attentionAbove: { paddingTop: space[8] },
  detail: { width: DETAIL_WIDTH, borderLeftWidth: 1, borderColor: color.rule },
}));
