import { daysThrough, type DateRange } from '../../../../domain/figures/dateRange';
import { formatDate, mineDate } from '../../../../domain/mineTime';
import type { Mine } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import { shiftAt } from '../../../../domain/shifts';
import { earlier, type Instant } from '../../../../domain/time';

/** The week has no length here: the server ends it with the latest shift that counts. */
export const PRESETS = [
  { value: 'today', label: 'Today', days: 1 },
  { value: 'week', label: '7 days', days: null },
  { value: 'month', label: '30 days', days: 30 },
  { value: 'year', label: '1 year', days: 365 },
] as const;

export type RangeChoice = (typeof PRESETS)[number]['value'] | DateRange;

/** After midnight, "today" is still the date on which the running shift began. */
export function workingDate(records: Records, mine: Mine, now: Instant): string {
  return mineDate(mine, earlier(now, shiftAt(records, now)?.startAt));
}

export function rangeOf(choice: RangeChoice, today: string): DateRange | null {
  if (typeof choice === 'object') return choice;
  const days = PRESETS.find(({ value }) => value === choice)?.days;
  return days ? daysThrough(today, days) : null;
}

/** "7 Jan", or "7 Jan 2027". */
export function shortDate(date: string, withYear: boolean): string {
  return formatDate(date).slice(4) + (withYear ? ` ${date.slice(0, 4)}` : '');
}

export function spansYears({ from, to }: DateRange): boolean {
  return from.slice(0, 4) !== to.slice(0, 4);
}

/** "1 Jan – 7 Jan 2027". */
export function formatRange(range: DateRange): string {
  const last = shortDate(range.to, true);
  return range.from === range.to ? last : `${shortDate(range.from, spansYears(range))} – ${last}`;
}
