import { expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { ownReports } from './ownReports';

it('lists a person’s own reports, latest first and without their pauses, until the shift closes', () => {
  const mine = new TestMine();
  const ama = mine.person('Ama');
  const task = mine.task({ operatorId: ama });
  mine.publish();
  mine.act(ama, task, '07:00', 'start');
  mine.act(ama, task, '07:30', 'pause', { category: 'meal_break' });
  const first = mine.create(ama, 'delay', { category: 'ventilation' }, '08:00');
  const second = mine.create(ama, 'delay', { category: 'no_services' }, '09:00');
  mine.create(mine.supervisor, 'delay', { category: 'other' }, '10:00');

  expect(ownReports(mine.clock('19:59').records, ama).map(({ id }) => id)).toEqual([second, first]);
  expect(ownReports(mine.clock('20:00').records, ama)).toEqual([]);
});
