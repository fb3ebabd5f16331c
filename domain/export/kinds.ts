import type { DateRange } from '../figures/dateRange';

export const EXPORT_KINDS = ['tasks', 'delays', 'attendance'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export function exportFileName(kind: ExportKind, { from, to }: DateRange): string {
  return `caplamp-${kind}-${from}-to-${to}.csv`;
}
