import { useState, type ReactElement } from 'react';
import { NotSaved } from '../../components/feedback/NotSaved';
import { useToast } from '../../components/feedback/Toast';
import { useSend } from '../../hooks/useSend';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { Change } from '../../services/sync/changes';

interface OrderSender {
  /** Closes the sheet once the changes are stored. Otherwise resolves to why they were not. */
  give: (changes: Change[], done: string) => Promise<string | undefined>;
  /** Says the same inside the sheet. */
  refusal: ReactElement | undefined;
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

  return { give, refusal: reason ? <NotSaved reason={reason} /> : undefined };
}
