import { useState, type ReactElement } from 'react';
import type { Task } from '../../../../domain/records';
import { taskTitle } from '../../../../domain/taskWords';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/layout/Divider';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { useRecords } from '../../../hooks/useRecords';
import { useSend } from '../../../hooks/useSend';
import { onTask } from '../../shared/onTask';
import { useOrder } from '../useOrder';

/** Removes a task where the rules allow it, and otherwise cancels it. */
export function DropTask({ task, onDone }: { task: Task; onDone: () => void }): ReactElement {
  const { check } = useSend();
  const { give, refusal } = useOrder(onDone);
  const [asking, setAsking] = useState(false);
  const title = useRecords((records) => taskTitle(records, task));
  const removal = { entity: 'task', op: 'delete', recordId: task.id, payload: {} } as const;
  const [removable] = useState(() => check([removal])[0]?.status === 'applied');
  const { verb, effect, change, done } = removable
    ? { verb: 'Remove', effect: 'No operator has seen it.', change: removal, done: 'removed' }
    : {
        verb: 'Cancel',
        effect: 'Its operator is told. Work reported so far still counts.',
        change: onTask(task, { action: 'cancel' }),
        done: 'cancelled',
      };

  return (
    <>
      <Divider />
      <Button
        kind="outline"
        tone="brick"
        icon="trash"
        label={`${verb} task`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={`${verb} ${title}?`}
          message={effect}
          tone="brick"
          confirmLabel={`${verb} task`}
          cancelLabel="Keep it"
          onConfirm={() => give([change], `${title} ${done}`)}
          onCancel={() => setAsking(false)}
        >
          {refusal}
        </ConfirmDialog>
      )}
    </>
  );
}
