import { expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { shiftToPlan } from './shiftToPlan';

it('opens Plan on the next shift in the last hour of one that has no tasks', () => {
  const mine = new TestMine();
  const opensOn = (time: string) => shiftToPlan(mine.records, mine.at(time))?.startAt;
  expect([opensOn('16:30'), opensOn('17:20')]).toEqual([mine.at('06:00'), mine.at('18:00')]);
  mine.task({});
  expect(opensOn('17:20')).toBe(mine.at('06:00'));
});
