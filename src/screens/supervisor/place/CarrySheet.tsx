import { use, useState, type ReactElement } from 'react';
import { laterShifts } from '../../../../domain/board/moves';
import { carryOverRequest, remainingQty } from '../../../../domain/carryOver';
import { outageOf } from '../../../../domain/rules/assignment';
import { isFinished } from '../../../../domain/vocabulary';
import { formatQuantity } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import { Chooser } from '../../../components/form/Chooser';
import { shiftChoice } from '../../../components/mine/ShiftPicker';
import { Sheet } from '../../../components/sheets/Sheet';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';
import { NowContext } from '../board/BoardContext';
import { useOrder } from '../useOrder';
import type { OrderSheetProps } from './OrderSheetProps';
import { Overtaken } from './Overtaken';

const SHIFTS_OFFERED = 6;

export function CarrySheet({ task, title, from, onClose }: OrderSheetProps): ReactElement {
  const mine = useMine();
  const now = use(NowContext);
  const { give, refusal } = useOrder(onClose);
  const [chosenId, setChosenId] = useState<string>();
  const { shifts, into, request, outage, running } = useRecords((records) => {
    const shifts = laterShifts(records, task, now).slice(0, SHIFTS_OFFERED);
    const into = shifts.find(({ id }) => id === chosenId) ?? shifts[0];
    const request = into && carryOverRequest(records, task, into);
    const running = (records.get('shift', task.shiftId)?.endAt ?? now) > now;
    return { shifts, into, request, running, outage: outageOf(records, request?.payload.equipmentId) };
  }, from);
  const left = formatQuantity(remainingQty(task), task.unit);

  function carryOver(): unknown {
    return (
      request &&
      give(
        [{ ...request, payload: { ...request.payload, confirmed: outage !== null } }],
        `${left} carried over`,
      )
    );
  }

  return (
    <Sheet
      title="Carry over"
      subtitle={`${title} · ${left} left`}
      onClose={onClose}
      footer={
        <>
          {refusal}
          <Overtaken task={task} />
          {!!outage && (
            <Callout
              tone="ochre"
              title={outage}
              message="It stays on the task, which you can reassign in the new shift."
            />
          )}
          <Button
            label={`Carry over ${left}`}
            disabled={!request || isFinished(task.status)}
            onPress={carryOver}
          />
        </>
      }
    >
      {running && (
        <Callout tone="ochre" message="Its shift is still running, so less may be left by the end." />
      )}
      <Chooser
        label="Shift"
        choices={shifts.map((shift) => shiftChoice(mine, shift, now))}
        value={into?.id ?? null}
        onChoose={setChosenId}
        emptyText="This device has no later shift yet. It gets them with the next sync."
      />
    </Sheet>
  );
}
