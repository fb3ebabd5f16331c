import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { CANCELLED_MESSAGE } from '../words';
import { announcementsOf } from './announcements';

function published() {
  const mine = new TestMine();
  const ama = mine.person('Ama');
  const first = mine.task({ operatorId: ama });
  const second = mine.task({ operatorId: ama });
  mine.publish();
  return { mine, ama, first, second };
}

describe('announcements', () => {
  it('say all the news of a task at once, and a cancellation before anything else', () => {
    const { mine, ama, first, second } = published();
    mine.act(mine.supervisor, first, '07:00', 'assign', { priority: 1 });
    mine.act(mine.supervisor, second, '07:05', 'cancel');
    mine.act(mine.supervisor, first, '07:10', 'assign', { priority: 2 });

    expect(announcementsOf(mine.records, ama, [])).toMatchObject([
      { id: second, kind: 'cancelled' },
      {
        id: first,
        at: mine.at('07:10'),
        lines: [expect.stringContaining('priority to 1'), expect.stringContaining('priority to 2')],
      },
      { kind: 'published' },
    ]);
  });

  it('stop offering work once its shift has closed', () => {
    const { mine, ama, first, second } = published();
    mine.act(mine.supervisor, first, '07:00', 'assign', { priority: 1 });
    mine.act(mine.supervisor, second, '07:05', 'cancel');
    expect(announcementsOf(mine.clock('20:00').records, ama, [])).toMatchObject([{ kind: 'cancelled' }]);
  });

  it('join a conflict to its task’s notice, and still name the task once that is acknowledged', () => {
    const { mine, ama, first } = published();
    mine.act(mine.supervisor, first, '07:00', 'cancel');
    const conflicts = [{ recordId: first, code: 'task_cancelled', reason: CANCELLED_MESSAGE }];
    expect(announcementsOf(mine.records, ama, conflicts)).toMatchObject([
      { lines: ['Muck at Heading 1 was cancelled'], conflicts },
      { kind: 'published' },
    ]);

    for (const { id } of mine.records.all('notice'))
      mine.send(ama, 'notice', 'update', id, { action: 'acknowledged' });
    expect(announcementsOf(mine.records, ama, conflicts)).toMatchObject([
      { kind: 'cancelled', lines: ['Muck at Heading 1'], noticeIds: [], conflicts },
    ]);
  });
});
