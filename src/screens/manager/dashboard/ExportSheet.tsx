import type { ReactElement } from 'react';
import { EXPORT_KINDS, type ExportKind } from '../../../../domain/export/kinds';
import type { DateRange } from '../../../../domain/figures/dateRange';
import { counted } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { formatRange } from './ranges';
import { useCsvExport } from './useCsvExport';

const FILES: Record<ExportKind, { icon: IconName; title: string; description: string }> = {
  tasks: { icon: 'list', title: 'Tasks', description: 'Target, actual, times and notes' },
  delays: { icon: 'pause', title: 'Delays', description: 'Reason, place, unit and minutes' },
  attendance: { icon: 'people', title: 'Attendance', description: 'Clock-in, clock-out and hours' },
};

export function ExportSheet({
  range,
  onClose,
}: {
  range: DateRange;
  onClose: () => void;
}): ReactElement | null {
  const { progress, start } = useCsvExport(range);
  // On iOS this sheet would cover the system's.
  if (progress?.step === 'sharing') return null;
  const reading = progress?.step === 'reading' ? progress : undefined;
  const news = progress && (
    <>
      {reading && <Callout message={`Reading: ${counted(reading.shifts, 'shift')} so far`} />}
      {progress.step === 'saved' && <Callout tone="moss" title="Exported" message={progress.name} />}
      {progress.step === 'failed' && <Callout tone="brick" title="Not exported" message={progress.reason} />}
    </>
  );
  return (
    <Sheet title="Export as CSV" subtitle={formatRange(range)} footer={news} onClose={onClose}>
      <RowGroup>
        {EXPORT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            {...FILES[kind]}
            trailing={
              <Button
                kind="outline"
                label="Export"
                name={`Export ${kind}`}
                busy={reading?.kind === kind}
                disabled={reading && reading.kind !== kind}
                onPress={() => start(kind)}
              />
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
