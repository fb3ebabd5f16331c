import type { ReactElement } from 'react';
import { Callout } from '../../../components/feedback/Callout';
import { useToast } from '../../../components/feedback/Toast';
import { useOutcomes } from '../../../hooks/useOutcomes';
import { useSend } from '../../../hooks/useSend';
import { archiving, type Removal } from './removals';
import type { StepId } from './steps';

/** The server can refuse what this device allowed: it also knows the tasks of older shifts. */
export function RefusedChange({ entity }: { entity: StepId }): ReactElement | null {
  const { outcomes, dismiss } = useOutcomes();
  const { send } = useSend();
  const toast = useToast();
  const refused = outcomes.find((outcome) => outcome.entity === entity);
  if (!refused) return null;

  const archive = async ({ change }: Removal): Promise<void> => {
    const result = await send(change);
    return result.ok ? dismiss(refused) : toast(`Not saved: ${result.reason}`, 'brick');
  };
  const action =
    refused.code === 'has_tasks' && (entity === 'place' || entity === 'equipment')
      ? { label: 'Archive', onPress: () => archive(archiving(entity, refused.recordId)) }
      : undefined;
  return (
    <Callout
      tone="brick"
      title="A change was refused"
      message={refused.reason}
      action={action}
      onDismiss={() => dismiss(refused)}
    />
  );
}
