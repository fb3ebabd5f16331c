import fc from 'fast-check';
import { expect, it } from 'vitest';
import { workingShift } from '../test/support/workingShift';
import { placeReports } from './board/reports';
import { RecordStore } from './RecordStore';
import { passedTotals } from './retention';
import { settleTask } from './settle/settleTask';
import { logOf } from './taskLog';
import { MINUTE, plus } from './time';

it('keeps the two ends of a rising run of totals, each undo, and everything that the viewer recorded', () => {
  const { mine, ama, task } = workingShift();
  [1, 2, 3, 4, 3, 4, 5, 6].forEach((qty, i) => mine.act(ama, task, `07:0${i}`, 'progress', { qty }));
  const passed = (viewerId) => passedTotals(mine.records, task, viewerId).map(({ qty }) => qty);

  expect(passed(mine.supervisor)).toEqual([2, 3, 4, 5]);
  expect(passed(ama)).toEqual([]);
});

it('settles a task and tells its story the same without the totals that were passed', () => {
  const events = ['undo', 'note', 'radio', 'pause', 'resume', 'swap', 'totalOnly', 'cancel'];
  const event = fc.oneof({ arbitrary: fc.constant('load'), weight: 4 }, fc.constantFrom(...events));
  let dropped = 0;

  const property = fc.property(fc.array(event, { maxLength: 40, size: 'max' }), (story) => {
    const { mine, ama, place, loader } = workingShift();
    const units = [loader, mine.unit('TR-01', { kind: 'truck', capacityT: 40 })];
    const id = mine.task({ unit: 'loads', placeId: place, operatorId: ama, equipmentId: loader });
    let qty = 0;
    ['resume', ...story].forEach((what, i) => {
      const [author, action, fields] = {
        load: () => [ama, 'progress', { qty: ++qty }],
        undo: () => [ama, 'progress', { qty: (qty = Math.max(0, qty - 2)) }],
        note: () => [ama, 'progress', { qty: ++qty, note: 'Wet muck' }],
        totalOnly: () => [ama, 'progress', { qty, totalOnly: true }],
        radio: () => [mine.supervisor, 'progress', { qty: qty + 2, operatorId: ama }],
        pause: () => [ama, 'pause', { category: 'ventilation' }],
        resume: () => [ama, 'resume', {}],
        swap: () => [mine.supervisor, 'assign', { equipmentId: units.reverse()[0] }],
        cancel: () => [mine.supervisor, 'cancel', {}],
      }[what]();
      mine.act(author, id, plus(mine.at('07:00'), i * MINUTE), action, fields);
    });

    const taskEntry = passedTotals(mine.records, id, mine.supervisor).map((entry) => entry.id);
    const task = mine.get('task', id);
    const reading = (records) => [
      settleTask(task, logOf(records, id), mine.get('shift', task.shiftId), () => []),
      placeReports(records, { shiftId: task.shiftId, when: 'current' }, place, new Set()),
    ];
    dropped += taskEntry.length;
    expect(reading(new RecordStore(mine.records).absorb({ removed: { taskEntry } }))).toEqual(
      reading(mine.records),
    );
  });
  fc.assert(property, { seed: 5, numRuns: 60 });
  expect(dropped).toBeGreaterThan(60);
});
