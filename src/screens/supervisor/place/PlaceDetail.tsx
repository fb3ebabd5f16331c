import { use, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { leftOver } from '../../../../domain/board/moves';
import { placeStage } from '../../../../domain/board/rows';
import { tasksAt } from '../../../../domain/board/scope';
import { describePlace, dotted } from '../../../../domain/descriptions';
import { formatDate, shiftName } from '../../../../domain/mineTime';
import { shiftStateAt } from '../../../../domain/shifts';
import { label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Callout } from '../../../components/feedback/Callout';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { HStack } from '../../../components/layout/HStack';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { VStack } from '../../../components/layout/VStack';
import { CycleTrack } from '../../../components/mine/CycleTrack';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { useUser } from '../../../hooks/useUser';
import { NowContext, useBoard } from '../board/BoardContext';
import { Freshness } from '../board/Freshness';
import { Elapsed } from '../board/timeWords';
import { PlaceTaskCard } from './PlaceTaskCard';
import { Reports } from './Reports';
import { StageHistory } from './StageHistory';

interface PlaceDetailProps {
  placeId: string;
  /** Given when it is beside the board, which already says how fresh it is. */
  onClose?: () => void;
}

const PAGE = 12;

export function PlaceDetail({ placeId, onClose }: PlaceDetailProps): ReactElement {
  const { scope, shift, from, open } = useBoard();
  const mine = useMine();
  const now = use(NowContext);
  const { role } = useUser();
  const syncNow = useSyncNow();
  const [shown, setShown] = useState(PAGE);
  const found = useRecords((records) => {
    const place = records.get('place', placeId);
    const tasks = tasksAt(records, scope, placeId);
    return (
      place && {
        place,
        tasks,
        left: leftOver(records, scope, placeId, now),
        ...placeStage(records, scope, place, tasks),
      }
    );
  }, from);

  if (!found) {
    return (
      <Screen>
        <EmptyState
          icon="location"
          title="This place is not in the mine"
          message="It may have been deleted. Choose another on the Shift Board."
          action={onClose && { label: 'Close', onPress: onClose }}
        />
      </Screen>
    );
  }

  const { place, tasks, left, stage, since, lastDone } = found;
  const closed = shiftStateAt(shift, now) === 'closed';
  return (
    <Screen onRefresh={syncNow}>
      <HStack align="flex-start">
        <VStack gap={0} grow>
          <HStack wrap spread>
            <AppText role="heading" aria-level={2} variant="title">
              {place.name}
            </AppText>
            {!onClose && !closed && <Freshness />}
          </HStack>
          <AppText variant="small" soft>
            {dotted(
              describePlace(place),
              place.archived && 'Archived',
              shiftName(mine, shift),
              formatDate(shift.date),
            )}
          </AppText>
        </VStack>
        {onClose && <IconButton icon="close" label="Close place" onPress={onClose} />}
      </HStack>

      <Card style={styles.cycle}>
        <CycleTrack stage={stage} placeType={place.type} />
        {!!since && (
          <AppText variant="small" soft>
            For <Elapsed since={since} />
            {!!lastDone && `, after ${label(lastDone).toLowerCase()}`}
          </AppText>
        )}
      </Card>

      {closed && (
        <Callout
          tone="neutral"
          icon="lock-closed"
          title="This shift is closed"
          message={
            role === 'manager' ? 'You can still correct its quantities.' : 'Only a Manager can correct it.'
          }
        />
      )}

      <SectionHeading
        title="Tasks"
        count={tasks.length}
        action={
          !closed &&
          !place.archived && (
            <Button
              kind="plain"
              icon="add"
              label="Add task"
              onPress={() => open({ action: 'addTask', placeId })}
            />
          )
        }
      />
      {tasks.length === 0 && (
        <AppText soft>Nothing {closed ? 'was' : 'is'} planned here in this shift.</AppText>
      )}
      {tasks.slice(0, shown).map((task) => (
        <PlaceTaskCard key={task.id} task={task} />
      ))}
      {left.length > 0 && <SectionHeading title="Left by earlier shifts" count={left.length} tone="ochre" />}
      {left.slice(0, shown).map((task) => (
        <PlaceTaskCard key={task.id} task={task} />
      ))}
      {Math.max(tasks.length, left.length) > shown && (
        <Button kind="outline" label="Show more tasks" onPress={() => setShown(shown + PAGE)} />
      )}

      <StageHistory placeId={placeId} />
      <Reports placeId={placeId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ cycle: { gap: 0 } });
