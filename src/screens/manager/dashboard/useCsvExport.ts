import { useEffect, useRef, useState } from 'react';
import { csvHeader, csvRows } from '../../../../domain/export/csv';
import { exportFileName, type ExportKind } from '../../../../domain/export/kinds';
import type { DateRange } from '../../../../domain/figures/dateRange';
import { inShiftOrder } from '../../../../domain/shifts';
import { useClock } from '../../../hooks/useClock';
import { useExportRange } from '../../../hooks/useHistory';
import { useMine } from '../../../hooks/useMine';
import { useShareFile } from '../../../hooks/useShareFile';

type Progress =
  | { step: 'reading'; kind: ExportKind; shifts: number }
  | { step: 'sharing' }
  | { step: 'saved'; name: string }
  | { step: 'failed'; reason: string };

interface CsvExport {
  progress: Progress | undefined;
  start: (kind: ExportKind) => Promise<void>;
}

/** Builds a file a page of shifts at a time. Unmounting stops it. */
export function useCsvExport(range: DateRange): CsvExport {
  const mine = useMine();
  const clock = useClock();
  const readRange = useExportRange();
  const shareFile = useShareFile();
  const [progress, setProgress] = useState<Progress>();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(kind: ExportKind): Promise<void> {
    running.current = new AbortController();
    const { signal } = running.current;
    const name = exportFileName(kind, range);
    const now = clock();
    const parts: string[] = [];
    setProgress({ step: 'reading', kind, shifts: 0 });
    try {
      await readRange(range, (records, shifts) => {
        if (signal.aborted) throw new Error('The export was stopped');
        parts.push(...inShiftOrder(shifts).map((shift) => csvRows(kind, records, mine, shift, now)));
        setProgress({ step: 'reading', kind, shifts: parts.length });
      });
      setProgress({ step: 'sharing' });
      await shareFile({ name, mimeType: 'text/csv', text: csvHeader(kind) + parts.join('') });
      setProgress({ step: 'saved', name });
    } catch (error) {
      setProgress({ step: 'failed', reason: error instanceof Error ? error.message : String(error) });
    }
  }

  return { progress, start };
}
