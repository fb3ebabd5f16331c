import type { ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import type { Briefing } from '../../../../domain/operator/briefing';
import { offeredSteps } from '../../../../domain/operator/offeredSteps';
import { minutesBetween, type Instant } from '../../../../domain/time';
import { formatDuration, formatQuantity, label } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import { delayIcon } from '../../../components/icons';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import type { TaskActions } from './useTaskActions';

interface RunningButtonsProps {
  briefing: Briefing;
  actions: TaskActions;
}

interface TaskButtonsProps extends RunningButtonsProps {
  leads: boolean;
  now: Instant;
}

function RunningButtons({ briefing, actions }: RunningButtonsProps): ReactElement {
  const { task, step, undoTo } = briefing;
  const ask = (kind: 'progress' | 'pause' | 'complete'): void => actions.ask({ kind, of: briefing });
  return (
    <VStack gap={8}>
      <HStack wrap align="stretch">
        {step ? (
          <Button grow repeatable size="glove" label={step.words} onPress={() => actions.addOne(task.id)} />
        ) : (
          <Button grow size="glove" label="Type my total" onPress={() => ask('progress')} />
        )}
        <Button
          size="glove"
          kind="outline"
          tone="neutral"
          label="Undo"
          name={undoTo === null ? undefined : `Undo, back to ${formatQuantity(undoTo, task.unit)}`}
          disabled={undoTo === null}
          onPress={() => actions.undo(task.id)}
        />
      </HStack>
      <HStack wrap align="stretch">
        <Button
          grow
          size="glove"
          kind="outline"
          tone="ochre"
          icon="pause"
          label="Pause"
          onPress={() => ask('pause')}
        />
        <Button
          grow
          size="glove"
          kind="outline"
          tone="moss"
          icon="checkmark"
          label="Complete"
          onPress={() => ask('complete')}
        />
      </HStack>
    </VStack>
  );
}

export function TaskButtons({ briefing, leads, now, actions }: TaskButtonsProps): ReactElement | null {
  const { task, title, pause } = briefing;
  const steps = offeredSteps(task.status);
  if (steps.length === 0) return null;
  if (steps.includes('complete')) return <RunningButtons briefing={briefing} actions={actions} />;

  const word = steps.includes('start') ? 'Start' : 'Resume';
  return (
    <VStack gap={8}>
      {pause && (
        <Callout
          tone="ochre"
          icon={delayIcon(pause.category)}
          title={label(pause.category)}
          message={dotted(`Paused for ${formatDuration(minutesBetween(pause.startAt, now))}`, pause.note)}
        />
      )}
      <Button
        size="glove"
        icon="play"
        kind={leads ? 'solid' : 'outline'}
        label={word}
        name={`${word} ${title}`}
        onPress={() => actions.begin(briefing)}
      />
    </VStack>
  );
}
