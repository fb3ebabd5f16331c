import * as v from 'valibot';
import { expect, it } from 'vitest';
import { dashboard } from '../../test/support/figures';
import { TestMine } from '../../test/support/TestMine';
import { workingShift } from '../../test/support/workingShift';
import { dateRangeSchema, openingRange } from './dateRange';

it('has no availability or utilisation for a mine without units', () => {
  const mine = new TestMine();
  mine.publish();
  expect(dashboard(mine.clock('09:00')).totals).toEqual({
    tonnes: 0,
    metres: 0,
    tasksDone: 0,
    tasksPlanned: 0,
    availabilityPct: null,
    utilisationPct: null,
  });
});

it('counts a shift once it is published and has begun, or once something is recorded in it', () => {
  const mine = new TestMine();
  const starts = () => dashboard(mine).shifts.map(({ startAt }) => startAt);
  mine.publish(mine.records.all('shift').find(({ startAt }) => startAt === mine.at('18:00'))!.id);
  expect(starts()).toEqual([]);
  mine.clock('18:00');
  expect(starts()).toEqual([mine.at('18:00')]);
  mine.create(mine.supervisor, 'attendance', {}, '29:30');
  mine.create(mine.supervisor, 'delay', { category: 'other' }, '17:00');
  expect(starts()).toEqual(['06:00', '18:00', '30:00'].map((time) => mine.at(time)));
  expect(dashboard(mine).shiftsEnded).toBe(1);
  expect(dashboard(mine, { from: '2027-01-07', to: '2027-01-07' }).shifts).toHaveLength(2);
});

it('ranks delays by minutes, counting an open one up to now and an unended report to the shift’s end', () => {
  const { mine, ama, ben, task } = workingShift();
  mine.act(ama, task, '07:00', 'start');
  mine.act(ama, task, '08:00', 'pause', { category: 'ventilation' });
  mine.act(ama, task, '08:10', 'resume');
  mine.act(ama, task, '12:00', 'pause', { category: 'meal_break' });
  mine.act(ama, task, '12:30', 'resume');
  mine.act(ama, task, '16:00', 'pause', { category: 'ventilation' });
  mine.create(ben, 'delay', { category: 'no_services' }, '16:20');
  expect(dashboard(mine.clock('16:25')).pareto).toEqual([
    { category: 'ventilation', minutes: 35, count: 2 },
    { category: 'meal_break', minutes: 30, count: 1 },
    { category: 'no_services', minutes: 5, count: 1 },
  ]);
  expect(dashboard(mine.clock('50:00')).pareto.map(({ minutes }) => minutes)).toEqual([130, 100, 30]);
});

it('counts a pause from 01:50 to 03:10 on Berlin’s short night as 20 minutes', () => {
  const { mine, ama, task } = workingShift({ now: '2027-03-27T17:00:00.000Z', timeZone: 'Europe/Berlin' });
  mine.act(ama, task, '25:00', 'start');
  mine.act(ama, task, '25:50', 'pause', { category: 'ventilation' });
  mine.act(ama, task, '27:10', 'resume');
  expect(dashboard(mine)).toMatchObject({ pareto: [{ minutes: 20 }], shifts: [{ date: '2027-03-27' }] });
});

it('opens on seven days, across a month’s end', () => {
  expect(openingRange('2028-03-03')).toEqual({ from: '2028-02-26', to: '2028-03-03' });
});

it.each([
  ['2027-01-07', '2027-01-07', undefined],
  ['2022-01-07', '2027-01-07', undefined],
  ['2022-01-06', '2027-01-07', 'A range can be at most 5 years'],
  ['2027-01-08', '2027-01-07', 'The last date must not be before the first'],
  ['2027-02-30', '2027-03-07', 'The first date must be a date like 2027-01-07'],
  ['2027-01-07', 'today', 'The last date must be a date like 2027-01-07'],
])('checks the range %s to %s', (from, to, complaint) => {
  expect(v.safeParse(dateRangeSchema, { from, to }).issues?.[0].message).toBe(complaint);
});
