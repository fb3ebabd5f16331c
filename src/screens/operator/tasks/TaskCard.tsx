import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Briefing } from '../../../../domain/operator/briefing';
import { minutesWorked } from '../../../../domain/taskLog';
import type { Instant } from '../../../../domain/time';
import { isFinished } from '../../../../domain/vocabulary';
import { formatDuration, label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Callout } from '../../../components/feedback/Callout';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { CycleTrack } from '../../../components/mine/CycleTrack';
import { statusLook } from '../../../components/mine/statusLooks';
import { StatusTag } from '../../../components/mine/StatusTag';
import { UnitCode } from '../../../components/mine/UnitCode';
import { SyncMark } from '../SyncMark';
import { TaskButtons } from './TaskButtons';
import { TaskProgress } from './TaskProgress';
import type { TaskActions } from './useTaskActions';

interface TaskCardProps {
  briefing: Briefing;
  /** The task in hand or, with none, the one to do first. */
  leads: boolean;
  highlighted: boolean;
  now: Instant;
  actions: TaskActions;
}

/** On a shorter screen the cycle goes under the buttons of the task in hand, to keep them in view. */
const ROOM_FOR_CYCLE = 700;

// A progress tap redraws the card, and the cycle's discs are most of it.
const Cycle = memo(CycleTrack);

function TaskBadge({ briefing: { task, news } }: { briefing: Briefing }): ReactElement {
  if (news && task.status === 'planned')
    return <Badge solid tone="brand" icon="notifications" label={news} />;
  return <StatusTag status={task.status} label={task.pausedBy === 'handover' ? 'Handed over' : undefined} />;
}

export const TaskCard = memo(function TaskCard({
  briefing,
  leads,
  highlighted,
  now,
  actions,
}: TaskCardProps): ReactElement {
  const { task, unitCode, outage, counted } = briefing;
  const open = !isFinished(task.status);
  const inHand = task.status === 'in_progress' || (leads && task.pausedBy === 'delay');
  const buttonsFirst = useWindowDimensions().height < ROOM_FOR_CYCLE && inHand;
  const cycle = open && <Cycle stage={briefing.stage} placeType={briefing.placeType} />;
  const warnings = open && (
    <>
      {outage && <Callout tone="brick" {...outage} />}
      {counted.length > 0 && <Callout message={counted.join('\n')} />}
    </>
  );
  return (
    <Card label={briefing.title} edge={statusLook(task.status).tone} selected={highlighted}>
      <VStack gap={4}>
        <HStack wrap spread gap={4}>
          <AppText role="heading" aria-level={inHand ? 2 : 3} variant="heading">
            {briefing.place}
          </AppText>
          <TaskBadge briefing={briefing} />
        </HStack>
        <AppText soft>
          <AppText variant="strong">{label(task.activity)}</AppText>
          {' · '}
          {unitCode ? <UnitCode code={unitCode} tone={outage ? 'brick' : undefined} /> : 'No unit'}
          {` · Priority ${task.priority}\n`}
          {briefing.whereabouts}
        </AppText>
      </VStack>
      {!buttonsFirst && cycle}
      <TaskProgress
        briefing={briefing}
        large={inHand}
        onType={
          task.status === 'in_progress' && briefing.step
            ? () => actions.ask({ kind: 'progress', of: briefing })
            : undefined
        }
      />
      {/* Whatever can arrive from the server goes under the buttons of the task in hand, so they stay put. */}
      {!inHand && warnings}
      <TaskButtons briefing={briefing} leads={leads} now={now} actions={actions} />
      {inHand && warnings}
      {buttonsFirst && cycle}
      {(briefing.reported || !!task.startedAt) && (
        <HStack wrap spread>
          <AppText soft>Worked {formatDuration(minutesWorked(task, now))}</AppText>
          {briefing.reported && <SyncMark recordId={task.id} />}
        </HStack>
      )}
    </Card>
  );
});
