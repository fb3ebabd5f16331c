import type { ReactElement } from 'react';
import { totalWithNotes } from '../../../../domain/board/notes';
import { correctionReason } from '../../../../domain/payloads';
import { logOf } from '../../../../domain/taskLog';
import { formatQuantity } from '../../../../domain/words';
import { QuantitySheet } from '../../../components/mine/QuantitySheet';
import { useRecords } from '../../../hooks/useRecords';
import { onTask } from '../../shared/onTask';
import { useOrder } from '../useOrder';
import type { OrderSheetProps } from './OrderSheetProps';

/** Sets a task's total outright. It opens with any report that was kept as a note counted in. */
export function CorrectSheet({ task, title, from, onClose }: OrderSheetProps): ReactElement {
  const { give } = useOrder(onClose);
  const noted = useRecords((records) => totalWithNotes(task, logOf(records, task.id)), from);
  const said = (qty: number): string => formatQuantity(qty, task.unit);
  return (
    <QuantitySheet
      title="Correct quantity"
      subtitle={title}
      measure={task.unit}
      targetQty={task.targetQty}
      qty={noted ?? task.actualQty}
      hint={`Counted so far: ${said(task.actualQty ?? 0)}.${noted === null ? '' : ` With the note: ${said(noted)}.`}`}
      noteLabel="Reason"
      note={noted === null ? '' : 'The operator’s report arrived late'}
      noteSchema={correctionReason}
      saveLabel="Save correction"
      onSave={(total) =>
        give([onTask(task, { action: 'correct', ...total })], `${title} corrected to ${said(total.qty)}`)
      }
      onClose={onClose}
    />
  );
}
