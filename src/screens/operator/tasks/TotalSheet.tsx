import type { ReactElement } from 'react';
import type { Step } from '../../../../domain/payloads';
import type { Task } from '../../../../domain/records';
import { Callout } from '../../../components/Callout';
import { QuantitySheet, type TypedTotal } from '../../../components/QuantitySheet';
import { useToast } from '../../../components/Toast';
import { formatQuantity } from '../../../../domain/words';
import { useSave } from '../useSave';
import { ArrivedNews } from './ArrivedNews';
import { stepOn } from './changes';

interface TotalSheetProps {
  kind: keyof typeof KINDS;
  task: Pick<Task, 'id' | 'equipmentId' | 'unit' | 'targetQty'>;
  title: string;
  ownQty: number;
  othersQty?: number;
  counted?: string[];
  onClose: () => void;
}

const KINDS = {
  progress: {
    heading: 'My total so far',
    saveLabel: 'Save total',
    saved: null,
    step: { action: 'progress' },
  },
  complete: {
    heading: 'Complete task',
    saveLabel: 'Complete',
    saved: 'Completed',
    step: { action: 'complete' },
  },
  owed: {
    heading: 'Report my total',
    saveLabel: 'Send total',
    saved: 'Total saved',
    step: { action: 'progress', totalOnly: true },
  },
} as const satisfies Record<
  string,
  { heading: string; saveLabel: string; saved: string | null; step: Partial<Step> }
>;

/** Asks for the operator's own total: so far, on completing, or on a task that is out of their hands. */
export function TotalSheet({
  kind,
  task,
  title,
  ownQty,
  othersQty,
  counted = [],
  onClose,
}: TotalSheetProps): ReactElement {
  const save = useSave();
  const toast = useToast();
  const { heading, saveLabel, saved, step } = KINDS[kind];

  async function send(total: TypedTotal): Promise<string | undefined> {
    const refusal = await save([stepOn(task, { ...step, ...total })]);
    // The card leaves the list, so something must say where the work went.
    if (saved && !refusal) toast(`${saved}: ${formatQuantity(total.qty, task.unit)}`);
    return refusal;
  }

  return (
    <QuantitySheet
      title={heading}
      subtitle={title}
      measure={task.unit}
      targetQty={task.targetQty}
      // With nothing tallied the field is empty, so that two quick taps cannot report a zero.
      qty={ownQty > 0 ? ownQty : null}
      othersQty={othersQty}
      retyping={kind === 'progress'}
      saveLabel={saveLabel}
      onSave={send}
      onClose={onClose}
    >
      <ArrivedNews taskId={task.id} />
      {counted.length > 0 && <Callout message={counted.join('\n')} />}
    </QuantitySheet>
  );
}
