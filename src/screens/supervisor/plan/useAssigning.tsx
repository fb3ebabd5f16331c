import { useState, type ReactElement } from 'react';
import type { Records } from '../../../../domain/RecordStore';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { useSend } from '../../../hooks/useSend';
import type { Change } from '../../../services/sync/changes';

type Changes = (confirmed: boolean, records: Records) => Change[];

interface Assigning {
  assign: (changes: Changes, onSent: () => void) => Promise<void>;
  refusal?: string;
  /** To render inside the sheet. */
  question?: ReactElement;
}

/** Sends changes to a plan, asking first when they put a unit that is out of service in a published shift. */
export function useAssigning(): Assigning {
  const { sendAll } = useSend();
  const [held, setHeld] = useState<Pick<Assigning, 'refusal' | 'question'>>();

  async function assign(changes: Changes, onSent: () => void, confirmed = false): Promise<void> {
    setHeld(undefined);
    const result = await sendAll((records) => changes(confirmed, records));
    if (result.ok) return onSent();
    if (result.code !== 'needs_confirmation') return setHeld({ refusal: result.reason });
    setHeld({
      question: (
        <ConfirmDialog
          title="That unit is out of service"
          message={`${result.reason}.`}
          tone="ochre"
          confirmLabel="Assign anyway"
          cancelLabel="Go back"
          onConfirm={() => assign(changes, onSent, true)}
          onCancel={() => setHeld(undefined)}
        />
      ),
    });
  }

  return { assign, ...held };
}
