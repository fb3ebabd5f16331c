import { describe, expect, it } from 'vitest';
import { workingShift } from '../../test/support/workingShift';
import { logOf, owedTotal } from '../taskLog';

const eitherOrder = it.each(['first', 'last']);
const inOrder = (order, ...arrivals) =>
  (order === 'first' ? arrivals : arrivals.reverse()).map((arrive) => arrive());

describe('an order that meets a report', () => {
  eitherOrder('lets progress and a change of unit in the same second both stand (progress %s)', (order) => {
    const { mine, ama, task } = workingShift();
    const spare = mine.unit('LH-08');
    mine.act(ama, task, '08:00', 'start');
    mine.clock('09:00');
    const progress = mine.item('task', 'update', task, { action: 'progress', qty: 42 });
    const swap = mine.item('task', 'update', task, { action: 'assign', equipmentId: spare });
    const results = inOrder(
      order,
      () => mine.push(ama, [progress]),
      () => mine.push(mine.supervisor, [swap]),
    );
    expect(results.flat().map(({ status }) => status)).toEqual(['applied', 'applied']);
    expect(mine.get('task', task)).toMatchObject({
      status: 'in_progress',
      actualQty: 42,
      equipmentId: spare,
    });
  });

  it('credits 120 t to A and 130 t to B after a handover, and tells both', () => {
    const { mine, ama, ben, task, loader, credits, toldTo, delays } = workingShift();
    mine.act(ama, task, '08:00', 'start');
    mine.act(ama, task, '09:30', 'progress', { qty: 120 });
    mine.act(mine.supervisor, task, '10:00', 'assign', { operatorId: ben });
    expect(mine.get('task', task)).toMatchObject({ status: 'paused', pausedBy: 'handover' });
    expect(mine.get('equipment', loader).status).toBe('in_use');
    mine.act(ben, task, '10:20', 'resume');
    mine.act(ben, task, '11:50', 'complete', { qty: 130 });
    expect(mine.get('task', task)).toMatchObject({ status: 'done', actualQty: 250, activeMinutes: 210 });
    expect(credits()).toEqual({ Ama: [120, 120], Ben: [130, 90] });
    expect([toldTo(ama), toldTo(ben), delays()]).toEqual([['published', 'moved'], ['assigned'], []]);
  });

  it('makes a task done with A’s quantity when A completed it offline after it moved to B', () => {
    const { mine, ama, ben, task, credits, toldTo } = workingShift();
    mine.act(ama, task, '08:00', 'start');
    mine.act(mine.supervisor, task, '09:00', 'assign', { operatorId: ben });
    expect(mine.act(ama, task, '10:00', 'complete', { qty: 95 })).toMatchObject({
      status: 'conflict',
      code: 'task_reassigned',
    });
    expect(mine.get('task', task)).toMatchObject({ status: 'done', actualQty: 95, operatorId: ben });
    expect(credits()).toEqual({ Ama: [95, 120] });
    expect(toldTo(ben)).toEqual(['assigned', 'completed']);
  });

  it('leaves B’s status alone, and counts overlapping time once, when A worked on unaware', () => {
    const { mine, ama, ben, task, credits, delays } = workingShift();
    mine.act(ama, task, '08:00', 'start');
    mine.act(mine.supervisor, task, '09:00', 'assign', { operatorId: ben });
    mine.act(ben, task, '09:10', 'resume');
    mine.act(ama, task, '09:30', 'pause', { category: 'meal_break' });
    mine.act(ama, task, '09:45', 'progress', { qty: 30 });
    expect(mine.get('task', task)).toMatchObject({
      status: 'in_progress',
      activeMinutes: 70,
      runningSince: mine.at('09:10'),
    });
    expect(credits().Ama).toEqual([30, 90]);
    expect(delays()).toEqual(['meal_break 09:30–09:45']);
  });

  it('leaves B’s task planned and the unit free when A starts it after the move', () => {
    const { mine, ama, ben, task, loader, credits } = workingShift();
    mine.act(mine.supervisor, task, '07:00', 'assign', { operatorId: ben });
    mine.act(ama, task, '08:00', 'start');
    mine.act(ama, task, '08:30', 'progress', { qty: 14 });
    expect([mine.get('task', task).status, mine.get('equipment', loader).status]).toEqual([
      'planned',
      'available',
    ]);
    expect(credits()).toEqual({ Ama: [14, 30] });
  });

  it('asks B for a total when A’s late Complete ends the task, and counts it without adding minutes', () => {
    const { mine, ama, ben, task, credits } = workingShift();
    const owed = () => owedTotal(mine.get('task', task), logOf(mine.records, task), ben);
    mine.act(ama, task, '08:00', 'start');
    mine.act(mine.supervisor, task, '09:30', 'assign', { operatorId: ben });
    mine.act(ben, task, '10:00', 'resume');
    mine.act(ben, task, '10:40', 'progress', { qty: 28 });
    mine.clock('11:00').act(ama, task, '09:00', 'complete', { qty: 60 });
    expect(owed()).toMatchObject({ qty: 28 });
    mine.act(ben, task, '11:30', 'progress', { qty: 42, totalOnly: true });
    expect(mine.get('task', task)).toMatchObject({ status: 'done', actualQty: 102 });
    expect([credits(), owed()]).toEqual([{ Ama: [60, 60], Ben: [42, 40] }, null]);
  });

  it('offers "Report my total" on the notice once the server learns that A had started', () => {
    const { mine, ama, ben, task } = workingShift();
    const offer = () => mine.records.all('notice').find(({ kind }) => kind === 'moved').owedTotal;
    mine.act(mine.supervisor, task, '09:00', 'assign', { operatorId: ben });
    expect(offer()).toBeNull();
    mine.act(ama, task, '08:00', 'start');
    expect(offer()).toMatchObject({ qty: 0, unit: 't', targetQty: 100 });
    mine.act(ama, task, '09:20', 'progress', { qty: 56, totalOnly: true });
    expect(offer()).toBeNull();
    expect(mine.get('task', task)).toMatchObject({ actualQty: 56, activeMinutes: 60 });
  });

  it('lets A resume a task that came back, even on a slow clock', () => {
    const { mine, ama, ben, task } = workingShift();
    mine.act(ama, task, '08:00', 'start');
    mine.act(mine.supervisor, task, '09:00', 'assign', { operatorId: ben });
    mine.act(mine.supervisor, task, '10:00', 'assign', { operatorId: ama });
    mine.act(ama, task, '09:58', 'resume');
    expect(mine.get('task', task)).toMatchObject({
      status: 'in_progress',
      activeMinutes: 60,
      runningSince: mine.at('10:00'),
    });
  });

  it('keeps the times of work done before a hand-back, though the device pulled before it pushed', () => {
    const { mine, ama, ben, task, credits } = workingShift();
    mine.act(mine.supervisor, task, '09:00', 'assign', { operatorId: ben });
    mine.act(mine.supervisor, task, '10:00', 'assign', { operatorId: ama });
    mine.act(ama, task, '08:00', 'start');
    mine.act(ama, task, '09:30', 'progress', { qty: 40 });
    expect(mine.get('task', task)).toMatchObject({ status: 'paused', startedAt: mine.at('08:00') });
    expect(credits()).toEqual({ Ama: [40, 90] });
  });

  it('tells both of a move that arrives after the close, and says that the shift is over', () => {
    const { mine, ama, ben, task, toldTo } = workingShift();
    mine.act(ama, task, '08:00', 'start');
    mine.clock('21:00').act(mine.supervisor, task, '17:00', 'assign', { operatorId: ben });
    expect(toldTo(ama)).toEqual(['published', 'moved']);
    expect(mine.records.where('notice', 'userId', ben).map(({ text }) => text)).toEqual([
      'New task: Muck at L4 Heading 12 (that shift has closed)',
    ]);
  });

  it('never lets a queued order take effect before work that the server already holds', () => {
    const { mine, ama, task } = workingShift();
    mine.act(ama, task, '08:00', 'start');
    mine.act(ama, task, '10:00', 'progress', { qty: 70 });
    mine.act(mine.supervisor, task, '08:30', 'cancel');
    expect(mine.get('task', task)).toMatchObject({ status: 'cancelled', actualQty: 70, activeMinutes: 120 });
  });

  it.each(['08:30', '09:30'])(
    'keeps a Complete from %s as a note on a task cancelled at 09:00, until it is corrected',
    (time) => {
      const { mine, ama, task, loader } = workingShift();
      mine.act(mine.supervisor, task, '09:00', 'cancel');
      mine.act(ama, task, '08:00', 'start');
      expect(mine.act(ama, task, time, 'complete', { qty: 80 })).toMatchObject({
        status: 'conflict',
        code: 'task_cancelled',
        reason: 'Task was cancelled by supervisor; your report was kept as a note',
      });
      expect(mine.get('task', task)).toMatchObject({
        status: 'cancelled',
        actualQty: null,
        activeMinutes: 0,
      });
      expect(mine.get('equipment', loader).status).toBe('available');
      expect(mine.records.all('taskEntry').at(-1)).toMatchObject({ qty: 80, keptAsNote: true });
      mine.act(mine.supervisor, task, '10:00', 'correct', { qty: 80, note: 'It was mucked' });
      expect(mine.get('task', task)).toMatchObject({
        status: 'cancelled',
        actualQty: 80,
        haul: { otherT: 80 },
      });
    },
  );

  it.each([
    ['cancel', {}],
    ['assign', { priority: 1 }],
  ])('changes nothing when a %s finds the task done', (action, fields) => {
    const { mine, ama, task } = workingShift();
    mine.act(ama, task, '09:00', 'complete', { qty: 100 });
    const before = mine.get('task', task);
    expect(mine.act(mine.supervisor, task, '08:00', action, fields)).toMatchObject({
      status: 'conflict',
      code: 'task_done',
    });
    expect(mine.get('task', task)).toBe(before);
  });

  it('keeps a total that arrives after a correction as a note', () => {
    const { mine, ama, task } = workingShift();
    mine.act(mine.supervisor, task, '09:00', 'complete', { qty: 90, operatorId: ama });
    mine.act(mine.supervisor, task, '09:30', 'correct', { qty: 85, note: 'Weighbridge' });
    expect(mine.act(ama, task, '08:55', 'complete', { qty: 99 }).code).toBe('task_corrected');
    expect(mine.get('task', task)).toMatchObject({ actualQty: 85, haul: { otherT: 85 } });
  });
});

describe('two supervisors', () => {
  it('lets the first to arrive stand, applies the other’s remaining fields and says who changed what', () => {
    const { mine, ben, task } = workingShift();
    const [tess, cara] = [mine.person('Tess', 'supervisor'), mine.person('Cara')];
    const offline = mine.item('task', 'update', task, { action: 'assign', operatorId: cara, priority: 1 });
    mine.act(mine.supervisor, task, '09:00', 'assign', { operatorId: ben });
    expect(mine.push(tess, [offline])[0]).toMatchObject({
      code: 'assignment_changed',
      reason: 'Sam had already changed the operator to Ben',
    });
    expect(mine.get('task', task)).toMatchObject({ operatorId: ben, priority: 1 });
    expect(mine.act(tess, task, '09:05', 'assign', { operatorId: cara }).status).toBe('applied');
  });

  it('never sets a supervisor’s queued edits against each other', () => {
    const { mine, task } = workingShift();
    const edits = [1, 5].map((priority) => mine.item('task', 'update', task, { action: 'assign', priority }));
    expect(mine.push(mine.supervisor, edits).map(({ status }) => status)).toEqual(['applied', 'applied']);
    expect(mine.get('task', task).priority).toBe(5);
  });
});

describe('radio entries and loads', () => {
  eitherOrder('counts 11 loads when the radio says 8 and the tablet 1 to 11 (radio %s)', (order) => {
    const { mine, ama, loader } = workingShift();
    const task = mine.task({ unit: 'loads', operatorId: ama, equipmentId: loader });
    mine.clock('12:00');
    inOrder(
      order,
      () => mine.act(mine.supervisor, task, '12:00', 'progress', { qty: 8, operatorId: ama }),
      () =>
        Array.from({ length: 11 }, (_, i) => mine.act(ama, task, `08:${10 + i}`, 'progress', { qty: i + 1 })),
    );
    expect(mine.get('task', task)).toMatchObject({ actualQty: 11, haul: { otherT: 154 } });
  });

  it('drops a radio pause, with its delay, once the tablet shows that the work went on', () => {
    const { mine, ama, task, delays } = workingShift();
    mine.act(ama, task, '08:00', 'start');
    mine.act(mine.supervisor, task, '09:00', 'pause', { category: 'other', operatorId: ama });
    expect(delays()).toEqual(['other 09:00–']);
    mine.act(ama, task, '10:00', 'complete', { qty: 10 });
    expect([delays(), mine.get('task', task).activeMinutes]).toEqual([[], 120]);
  });

  it('prefers the operator’s own Complete to a larger radio total', () => {
    const { mine, ama, task } = workingShift();
    mine.act(mine.supervisor, task, '10:00', 'complete', { qty: 120, operatorId: ama });
    mine.act(ama, task, '09:50', 'complete', { qty: 112 });
    expect(mine.get('task', task).actualQty).toBe(112);
  });

  it('weighs ten loads at 20 t and five at 40 t as 400 t, through an undo and a later edit of the capacity', () => {
    const { mine, ama } = workingShift();
    const [small, large] = [20, 40].map((capacityT) =>
      mine.unit(`TR-${capacityT}`, { kind: 'truck', capacityT }),
    );
    const task = mine.task({ unit: 'loads', operatorId: ama, equipmentId: small });
    mine.act(ama, task, '08:00', 'start');
    mine.act(ama, task, '09:00', 'progress', { qty: 11 });
    mine.act(ama, task, '09:01', 'progress', { qty: 10 });
    mine.act(mine.supervisor, task, '09:30', 'assign', { equipmentId: large });
    expect([small, large].map((id) => mine.get('equipment', id).status)).toEqual(['available', 'in_use']);
    mine.send(mine.manager, 'equipment', 'update', small, { capacityT: 25 });
    mine.act(ama, task, '11:00', 'complete', { qty: 15 });
    expect(mine.get('task', task).haul).toEqual({ truckT: 400, otherT: 0, bareLoads: 0 });
  });

  it('weighs loads with the unit that the operator’s device showed', () => {
    const { mine, ama, loader } = workingShift();
    const task = mine.task({ unit: 'loads', operatorId: ama, equipmentId: loader });
    mine.act(mine.supervisor, task, '08:00', 'assign', { equipmentId: null });
    mine.act(ama, task, '09:00', 'progress', { qty: 2, equipmentId: loader });
    mine.act(ama, task, '10:00', 'progress', { qty: 5 });
    expect(mine.get('task', task).haul).toEqual({ truckT: 0, otherT: 28, bareLoads: 3 });
  });
});
