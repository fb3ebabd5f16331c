import { expect, it } from 'vitest';
import { dashboard, work } from '../../test/support/figures';
import { TestMine } from '../../test/support/TestMine';
import { workingShift } from '../../test/support/workingShift';
import { targetProduction } from './production';

const truck = (capacityT: number) => ({ kind: 'truck', capacityT });

it('counts 250 t when a loader reports 250 t and its trucks 240 t at one place', () => {
  const { mine, place: placeId, loader } = workingShift();
  work(mine, '07:00', '09:00', 250, { placeId, equipmentId: loader });
  work(mine, '07:10', '09:10', 4, { placeId, unit: 'loads', equipmentId: mine.unit('TR-1', truck(30)) });
  work(mine, '07:20', '09:20', 120, { placeId, equipmentId: mine.unit('TR-2', truck(40)) });
  expect(dashboard(mine).totals.tonnes).toBe(250);
});

it('adds the rock of different places, and of one place in different shifts', () => {
  const { mine, place: placeId, loader } = workingShift();
  const equipmentId = mine.unit('TR-1', truck(30));
  work(mine, '07:00', '08:00', 100, { placeId, equipmentId: loader });
  work(mine, '07:00', '08:00', 110, { placeId, equipmentId });
  work(mine, '09:00', '10:00', 7, { equipmentId: loader });
  mine.clock('18:00').publish();
  work(mine, '19:00', '20:00', 60, { placeId, equipmentId: loader });
  const { totals, shifts } = dashboard(mine);
  expect([totals.tonnes, shifts.map(({ tonnes }) => tonnes)]).toEqual([177, [117, 60]]);
});

it('weighs each load at the capacity that its unit had then, and shows loads with none beside the tonnes', () => {
  const { mine, ben } = workingShift();
  const small = mine.unit('TR-1', truck(20));
  const task = mine.task({ operatorId: ben, equipmentId: small, unit: 'loads' });
  mine.act(ben, task, '07:00', 'start');
  mine.act(ben, task, '09:00', 'progress', { qty: 10 });
  mine.act(mine.supervisor, task, '09:30', 'assign', { equipmentId: mine.unit('TR-2', truck(40)) });
  mine.act(ben, task, '11:00', 'complete', { qty: 15 });
  mine.send(mine.manager, 'equipment', 'update', small, { capacityT: 99 });
  work(mine, '11:00', '12:00', 6, { unit: 'loads' });
  work(mine, '11:00', '12:00', 9, { activity: 'scale' });
  expect(dashboard(mine)).toMatchObject({ totals: { tonnes: 400 }, bareLoads: 6 });
});

it('counts a round’s metres once, and none drilled in a stope', () => {
  const { mine, place: placeId } = workingShift();
  const stope = mine.place('Stope 3', { type: 'stope' });
  work(mine, '07:00', '09:00', 3.5, { placeId, activity: 'drill', unit: 'm', targetQty: 4 });
  work(mine, '10:00', '11:00', 3.25, { placeId, activity: 'blast', unit: 'm', targetQty: 4 });
  work(mine, '07:00', '12:00', 120, { placeId: stope, activity: 'drill', unit: 'm', targetQty: 150 });
  const { totals, attainment } = dashboard(mine);
  expect(totals.metres).toBe(3.5);
  expect(attainment).toContainEqual({ unit: 'm', actual: 126.75, target: 158 });
});

it('leaves cancelled tasks out of the plan, but keeps what was reported before the cancellation', () => {
  const { mine, ama, task } = workingShift();
  mine.act(ama, task, '07:00', 'start');
  mine.act(ama, task, '08:00', 'progress', { qty: 40 });
  mine.act(mine.supervisor, task, '09:00', 'cancel');
  mine.act(ama, task, '08:30', 'complete', { qty: 90 });
  work(mine, '09:00', '10:00', 150, { targetQty: 200 });
  mine.task({ activity: 'support', unit: 'bolts', targetQty: 30 });
  work(mine, '10:00', '11:00', 5, { activity: 'drill', unit: 'holes', targetQty: 0 });
  expect(dashboard(mine)).toMatchObject({
    totals: { tonnes: 190, tasksDone: 2, tasksPlanned: 3 },
    tasksCancelled: 1,
    attainment: [
      { unit: 't', actual: 150, target: 200 },
      { unit: 'bolts', actual: 0, target: 30 },
    ],
  });
});

it('counts the rock of a draft shift, but not its tasks as planned', () => {
  const mine = new TestMine();
  const operatorId = mine.person('Ama');
  const task = mine.task({ operatorId });
  expect(dashboard(mine).shifts).toEqual([]);
  mine.act(mine.supervisor, task, '08:00', 'complete', { qty: 70, operatorId });
  expect(dashboard(mine)).toMatchObject({
    totals: { tonnes: 70, tasksDone: 0, tasksPlanned: 0 },
    attainment: [],
  });
});

it('changes a closed shift’s figures for a late sync, and then for a Manager’s correction alone', () => {
  const { mine, ama, task } = workingShift();
  expect(dashboard(mine.clock('21:00')).totals).toMatchObject({ tonnes: 0, tasksDone: 0, utilisationPct: 0 });
  mine.act(ama, task, '08:00', 'start');
  mine.act(ama, task, '08:30', 'pause', { category: 'ventilation' });
  mine.act(ama, task, '08:40', 'resume');
  mine.act(ama, task, '11:00', 'complete', { qty: 96 });
  expect(dashboard(mine)).toMatchObject({
    totals: { tonnes: 96, tasksDone: 1, utilisationPct: 25 },
    pareto: [{ category: 'ventilation', minutes: 10, count: 1 }],
  });
  mine.act(mine.supervisor, task, '21:10', 'correct', { qty: 50, note: 'Weighbridge' });
  expect(dashboard(mine).totals.tonnes).toBe(96);
  mine.act(mine.manager, task, '21:20', 'correct', { qty: 84, note: 'Weighbridge' });
  expect(dashboard(mine).totals.tonnes).toBe(84);
});

it('gives a loader and its trucks one target between them', () => {
  const { mine, place: placeId } = workingShift();
  mine.task({ placeId, unit: 'loads', targetQty: 4, equipmentId: mine.unit('TR-1', truck(30)) });
  mine.task({ activity: 'drill', unit: 'm', targetQty: 3.8 });
  mine.act(mine.supervisor, mine.task({ targetQty: 500 }), '07:00', 'cancel');
  expect(targetProduction(mine.records, mine.records.all('task'))).toEqual({ tonnes: 120, metres: 3.8 });
});
