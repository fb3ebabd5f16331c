import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { formatDate, mineTime, shiftName } from '../../../domain/mineTime';
import type { ShiftTasks } from '../../../domain/operator/agenda';
import type { Briefing } from '../../../domain/operator/briefing';
import type { Mine } from '../../../domain/records';
import { counted } from '../../../domain/words';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { useMine } from '../../hooks/useMine';
import { useNow } from '../../hooks/useNow';
import { useSyncNow } from '../../hooks/useSyncNow';
import type { ScreenProps } from '../../navigation/routes';
import { Dock } from './tasks/Dock';
import { NewsDock } from './tasks/NewsDock';
import { NothingToDo } from './tasks/NothingToDo';
import { OwedTotalCard } from './tasks/OwedTotalCard';
import { QuestionSheet } from './tasks/QuestionSheet';
import { ShiftHero } from './tasks/ShiftHero';
import { TaskCard } from './tasks/TaskCard';
import { useMyTasks } from './tasks/useMyTasks';
import { useTaskActions } from './tasks/useTaskActions';

/** On a shorter screen the stat strip gives its room to the buttons of the task in hand. */
const ROOM_FOR_STATS = 900;

function headingOf(mine: Mine, { shift, when }: Omit<ShiftTasks, 'tasks'>): string {
  if (when === 'running') return 'To do';
  if (when === 'ended') return `${shiftName(mine, shift)} · ended ${mineTime(mine, shift.endAt)}`;
  return `Next shift · ${formatDate(shift.date)} ${mineTime(mine, shift.startAt)}`;
}

export function MyTasksScreen({ route }: ScreenProps<'MyTasks'>): ReactElement {
  const taskId = route.params?.taskId;
  const mine = useMine();
  const now = useNow();
  const syncNow = useSyncNow();
  const { inHand, owed, toDo, finished, stats } = useMyTasks(now);
  const { actions, question, failure } = useTaskActions();
  const roomy = useWindowDimensions().height >= ROOM_FOR_STATS;
  const scroller = useRef<ScrollView>(null);
  const shown = useRef<string>(undefined);
  const [unfolded, setUnfolded] = useState<boolean>();
  const showFinished = unfolded ?? finished.some(({ task }) => task.id === taskId);
  const leader = inHand ?? toDo.find(({ when }) => when === 'running')?.tasks[0];

  function bringIntoView({ nativeEvent }: LayoutChangeEvent): void {
    if (shown.current !== taskId) scroller.current?.scrollTo({ y: nativeEvent.layout.y });
    shown.current = taskId;
  }

  function card(briefing: Briefing): ReactElement {
    const { id } = briefing.task;
    const props = { briefing, now, actions, leads: briefing === leader, highlighted: id === taskId };
    if (id !== taskId || briefing === inHand) return <TaskCard key={id} {...props} />;
    return (
      <View key={id} onLayout={bringIntoView}>
        <TaskCard {...props} />
      </View>
    );
  }

  // What to do now is always at the top: a task started from far down the list, or the one after it.
  const inHandId = inHand?.task.id;
  const askedFor = inHandId === taskId;
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [inHandId, askedFor]);

  return (
    <>
      <Screen
        scrollRef={scroller}
        onRefresh={syncNow}
        hero={<ShiftHero now={now} stats={roomy || !inHand ? stats : undefined} actions={actions} />}
      >
        {inHand && card(inHand)}
        {owed.map((total) => (
          <OwedTotalCard
            key={total.taskId}
            owed={total}
            highlighted={total.taskId === taskId}
            actions={actions}
          />
        ))}
        {!inHand && toDo.length + owed.length === 0 && <NothingToDo anyFinished={finished.length > 0} />}
        {toDo.map((group) => (
          <Fragment key={group.shift.id}>
            <SectionHeading title={headingOf(mine, group)} count={group.tasks.length} />
            {group.tasks.map(card)}
          </Fragment>
        ))}
        {finished.length > 0 && (
          <SectionHeading
            title="Finished"
            tone="moss"
            count={finished.length}
            action={
              <Button
                kind="plain"
                icon={showFinished ? 'chevron-up' : 'chevron-down'}
                label={showFinished ? 'Hide' : 'Show'}
                name={`${showFinished ? 'Hide' : 'Show'} ${counted(finished.length, 'finished task')}`}
                onPress={() => setUnfolded(!showFinished)}
              />
            }
          />
        )}
        {showFinished && finished.map(card)}
      </Screen>
      {failure ? (
        <Dock title="Not saved" tone="brick" icon="alert-circle" onGotIt={actions.forgetFailure}>
          <AppText>{failure}</AppText>
        </Dock>
      ) : (
        <NewsDock taskId={taskId} actions={actions} />
      )}
      {question && <QuestionSheet question={question} actions={actions} />}
    </>
  );
}
