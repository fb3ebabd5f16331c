import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { workingShift } from '../../test/support/workingShift';
import { mineTime } from '../mineTime';
import { shiftAt } from '../shifts';

function timesAfterPushing(...stamps) {
  const { mine, ama, task } = workingShift();
  mine.clock('12:00');
  mine.push(
    ama,
    stamps.map((stamp, qty) => mine.item('task', 'update', task, { action: 'progress', qty }, stamp)),
  );
  return mine.records.all('taskEntry').map(({ at }) => mineTime(mine.mine, at));
}

it('moves times in the future back together, so that durations survive', () => {
  expect(timesAfterPushing('14:00', '14:40', '15:00')).toEqual(['11:00', '11:40', '12:00']);
});

it('moves no time before the item ahead of it', () => {
  expect(timesAfterPushing('11:30', '14:00', '15:00', '11:45')).toEqual(['11:30', '11:30', '12:00', '12:00']);
});

it('gives a stamp from 1970 the time of its neighbour', () => {
  expect(timesAfterPushing('1970-01-01T00:01:00Z', '09:00', '1970-01-01T00:05:00Z')).toEqual([
    '09:00',
    '09:00',
    '09:00',
  ]);
});

it('answers an item sent again alike and applies it once, but not for another sender', () => {
  const { mine, ama, ben, task, delays } = workingShift();
  mine.act(ama, task, '08:00', 'start');
  const pause = mine.item('task', 'update', task, { action: 'pause', category: 'ventilation' });
  expect([...mine.push(ama, [pause, pause]), ...mine.push(ama, [pause])].map(({ status }) => status)).toEqual(
    ['applied', 'applied', 'applied'],
  );
  expect(mine.push(ben, [pause])[0].code).toBe('duplicate');
  expect(delays()).toHaveLength(1);
});

it('rejects each bad item with its reason, and applies the rest', () => {
  const { mine, ama, task } = workingShift();
  const step = (payload) => mine.item('task', 'update', task, payload);
  const items = [
    null,
    { ...step({}), createdAt: 'noon' },
    { ...step({}), entity: 'constructor' },
    step({ action: 'complete', qty: -5 }),
    step({ action: 'complete' }),
    step({ action: 'start' }),
  ];
  expect(mine.push(ama, items).map(({ status, reason }) => reason ?? status)).toEqual([
    'An item must be an object with its fields',
    'A time must be ISO 8601, like 2027-01-07T06:00:00Z',
    'That kind of change is not known',
    'Quantity must be at least 0',
    'qty is required',
    'applied',
  ]);
});

it('keeps a task that was queued behind a change of pattern, with its shift', () => {
  const { mine, task } = workingShift();
  const shiftId = shiftAt(mine.records, mine.at('19:00')).id;
  const results = mine.push(mine.manager, [
    mine.item('mine', 'update', mine.mineId, { shiftStarts: ['07:00', '19:00'] }),
    mine.item('task', 'create', randomUUID(), { ...mine.get('task', task), shiftId }),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['applied', 'applied']);
  expect(['19:00', '32:00'].map((time) => shiftAt(mine.records, mine.at(time)).startAt)).toEqual([
    mine.at('18:00'),
    mine.at('31:00'),
  ]);
});

it('puts a clock-in that was queued behind a change of pattern in a shift of the new pattern', () => {
  const mine = new TestMine({ now: '2027-01-07T08:00:00.000Z' });
  const tomorrow = shiftAt(mine.records, mine.at('32:00'));
  const results = mine.push(mine.manager, [
    mine.item('mine', 'update', mine.mineId, { shiftStarts: ['07:00', '19:00'] }),
    mine.item('attendance', 'create', randomUUID()),
    mine.item('shift', 'update', tomorrow.id, { action: 'publish' }),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'applied']);
  expect(mine.get('shift', mine.records.all('attendance')[0].shiftId).startAt).toBe(mine.at('07:00'));
});
