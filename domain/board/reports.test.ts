import { expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { placeReports } from './reports';

it('tells what happened at a place in plain words, newest first', () => {
  const mine = new TestMine();
  const [ama, ben] = [mine.person('Ama'), mine.person('Ben')];
  const placeId = mine.place('Heading 12');
  const equipmentId = mine.unit('LH-03');
  const task = mine.task({ placeId, equipmentId, operatorId: ama, unit: 'loads', targetQty: 20 });
  mine.publish();
  mine.act(ama, task, '07:00', 'start');
  for (const qty of [1, 2, 3]) mine.act(ama, task, `07:${qty}0`, 'progress', { qty });
  mine.act(ama, task, '08:00', 'pause', { category: 'waiting_blast', note: 'Firing on 5' });
  mine.act(mine.supervisor, task, '08:10', 'assign', { operatorId: ben, priority: 1 });
  mine.act(mine.supervisor, task, '08:30', 'resume', { operatorId: ben, at: mine.at('08:20') });
  mine.create(ben, 'delay', { category: 'breakdown', note: 'Cracked mirror', placeId, equipmentId }, '08:40');
  const cancel = mine.act(mine.supervisor, task, '09:00', 'cancel');
  mine.act(ben, task, '09:10', 'complete', { qty: 9 });

  const reports = placeReports(
    mine.records,
    { shiftId: mine.shift.id, when: 'current' },
    placeId,
    new Set([cancel.id]),
  );
  expect(
    reports.map(({ text, note, remarks }) => [text, note, ...remarks].filter(Boolean).join(' | ')),
  ).toEqual([
    'Ben completed with 9 loads | Muck',
    'Sam cancelled the task | Muck | Queued on this device',
    'Ben reported a fault on LH-03 | Cracked mirror | Not ended yet',
    'Ben resumed with LH-03 | Muck | By radio, recorded by Sam',
    'Sam changed operator to Ben, priority to 1 | Muck | Was Ama',
    'Ama paused: waiting for blast | Firing on 5 | Muck | Lasted 10 min',
    'Ama reported 3 loads so far | Muck',
    'Ama started with LH-03 | Muck',
  ]);
  expect(reports.filter(({ uncounted }) => uncounted)).toEqual([reports[0]]);
});
