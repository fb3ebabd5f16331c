import { expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { ordersOn } from './orders';

it('follows a move from queued to acknowledged, for the operator who lost the task and the one who got it', () => {
  const mine = new TestMine();
  const [ama, ben] = [mine.person('Ama'), mine.person('Ben')];
  const task = mine.task({ operatorId: ama });
  const states = (...queued: string[]) =>
    ordersOn(mine.records, mine.get('task', task), new Set(queued)).map(
      ({ to, kind, state }) => `${to} ${kind} ${state}`,
    );
  const sign = (userId: string, action: string) => {
    for (const { id } of mine.records.where('notice', 'userId', userId)) {
      mine.send(userId, 'notice', 'update', id, { action });
    }
  };
  expect(states()).toEqual([]);

  mine.publish();
  expect(states()).toEqual(['Ama published not_delivered']);
  sign(ama, 'acknowledged');

  const move = mine.act(mine.supervisor, task, '08:00', 'assign', { operatorId: ben });
  expect(states(move.id)).toEqual(['Ben assigned queued', 'Ama moved queued']);
  sign(ben, 'delivered');
  expect(states()).toEqual(['Ama moved not_delivered', 'Ben assigned delivered']);
  sign(ben, 'acknowledged');
  sign(ama, 'delivered');
  expect(states()).toEqual(['Ama moved delivered', 'Ben assigned acknowledged']);

  // An order given earlier by a supervisor with no signal is still the latest word.
  mine.act(mine.manager, task, '07:30', 'assign', { priority: 1 });
  expect(states()[0]).toBe('Ben changed not_delivered');
});
