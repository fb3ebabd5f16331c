import { expect, test } from 'vitest';
import { cachedFor, chunksFor, DEVICE_KEYS, keptFor, leastNeededFirst, SET_UP } from './storageKeys';

test('other users’ records give way first, the running shift and the set-up last, and an Outbox never', () => {
  const shift = (start: string) => `${chunksFor('a')}2027-01-${start}:00:00.000Z/0`;
  const order = [
    `${chunksFor('b')}${SET_UP}/0`,
    `${cachedFor('a')}queries`,
    ...['06T06', '06T18', '09T06', '07T18', '07T06'].map(shift),
    `${chunksFor('a')}${SET_UP}/0`,
  ];
  const keys = [
    ...order,
    `${keptFor('a')}outbox/1`,
    `${keptFor('b')}outbox/1`,
    ...Object.values(DEVICE_KEYS),
  ];

  expect(leastNeededFirst(keys.sort(), 'a', '2027-01-07T08:00:00.000Z')).toEqual(order.map((key) => [key]));
});
