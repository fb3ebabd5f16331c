import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoardFilter } from '../../../../domain/board/filter';
import { placeRow, type PlaceRow, type PlaceStage } from '../../../../domain/board/rows';
import { foldLines } from '../../../../domain/board/taskLine';
import { label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { stageIcon } from '../../../components/icons';
import { Divider } from '../../../components/layout/Divider';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { statusLook } from '../../../components/mine/statusLooks';
import { Tappable } from '../../../components/Tappable';
import { useRecords } from '../../../hooks/useRecords';
import { signalOf, space, themedStyles, useAppTheme, type Tone } from '../../../theme/theme';
import { useBoard } from './BoardContext';
import { columns } from './columns';
import { TaskBlock, TaskCells } from './TaskCells';
import { Ago, Elapsed } from './timeWords';

interface PlaceItemProps {
  placeId: string;
  grid: boolean;
  selected: boolean;
  onOpen: (placeId: string) => void;
}

/** Watches its own place, so that a change anywhere else does not redraw it. */
export const PlaceItem = memo(function PlaceItem({
  filter,
  ...item
}: PlaceItemProps & { filter: BoardFilter }): ReactElement | null {
  const { scope, from, queued } = useBoard();
  const row = useRecords((records) => placeRow(records, item.placeId, { scope, filter, queued }), from);
  return row && <PlaceView {...item} row={row} />;
});

function edgeOf({ tasks }: PlaceRow): Tone | undefined {
  if (tasks.some(({ unitTrouble }) => unitTrouble)) return 'brick';
  const [first] = tasks;
  return first && first.status !== 'planned' && first.status !== 'cancelled'
    ? statusLook(first.status).tone
    : undefined;
}

function Stage({ stage, since, lastDone }: PlaceStage): ReactElement {
  return (
    <HStack gap={4} style={styles.shrinks}>
      <Icon name={stageIcon(stage)} size={16} soft tone={stage === 'idle' ? undefined : 'brand'} />
      <AppText variant="small" soft>
        <AppText variant="smallStrong" soft={stage === 'idle'}>
          {label(stage)}
        </AppText>{' '}
        {!!since && <Elapsed since={since} />}
        {!!lastDone && `, after ${label(lastDone).toLowerCase()}`}
      </AppText>
    </HStack>
  );
}

const PlaceView = memo(function PlaceView({
  placeId,
  row,
  grid,
  selected,
  onOpen,
}: PlaceItemProps & { row: PlaceRow }): ReactElement {
  const theme = useAppTheme();
  const themed = useStyles();
  const edge = edgeOf(row);
  const { lines, others } = foldLines(row.tasks);
  const rest = !!others && (
    <AppText variant="small" soft style={styles.rest}>
      {others}
    </AppText>
  );

  // Lines are keyed by position, so that the list can reuse a row's views for another place.
  if (!grid) {
    return (
      <Card
        edge={edge}
        title={row.name}
        badge={<Stage {...row} />}
        selected={selected}
        onPress={() => onOpen(placeId)}
        style={styles.card}
      >
        {lines.map((line, i) => (
          <Fragment key={i}>
            {i > 0 && <Divider />}
            <TaskBlock line={line} />
          </Fragment>
        ))}
        {rest}
        {lines.length > 0 && !!row.updatedAt && (
          <AppText variant="small" soft>
            Updated <Ago at={row.updatedAt} />
          </AppText>
        )}
      </Card>
    );
  }
  return (
    <Tappable
      onPress={() => onOpen(placeId)}
      style={[themed.row, edge === 'brick' && themed.stopped, selected && themed.selected]}
    >
      {edge && <View style={[styles.edge, { backgroundColor: signalOf(theme, edge).solid }]} />}
      <HStack wrap gap={0} style={columns.place}>
        <AppText variant="heading" style={styles.name}>
          {row.name}
        </AppText>
        <Stage {...row} />
      </HStack>
      <VStack gap={0} grow>
        {lines.map((line, i) => (
          <TaskCells key={i} line={line} />
        ))}
        {lines.length === 0 && <AppText soft>No tasks</AppText>}
        {rest}
      </VStack>
      <AppText variant="small" soft style={columns.updated}>
        {!!row.updatedAt && <Ago at={row.updatedAt} />}
      </AppText>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { gap: space[8], marginBottom: space[8], paddingVertical: space[12], paddingLeft: space[20] },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space[8] },
  name: { minWidth: 156, paddingRight: space[8] },
  rest: { paddingBottom: space[4] },
  shrinks: { flexShrink: 1 },
});

const useStyles = themedStyles(({ color, tone }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    paddingLeft: space[20],
    paddingRight: space[12],
    paddingVertical: space[4],
    minHeight: 52,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: color.rule,
    backgroundColor: color.surface,
    outlineOffset: -3,
  },
  stopped: { backgroundColor: tone.brick.tint },
  selected: { boxShadow: `inset 0 0 0 2px ${tone.brand.solid}` },
}));
