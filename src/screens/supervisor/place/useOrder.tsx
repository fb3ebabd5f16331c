import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { taskUpdate } from '../../../../domain/payloads';
import type { Task } from '../../../../domain/records';
import { Callout } from '../../../components/Callout';
import { useToast } from '../../../components/Toast';
import { useSend } from '../../../hooks/useSend';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import type { Change } from '../../../services/sync/changes';

interface OrderSender {
  /** Closes the sheet once the changes are stored. Otherwise resolves to why they were not. */
  give: (changes: Change[], done: string) => Promise<string | undefined>;
  /** Says the same inside the sheet. */
  refusal: ReactElement | undefined;
}

export function onTask(task: Pick<Task, 'id'>, payload: v.InferInput<typeof taskUpdate>): Change {
  return { entity: 'task', op: 'update', recordId: task.id, payload };
}

export function useOrder(onClose: () => void): OrderSender {
  const { sendAll } = useSend();
  const toast = useToast();
  const { state } = useSyncStatus();
  const [reason, setReason] = useState<string>();

  async function give(changes: Change[], done: string): Promise<string | undefined> {
    const result = await sendAll(changes);
    if (!result.ok) {
      setReason(result.reason);
      return result.reason;
    }
    if (state === 'noSignal') toast(`Queued until there is signal: ${done}`, 'ochre');
    else toast(done);
    onClose();
    return undefined;
  }

  return { give, refusal: reason ? <Callout tone="brick" title="Not saved" message={reason} /> : undefined };
}
