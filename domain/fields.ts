import * as v from 'valibot';
import { LIMITS } from './limits';
import { nameKey } from './lookups';
import type { Instant } from './time';
import { formatNumber } from './words';

// PostgreSQL cannot store these, and a stray one must not cost someone their report.
const UNSTORABLE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;

function text(what: string, most: number): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(`${what} must be text`),
    v.transform((typed) => typed.replace(UNSTORABLE, (found) => (found.length === 2 ? found : '')).trim()),
    v.maxLength(most, `${what} can be at most ${formatNumber(most)} characters`),
  );
}

function line(what: string): v.GenericSchema<string, string> {
  return v.pipe(
    text(what, LIMITS.nameLength),
    v.transform((typed) => typed.replace(/\s+/g, ' ')),
  );
}

export function nameField(what: string): v.GenericSchema<string, string> {
  return v.pipe(line(what), v.nonEmpty(`${what} is required`));
}

export function quantityField(what: string): v.GenericSchema<number, number> {
  return v.pipe(
    v.number(`${what} must be a number`),
    v.minValue(0, `${what} must be at least 0`),
    v.maxValue(LIMITS.quantity, `${what} can be at most ${formatNumber(LIMITS.quantity)}`),
  );
}

export const levelField = line('Level');
export const noteField = text('A note', LIMITS.noteLength);
export const idField = v.pipe(
  v.string('An id must be a UUID'),
  v.uuid('An id must be a UUID'),
  v.toLowerCase(),
);

export const emailField = v.pipe(
  v.string('Enter an email address'),
  v.trim(),
  // First, because normalising a long run of accents takes quadratic time.
  v.maxLength(254, 'An email address can be at most 254 characters'),
  v.transform(nameKey),
  v.rfcEmail('Enter an email address like name@mine.example'),
  v.regex(/@[^@]+\./, 'Enter an email address like name@mine.example'),
);

const TIME_RULE = 'A time must be ISO 8601, like 2027-01-07T06:00:00Z';
/** As devices write it, on a day that every month has. Writing it anew is a third of the cost of checking an item. */
const ALREADY_AN_INSTANT = /^.{8}([01].|2[0-8])T.{8}\.\d{3}Z$/;
export const instantField = v.pipe(
  v.string(TIME_RULE),
  v.isoTimestamp(TIME_RULE),
  v.transform((typed): Instant =>
    ALREADY_AN_INSTANT.test(typed) ? typed : (new Date(typed).toJSON() ?? ''),
  ),
  // Four-digit years keep instants comparable as text.
  v.check((at) => at > '1900' && at < '9000', TIME_RULE),
);

const PRIORITY_RULE = 'Priority must be between 1 and 5';
export const priorityField = v.pipe(
  v.number(PRIORITY_RULE),
  v.integer(PRIORITY_RULE),
  v.minValue(1, PRIORITY_RULE),
  v.maxValue(5, PRIORITY_RULE),
);

export const capacityField = v.pipe(quantityField('Capacity'), v.gtValue(0, 'Capacity must be more than 0'));

const START_RULE = 'A shift start must be a time like 06:00';
export const shiftStartsField = v.pipe(
  v.array(v.pipe(v.string(START_RULE), v.isoTime(START_RULE)), 'List the times at which shifts start'),
  v.minLength(1, 'A mine needs at least one shift'),
  v.maxLength(24, 'A day can have at most 24 shifts'),
  v.sortItems(),
);

const LENGTH_RULE = 'A shift must last from 1 to 24 hours';
export const shiftHoursField = v.pipe(
  v.number(LENGTH_RULE),
  v.minValue(1, LENGTH_RULE),
  v.maxValue(24, LENGTH_RULE),
);

function isTimeZone(timeZone: string): boolean {
  try {
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export const timeZoneField = v.pipe(
  nameField('Time zone'),
  v.check(isTimeZone, 'Choose a time zone like Africa/Accra'),
);
