import type { ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import { mineMoment } from '../../../../domain/mineTime';
import { personName } from '../../../../domain/taskWords';
import { compareInstants, type Instant } from '../../../../domain/time';
import { label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { delayIcon } from '../../../components/icons';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';

const MOST = 20;

/** What operators reported about a unit, latest first. A fault that it runs on with changes no status. */
export function UnitReports({ unitId, now }: { unitId: string; now: Instant }): ReactElement | null {
  const mine = useMine();
  const reports = useRecords((records) =>
    records
      .where('delay', 'equipmentId', unitId)
      .filter(({ taskId, category }) => !taskId || category === 'breakdown')
      .sort((a, b) => compareInstants(b.startAt, a.startAt))
      .slice(0, MOST)
      .map((delay) => ({ ...delay, author: personName(records, delay.reportedBy) })),
  );
  if (reports.length === 0) return null;
  return (
    <RowGroup title="Recent reports">
      {reports.map(({ id, category, startAt, author, note }) => (
        <ListRow
          key={id}
          icon={delayIcon(category)}
          tone="ochre"
          title={dotted(label(category), mineMoment(mine, startAt, now))}
          description={author}
        >
          {!!note && <AppText>{note}</AppText>}
        </ListRow>
      ))}
    </RowGroup>
  );
}
