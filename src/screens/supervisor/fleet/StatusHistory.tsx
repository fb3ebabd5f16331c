import type { ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import { mineMoment } from '../../../../domain/mineTime';
import { personName } from '../../../../domain/taskWords';
import type { Instant } from '../../../../domain/time';
import { inEventOrder } from '../../../../domain/unitTimeline';
import { label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { statusLook } from '../../../components/mine/statusLooks';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';

const MOST = 20;

/** The statuses that people gave a unit, latest first. */
export function StatusHistory({ unitId, now }: { unitId: string; now: Instant }): ReactElement | null {
  const mine = useMine();
  const events = useRecords((records) =>
    inEventOrder(records.where('equipmentEvent', 'equipmentId', unitId))
      .slice(-MOST)
      .reverse()
      .map((event) => ({
        ...event,
        author: personName(records, event.reportedBy ?? event.recordedBy),
        ending: event.restartedBy ? `Started by ${personName(records, event.restartedBy)}` : 'Ended',
      })),
  );
  if (events.length === 0) return null;
  return (
    <RowGroup title="Recent changes">
      {events.map(({ id, status, reason, at, lapsedAt, author, ending }) => (
        <ListRow
          key={id}
          {...statusLook(status)}
          title={dotted(label(status), mineMoment(mine, at, now))}
          description={dotted(author, lapsedAt && `${ending} ${mineMoment(mine, lapsedAt, now)}`)}
        >
          {!!reason && <AppText>{reason}</AppText>}
        </ListRow>
      ))}
    </RowGroup>
  );
}
