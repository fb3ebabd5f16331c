import type { ReactElement } from 'react';
import { mineMoment } from '../../../../domain/mineTime';
import type { Instant } from '../../../../domain/time';
import { inEventOrder } from '../../../../domain/unitTimeline';
import { label } from '../../../../domain/words';
import { Callout } from '../../../components/feedback/Callout';
import { readWhen } from '../../../components/form/when';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';
import { hasEnd, type StatusValues } from './statusForm';

interface CutShortProps {
  unitId: string;
  values: StatusValues;
  now: Instant;
}

/** Warns that a status given for an earlier time lasts only until the next one on record. */
export function CutShort({ unitId, values, now }: CutShortProps): ReactElement | null {
  const mine = useMine();
  const events = useRecords((records) =>
    inEventOrder(records.where('equipmentEvent', 'equipmentId', unitId)),
  );
  const from = values.from.kind !== 'now' && readWhen(values.from, mine, now);
  const to = hasEnd(values) && readWhen(values.to, mine, now);
  const next =
    from && events.find(({ at, status }) => at > from && (!to || at < to) && status !== values.status);
  if (!next) return null;
  return (
    <Callout
      tone="ochre"
      message={`The unit was set to ${label(next.status)} at ${mineMoment(mine, next.at, now)}. That stands, so this status ends there.`}
    />
  );
}
