import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { totalsOwed } from './totalsOwed';

function working() {
  const mine = new TestMine();
  const ama = mine.person('Ama');
  const id = mine.task({ operatorId: ama });
  mine.task({ operatorId: ama });
  mine.publish();
  mine.act(ama, id, '07:00', 'start');
  mine.act(ama, id, '08:00', 'progress', { qty: 42 });
  const order = (action: string, fields = {}) => mine.act(mine.supervisor, id, '09:00', action, fields);
  return { mine, ama, id, order, owed: () => totalsOwed(mine.records, ama, mine.now) };
}

const CAUSES: Record<string, (scene: ReturnType<typeof working>) => unknown> = {
  moved: ({ mine, order }) => order('assign', { operatorId: mine.person('Ben') }),
  cancelled: ({ order }) => order('cancel'),
  done: ({ ama, order }) => order('complete', { qty: 42, operatorId: ama }),
  shift_ended: ({ mine }) => mine.clock('18:00'),
  shift_closed: ({ mine }) => mine.clock('20:00'),
};

describe('Report my total', () => {
  it.each(Object.entries(CAUSES))(
    'is offered on a started task that is %s, until it is given',
    (because, cause) => {
      const scene = working();
      const { mine, ama, id, owed } = scene;
      expect(owed()).toEqual([]);

      cause(scene);
      expect(owed()).toMatchObject([{ taskId: id, title: 'Muck at Heading 1', qty: 42, unit: 't', because }]);

      mine.act(ama, id, mine.now, 'progress', { qty: 56, totalOnly: true });
      expect(owed()).toEqual([]);
    },
  );

  it('is not offered on a task that the operator completed', () => {
    const { mine, ama, id, owed } = working();
    mine.act(ama, id, '09:00', 'complete', { qty: 56 });
    mine.clock('18:00');
    expect(owed()).toEqual([]);
  });

  it('is withdrawn when the task is handed back', () => {
    const { mine, ama, order, owed } = working();
    order('assign', { operatorId: mine.person('Ben') });
    order('assign', { operatorId: ama });
    expect(owed()).toEqual([]);
  });
});
