import { expect, test } from 'vitest';
import { NOW, parseTimeOfDay, readWhen } from './when';

const berlin = {
  utcOffsets: [
    { from: '2026-10-25T01:00:00.000Z', minutes: 60 },
    { from: '2027-03-28T01:00:00.000Z', minutes: 120 },
  ],
};
const typed = (time, date = null) => ({ kind: 'typed', time, date });

test.each([
  ['0630', '06:30'],
  ['630', '06:30'],
  ['6:30', '06:30'],
  [' 06.30 ', '06:30'],
  ['6,30', '06:30'],
  ['18h05', '18:05'],
  ['18', '18:00'],
  ['130', '01:30'],
  ['0000', '00:00'],
  ['6:30 PM', '18:30'],
  ['12am', '00:00'],
  ['12:15 p.m.', '12:15'],
])('“%s” is read as %s', (text, time) => {
  expect(parseTimeOfDay(text)).toBe(time);
});

test.each(['', '24:00', '6:60', '6.5', '13pm', '-630', '063000', 'soon'])('“%s” is not a time', (text) => {
  expect(parseTimeOfDay(text)).toBeNull();
  expect(readWhen(typed(text), berlin, '2027-01-07T12:00:00.000Z')).toBeNull();
});

test('now and minutes ago count from the moment of saving', () => {
  const now = '2027-01-07T12:00:30.000Z';
  expect(readWhen(NOW, berlin, now)).toBe(now);
  expect(readWhen({ kind: 'ago', minutes: 10 }, berlin, now)).toBe('2027-01-07T11:50:30.000Z');
});

test('ten minutes after the mine’s midnight, 23:50 was yesterday and 00:05 today', () => {
  const now = '2027-01-07T23:10:00.000Z';
  expect(readWhen(typed('2350'), berlin, now)).toBe('2027-01-07T22:50:00.000Z');
  expect(readWhen(typed('0005'), berlin, now)).toBe('2027-01-07T23:05:00.000Z');
});

test('a time from before the clocks changed keeps the offset that it had', () => {
  expect(readWhen(typed('0150'), berlin, '2027-03-28T01:10:00.000Z')).toBe('2027-03-28T00:50:00.000Z');
});

test('a chosen date is kept as it is', () => {
  expect(readWhen(typed('8', '2027-01-04'), berlin, '2027-01-07T12:00:00.000Z')).toBe(
    '2027-01-04T07:00:00.000Z',
  );
});
