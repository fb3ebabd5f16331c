import type { ReactElement } from 'react';
import { personName, unitCode } from '../../../../domain/taskWords';
import { Callout } from '../../../components/feedback/Callout';
import { CanItRun } from '../../../components/mine/CanItRun';
import { Sheet } from '../../../components/sheets/Sheet';
import { useRecords } from '../../../hooks/useRecords';
import { useOrder } from '../useOrder';

/** Settles a unit that one operator reported down and another then started. */
export function CheckUnitSheet({
  eventId,
  onClose,
}: {
  eventId: string;
  onClose: () => void;
}): ReactElement | null {
  const { give, refusal } = useOrder(onClose);
  const found = useRecords((records) => {
    const event = records.get('equipmentEvent', eventId);
    return (
      event && {
        event,
        code: unitCode(records, event.equipmentId),
        reporter: personName(records, event.reportedBy),
        starter: personName(records, event.restartedBy),
      }
    );
  });
  if (!found) return null;

  const { event, code, reporter, starter } = found;
  function settle({ unitDown }: { unitDown: boolean }): unknown {
    const verdict = unitDown
      ? ({ status: 'down', reason: event.reason } as const)
      : ({ status: 'available', reason: 'Checked after a fault report' } as const);
    return give(
      [{ entity: 'equipmentEvent', op: 'create', payload: { equipmentId: event.equipmentId, ...verdict } }],
      `${code} ${unitDown ? 'is down' : 'stays in service'}`,
    );
  }

  return (
    <Sheet title={`Check ${code}`} footer={refusal} onClose={onClose}>
      <Callout
        tone="ochre"
        title={`${reporter} reported it down, and ${starter} then started it`}
        message={event.reason ?? undefined}
      />
      <CanItRun unitCode={code} onAnswer={settle} />
    </Sheet>
  );
}
