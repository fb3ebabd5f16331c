import type { ReactElement } from 'react';
import { label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { useRecords } from '../../../hooks/useRecords';
import { useOrder } from '../useOrder';
import { useWhen } from './useWhen';

export function EndDelaySheet({ delayId, onClose }: { delayId: string; onClose: () => void }): ReactElement {
  const { give, refusal } = useOrder(onClose);
  const delay = useRecords((records) => records.get('delay', delayId));
  const when = useWhen('Ended', delay ? { at: delay.startAt, what: 'it began' } : null);

  function end(): unknown {
    const time = when.read();
    return (
      time &&
      give(
        [{ entity: 'delay', op: 'update', recordId: delayId, payload: { action: 'end', ...time } }],
        'Delay ended',
      )
    );
  }

  return (
    <Sheet
      title="End this delay?"
      subtitle={delay && label(delay.category)}
      dirty={when.typed}
      onClose={onClose}
      footer={
        <>
          {refusal}
          <Button label="End delay" onPress={end} />
        </>
      }
    >
      {!!delay?.note && <AppText>“{delay.note}”</AppText>}
      {when.field}
    </Sheet>
  );
}
