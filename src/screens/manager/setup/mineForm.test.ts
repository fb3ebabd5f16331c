import * as v from 'valibot';
import { expect, it } from 'vitest';
import { changedFields } from '../../../../domain/changedFields';
import { mineForm } from './mineForm';
import { timeZoneChoices } from './timeZones';

const mine = { name: 'North', timeZone: 'UTC', shiftStarts: ['06:00', '18:00'], shiftHours: 12 };

it.each(['18:00, 06:00', '6,18', '0600 1800', '6 am and 6 pm', '06.00; 18h'])(
  'takes shifts at %j for the starts that the mine has, so only the new length is sent',
  (shiftStarts) => {
    const fields = v.parse(mineForm, { ...mine, shiftStarts, shiftHours: '10,5' });
    expect(changedFields(mine, fields)).toEqual({ shiftHours: 10.5 });
  },
);

it.each(['UTC', 'Africa/Accra', 'Asia/Calcutta'])(
  'offers the mine’s own zone, %s, first and once',
  (zone) => {
    expect(
      timeZoneChoices(zone)
        .map(({ id }) => id)
        .lastIndexOf(zone),
    ).toBe(0);
  },
);
