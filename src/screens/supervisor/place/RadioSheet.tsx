import { useState, type ReactElement } from 'react';
import { runningTask } from '../../../../domain/operator/agenda';
import { offeredSteps } from '../../../../domain/operator/offeredSteps';
import { othersTotal, ownTotal } from '../../../../domain/operator/tally';
import type { Step } from '../../../../domain/payloads';
import type { Task } from '../../../../domain/records';
import { personName, taskTitle } from '../../../../domain/taskWords';
import type { Instant } from '../../../../domain/time';
import type { StepAction } from '../../../../domain/vocabulary';
import { formatQuantity } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import type { IconName } from '../../../components/Icon';
import { VStack } from '../../../components/layout/VStack';
import { PauseReasons } from '../../../components/mine/PauseReasons';
import { QuantitySheet } from '../../../components/mine/QuantitySheet';
import { statusLook } from '../../../components/mine/statusLooks';
import { Sheet } from '../../../components/sheets/Sheet';
import { useRecords } from '../../../hooks/useRecords';
import type { Tone } from '../../../theme/theme';
import { onTask } from '../../shared/onTask';
import { useOrder } from '../useOrder';
import type { OrderSheetProps } from './OrderSheetProps';
import { Overtaken } from './Overtaken';
import { useWhen } from './useWhen';

const STEPS: Record<StepAction, { label: string; icon: IconName; tone: Tone }> = {
  start: { label: 'Start', ...statusLook('in_progress') },
  resume: { label: 'Resume', ...statusLook('in_progress') },
  progress: { label: 'Progress', icon: 'trending-up', tone: 'teal' },
  pause: { label: 'Pause', ...statusLook('paused') },
  complete: { label: 'Complete', ...statusLook('done') },
};

/** A step from before the one that it follows would be logged and change nothing. A total can be of any time. */
function stepBefore(task: Task, step: StepAction | undefined): { at: Instant; what: string } | null {
  if (step === 'progress') return null;
  if (task.runningSince) return { at: task.runningSince, what: 'work started' };
  return task.status === 'paused' && task.stoppedAt ? { at: task.stoppedAt, what: 'work stopped' } : null;
}

/** Records a step for an operator who called it in. */
export function RadioSheet({ task, title, onClose }: OrderSheetProps): ReactElement | null {
  // The call came from whoever had the task when the sheet opened.
  const [operatorId] = useState(task.operatorId);
  const [step, setStep] = useState<'pause' | 'progress' | 'complete'>();
  const { give, refusal } = useOrder(onClose);
  const when = useWhen('When', stepBefore(task, step));
  const { name, code, elsewhere } = useRecords((records) => {
    const running = runningTask(records, operatorId ?? '');
    return {
      name: personName(records, operatorId),
      code: records.get('equipment', task.equipmentId)?.code,
      elsewhere: running && running.id !== task.id && taskTitle(records, running),
    };
  });
  if (!operatorId) return null;

  async function record(called: Step): Promise<string | undefined> {
    const time = when.read();
    if (!time) return 'Check the time.';
    return give(
      [onTask(task, { ...called, ...time, operatorId })],
      `${STEPS[called.action].label} recorded for ${name}`,
    );
  }

  const heading = {
    title: step ? `Radio entry: ${step}` : 'Radio entry',
    subtitle: `${name} · ${title}`,
    onClose,
  };
  if (step === 'progress' || step === 'complete') {
    const soFar = ownTotal(task, operatorId);
    return (
      <QuantitySheet
        {...heading}
        measure={task.unit}
        targetQty={task.targetQty}
        qty={step === 'complete' && soFar > 0 ? soFar : null}
        othersQty={othersTotal(task, operatorId)}
        hint={`Give ${name}’s own total, which stands at ${formatQuantity(soFar, task.unit)}.`}
        saveLabel={`Record ${step}`}
        onSave={(total) => record({ action: step, ...total })}
      >
        <Overtaken task={task} />
        {when.field}
      </QuantitySheet>
    );
  }

  return (
    <Sheet {...heading} dirty={when.typed} footer={refusal}>
      <Overtaken task={task} />
      {when.field}
      {!!elsewhere && <Callout message={`${name} is working on ${elsewhere}. Starting here pauses that.`} />}
      {step === 'pause' ? (
        <PauseReasons unitCode={code} onChoose={(reason) => record({ action: 'pause', ...reason })} />
      ) : (
        <VStack gap={8}>
          {offeredSteps(task.status).map((action) => (
            <Button
              key={action}
              size="glove"
              kind="outline"
              {...STEPS[action]}
              onPress={() =>
                action === 'start' || action === 'resume' ? record({ action }) : setStep(action)
              }
            />
          ))}
        </VStack>
      )}
    </Sheet>
  );
}
