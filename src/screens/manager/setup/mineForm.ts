import * as v from 'valibot';
import { shiftHoursField, shiftStartsField } from '../../../../domain/fields';
import { mineFields } from '../../../../domain/payloads';
import { shiftsOverlap } from '../../../../domain/shifts';
import { typedNumber } from '../../../../domain/typedNumber';
import { parseTimeOfDay } from '../../../components/form/when';

/** "6, 18", "0600 1800" and "6 am and 6 pm" are all 06:00 and 18:00. What cannot be read is left for the schema. */
function timesIn(typed: string): string[] {
  return typed
    .replace(/ (?=[ap]\.?m\b)/gi, '')
    .split(/(?:[\s,;/]|\band\b)+/)
    .filter(Boolean)
    .map((time) => parseTimeOfDay(time) ?? time);
}

export const mineForm = v.pipe(
  v.object({
    ...mineFields.entries,
    shiftStarts: v.pipe(
      v.string(),
      // One field holds all the times, so their faults must land on it and not on its items.
      v.rawTransform(({ dataset, addIssue, NEVER }) => {
        const times = v.safeParse(shiftStartsField, timesIn(dataset.value));
        if (times.success) return times.output;
        addIssue({ message: times.issues[0].message });
        return NEVER;
      }),
    ),
    shiftHours: typedNumber('Shift length', shiftHoursField),
  }),
  v.forward(
    v.check(
      (pattern) => !shiftsOverlap(pattern),
      'Shifts this long would overlap. Shorten them or remove a start',
    ),
    ['shiftHours'],
  ),
);
