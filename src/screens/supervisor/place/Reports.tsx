import { memo, type ReactElement } from 'react';
import { placeReports, type PlaceReport } from '../../../../domain/board/reports';
import { dotted } from '../../../../domain/descriptions';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/layout/ListRow';
import { PagedRows } from '../../../components/layout/PagedRows';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { statusLook } from '../../../components/mine/statusLooks';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';
import type { Tone } from '../../../theme/theme';
import { useBoard } from '../board/BoardContext';
import { timeInShift } from './timeInShift';

const LOOKS: Record<PlaceReport['kind'], { icon: IconName; tone: Tone }> = {
  start: statusLook('in_progress'),
  resume: statusLook('in_progress'),
  pause: statusLook('paused'),
  complete: statusLook('done'),
  cancel: statusLook('cancelled'),
  progress: { icon: 'trending-up', tone: 'teal' },
  assign: { icon: 'swap-horizontal', tone: 'brand' },
  correct: { icon: 'create', tone: 'brand' },
  delay: { icon: 'megaphone', tone: 'ochre' },
  fault: { icon: 'build', tone: 'brick' },
};

export const Reports = memo(function Reports({ placeId }: { placeId: string }): ReactElement {
  const { scope, shift, from, queued } = useBoard();
  const mine = useMine();
  const reports = useRecords((records) => placeReports(records, scope, placeId, queued), from);
  if (reports.length === 0) {
    return (
      <>
        <SectionHeading title="Reports" />
        <AppText soft>Progress, delays, faults and changes show here as they arrive.</AppText>
      </>
    );
  }
  return (
    <PagedRows title="Reports" items={reports}>
      {(report) => <ReportRow key={report.id} report={report} time={timeInShift(mine, shift, report.at)} />}
    </PagedRows>
  );
});

const ReportRow = memo(function ReportRow({
  report,
  time,
}: {
  report: PlaceReport;
  time: string;
}): ReactElement {
  return (
    <ListRow leading={<IconTile {...(LOOKS[report.kind] ?? LOOKS.assign)} size={32} />} title={report.text}>
      {!!report.note && <AppText>“{report.note}”</AppText>}
      <AppText variant="small" soft>
        {dotted(time, ...report.remarks)}
      </AppText>
      {report.uncounted && <Badge label="Kept as a note" tone="ochre" icon="document-text" />}
    </ListRow>
  );
});
