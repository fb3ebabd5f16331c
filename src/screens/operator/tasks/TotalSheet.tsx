import type { ReactElement } from 'react';
import type { Task } from '../../../../domain/records';
import { formatQuantity } from '../../../../domain/words';
import { Callout } from '../../../components/feedback/Callout';
import { QuantitySheet } from '../../../components/mine/QuantitySheet';
import { useSave } from '../useSave';
import { ArrivedNews } from './ArrivedNews';
import { stepOn } from './changes';

interface TotalSheetProps {
  kind: keyof typeof KINDS;
  task: Pick<Task, 'id' | 'equipmentId' | 'unit' | 'targetQty'>;
  title: string;
  ownQty: number;
  othersQty?: number;
  radioQty?: number;
  counted?: string[];
  onClose: () => void;
}

const KINDS = {
  progress: { heading: 'My total so far', saveLabel: 'Save total', step: { action: 'progress' } },
  complete: { heading: 'Complete task', saveLabel: 'Complete', step: { action: 'complete' } },
  owed: {
    heading: 'Report my total',
    saveLabel: 'Send total',
    step: { action: 'progress', totalOnly: true },
  },
} as const;

/** Asks for the operator's own total: so far, on completing, or on a task that is out of their hands. */
export function TotalSheet({
  kind,
  task,
  title,
  ownQty,
  othersQty,
  radioQty = 0,
  counted = [],
  onClose,
}: TotalSheetProps): ReactElement {
  const save = useSave();
  const { heading, saveLabel, step } = KINDS[kind];
  return (
    <QuantitySheet
      title={heading}
      subtitle={title}
      measure={task.unit}
      targetQty={task.targetQty}
      // With nothing tallied the field is empty, so that two quick taps cannot report a zero.
      qty={ownQty > 0 ? ownQty : null}
      othersQty={othersQty}
      hint={
        kind === 'progress' && radioQty > 0
          ? `You gave ${formatQuantity(radioQty, task.unit)} by radio. A lower total counts once you complete the task.`
          : undefined
      }
      retyping={kind === 'progress'}
      saveLabel={saveLabel}
      onSave={(total) => save([stepOn(task, { ...step, ...total })])}
      onClose={onClose}
    >
      <ArrivedNews taskId={task.id} />
      {counted.length > 0 && <Callout message={counted.join('\n')} />}
    </QuantitySheet>
  );
}
