import { useState, type ReactElement } from 'react';
import type { Task } from '../../../../domain/records';
import { taskTitle } from '../../../../domain/taskWords';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Divider } from '../../../components/Divider';
import { useRecords } from '../../../hooks/useRecords';
import { useSend } from '../../../hooks/useSend';

/** Removes a task where the rules allow it, and otherwise cancels it. */
export function DropTask({ task, onDone }: { task: Task; onDone: () => void }): ReactElement {
  const { send, check } = useSend();
  const [asked, setAsked] = useState<{ refusal?: string }>();
  const title = useRecords((records) => taskTitle(records, task));
  const removal = { entity: 'task', op: 'delete', recordId: task.id, payload: {} } as const;
  const [removable] = useState(() => check([removal])[0]?.status === 'applied');
  const verb = removable ? 'Remove' : 'Cancel';

  async function drop(): Promise<void> {
    const result = await send(
      removable ? removal : { ...removal, op: 'update', payload: { action: 'cancel' } },
    );
    return result.ok ? onDone() : setAsked({ refusal: result.reason });
  }

  return (
    <>
      <Divider />
      <Button
        kind="outline"
        tone="brick"
        icon={removable ? 'trash' : 'close-circle'}
        label={`${verb} task`}
        onPress={() => setAsked({})}
      />
      {asked && (
        <ConfirmDialog
          title={`${verb} ${title}?`}
          message={
            removable
              ? 'No operator has seen it.'
              : 'Its operator is told. Work reported so far still counts.'
          }
          tone="brick"
          confirmLabel={`${verb} task`}
          cancelLabel="Keep it"
          onConfirm={drop}
          onCancel={() => setAsked(undefined)}
        >
          {!!asked.refusal && <Callout tone="brick" message={asked.refusal} />}
        </ConfirmDialog>
      )}
    </>
  );
}
