import * as v from 'valibot';
import { LIMITS } from '../limits';
import { addDays } from '../mineTime';

/** Shift dates, both included. */
export interface DateRange {
  from: string;
  to: string;
}

function isRealDate(date: string): boolean {
  return !Number.isNaN(Date.parse(date)) && date >= '1900' && date < '9000' && addDays(date, 0) === date;
}

function dateField(which: string): v.GenericSchema<string, string> {
  const rule = `The ${which} date must be a date like 2027-01-07`;
  return v.config(v.pipe(v.string(rule), v.isoDate(rule), v.check(isRealDate, rule)), {
    abortPipeEarly: true,
  });
}

function withinLimit({ from, to }: DateRange): boolean {
  return to <= `${Number(from.slice(0, 4)) + LIMITS.dashboardYears}${from.slice(4)}`;
}

export const dateRangeSchema = v.pipe(
  v.object({ from: dateField('first'), to: dateField('last') }, 'Give both dates, from and to'),
  v.forward(
    v.partialCheck(
      [['from'], ['to']],
      ({ from, to }) => from <= to,
      'The last date must not be before the first',
    ),
    ['to'],
  ),
  v.forward(
    v.partialCheck([['from'], ['to']], withinLimit, `A range can be at most ${LIMITS.dashboardYears} years`),
    ['to'],
  ),
);

export function daysThrough(to: string, days: number): DateRange {
  return { from: addDays(to, 1 - days), to };
}

/** Where the Dashboard opens, given the date of the latest shift that counts. */
export function openingRange(latestDate: string): DateRange {
  return daysThrough(latestDate, 7);
}
