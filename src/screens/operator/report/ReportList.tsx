import type { ReactElement } from 'react';
import type { DelayEvent } from '../../../../domain/records';
import type { Instant } from '../../../../domain/time';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { ReportCard } from './ReportCard';

interface ReportListProps {
  title: string;
  reports: DelayEvent[];
  now: Instant;
}

export function ReportList({ title, reports, now }: ReportListProps): ReactElement | null {
  if (reports.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} count={reports.length} />
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} now={now} />
      ))}
    </>
  );
}
