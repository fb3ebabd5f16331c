import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { carryOverRequest } from '../carryOver';
import { shiftAt } from '../shifts';
import { lastWorkedShift, unfinishedWork } from './unfinished';

describe('unfinished work', () => {
  it('comes from the last published shift that has begun, past any idle ones', () => {
    const mine = new TestMine();
    const [day, , tomorrow, later] = ['07:00', '19:00', '31:00', '43:00'].map((time) =>
      shiftAt(mine.records, mine.at(time)),
    );
    mine.publish(day.id);
    mine.publish(tomorrow.id);
    const before = (shift) => lastWorkedShift(mine.records.all('shift'), shift, mine.now)?.id;
    expect([day, tomorrow, later].map(before)).toEqual([undefined, day.id, day.id]);
  });

  it('includes work that has no target', () => {
    const mine = new TestMine();
    const id = mine.task({ activity: 'ventilate', unit: 'm', targetQty: 0 });
    expect(unfinishedWork(mine.records, mine.shift.id)).toMatchObject([{ id }]);
  });

  it('is offered once, and only where something is left to do', () => {
    const mine = new TestMine();
    const { id: day } = mine.shift;
    const operatorId = mine.person('Ama');
    const [part, whole, done, abandoned] = [1, 2, 3, 4].map(() => mine.task({ operatorId, targetQty: 60 }));
    mine.publish();
    mine.act(operatorId, part, '08:00', 'progress', { qty: 38 });
    mine.act(operatorId, whole, '09:00', 'progress', { qty: 60 });
    mine.act(operatorId, done, '10:00', 'complete', { qty: 50 });
    mine.send(mine.manager, 'place', 'update', mine.get('task', abandoned).placeId, { archived: true });
    mine.clock('20:30');
    expect(unfinishedWork(mine.records, day).map(({ id }) => id)).toEqual([part]);

    mine.create(
      mine.supervisor,
      'task',
      carryOverRequest(mine.records, mine.get('task', part), mine.shift).payload,
    );
    expect(unfinishedWork(mine.records, day)).toEqual([]);
  });
});
