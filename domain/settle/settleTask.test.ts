import fc from 'fast-check';
import { expect, it } from 'vitest';
import { workingShift } from '../../test/support/workingShift';
import { Draft } from '../Draft';
import { RecordStore } from '../RecordStore';
import { applyChanges } from '../rules/applyChanges';
import { MINUTE, minutesBetween, plus } from '../time';
import { resettle } from './resettle';

const step = fc.record({
  task: fc.nat(2),
  operator: fc.nat(1),
  radio: fc.constantFrom(false, false, false, true),
  action: fc.constantFrom('start', 'start', 'pause', 'pause', 'resume', 'progress', 'progress', 'complete'),
  unitDown: fc.constantFrom(false, false, true),
  qty: fc.nat(30),
  minute: fc.integer({ min: 1, max: 800 }),
  arrival: fc.nat(),
});
const move = fc.record({ task: fc.nat(2), minute: fc.integer({ min: 1, max: 700 }) });

/** Three tasks that have moved between two operators, and their steps as changes. */
function scene(moves, steps, now) {
  const { mine, ama, ben, place, loader } = workingShift();
  const tasks = ['muck', 'drill', 'muck'].map((activity) =>
    mine.task({ activity, unit: 'loads', placeId: place, operatorId: ama, equipmentId: loader }),
  );
  const at = (minute) => plus(mine.at('06:00'), minute * MINUTE);
  for (const { task, minute } of [...tasks.map((_, i) => ({ task: i, minute: 0 })), ...moves]) {
    const operatorId = mine.get('task', tasks[task]).operatorId === ama ? ben : ama;
    mine.act(mine.supervisor, tasks[task], at(minute), 'assign', { operatorId });
  }
  mine.setStatus(loader, '06:00', 'available');
  mine.clock(now);
  const changes = steps.map(({ task, operator, radio, minute, arrival, ...fields }) => {
    const operatorId = [ama, ben][operator];
    const item = mine.item(
      'task',
      'update',
      tasks[task],
      { ...fields, category: 'breakdown', operatorId },
      at(minute),
    );
    return { item: { ...item, baseVersion: 0 }, authorId: radio ? mine.supervisor : operatorId, arrival };
  });
  return { mine, changes };
}

function after(mine, batches) {
  const records = new RecordStore(mine.records);
  for (const batch of batches) records.absorb(applyChanges(records, batch, mine.now).writes);
  return records;
}

function outcome(records) {
  const arrivalOrder = { version: 0, updatedBy: null };
  const byId = (entity) =>
    Object.fromEntries(records.all(entity).map((record) => [record.id, { ...record, ...arrivalOrder }]));
  return {
    tasks: byId('task'),
    delays: byId('delay'),
    events: byId('equipmentEvent'),
    units: byId('equipment'),
  };
}

function forAnyShift(check) {
  const steps = fc.uniqueArray(step, { selector: ({ minute }) => minute, maxLength: 25, size: 'max' });
  const property = fc.property(
    fc.array(move, { maxLength: 4 }),
    steps,
    fc.constantFrom('19:30', '23:00'),
    (...story) => check(scene(...story)),
  );
  fc.assert(property, { seed: 11, numRuns: 150 });
}

it('settles to the same state in whatever order and batches the steps arrive', () => {
  forAnyShift(({ mine, changes }) => {
    const shuffled = [...changes].sort((a, b) => a.arrival - b.arrival).map((change) => [change]);
    expect(outcome(after(mine, shuffled))).toEqual(outcome(after(mine, [changes])));
  });
});

it('leaves nothing for a full settling to change, and never has an operator in two places at once', () => {
  forAnyShift(({ mine, changes }) => {
    const records = after(
      mine,
      changes.map((change) => [change]),
    );
    const tasks = records.all('task');
    const draft = new Draft(records, mine.now);
    for (const { id } of tasks) draft.unsettled.tasks.add(id);
    for (const { id } of records.all('equipment')) draft.unsettled.units.add(id);
    for (const { id } of records.all('place')) draft.unsettled.places.add(id);
    resettle(draft);
    expect(draft.writes()).toEqual({ changes: {}, removed: {} });

    for (const { id } of records.all('user')) {
      expect(
        tasks.filter((task) => task.operatorId === id && task.status === 'in_progress').length,
      ).toBeLessThan(2);
      const credits = tasks.flatMap((task) => task.credits).filter(({ operatorId }) => operatorId === id);
      const [firstStart = mine.now] = credits.flatMap(({ starts }) => starts.map(({ at }) => at)).sort();
      expect(credits.reduce((sum, { minutes }) => sum + minutes, 0)).toBeLessThanOrEqual(
        minutesBetween(firstStart, mine.at('19:20')),
      );
    }
    expect(records.all('delay').filter(({ startAt, endAt }) => endAt && endAt < startAt)).toEqual([]);
  });
});
