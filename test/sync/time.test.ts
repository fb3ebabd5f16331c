import { expect } from 'vitest';
import { carryOverRequest } from '../../domain/carryOver';
import { shiftAt } from '../../domain/shifts';
import { DAY, HOUR, MINUTE, plus } from '../../domain/time';
import { OlderShift } from '../../src/services/sync/OlderShift';
import { expectInStep, onServer, test } from './shift';

test('a tablet that is 3 h fast stamps the true times, over a restart with no signal', async ({
  deviceOf,
  mine,
  server,
  taskId,
}) => {
  const tablet = await deviceOf(null);
  tablet.hardware.clock.error = 3 * HOUR;
  await tablet.signIn(mine.a.user.email);
  await tablet.setSignal(false);
  const startedAt = server.clock.iso();
  await tablet.act(taskId, { action: 'start' });
  await tablet.pass(30 * MINUTE);
  await tablet.restart();
  await tablet.act(taskId, { action: 'complete', qty: 50 });
  await tablet.pass(4 * HOUR);
  await tablet.setSignal(true);

  expect((await onServer(mine.a)).get('task', taskId)).toMatchObject({ startedAt, activeMinutes: 30 });
});

test('a restart in 1970 during a pause keeps the steps in order and their durations', async ({
  tablet,
  mine,
  server,
  taskId,
}) => {
  await tablet.setSignal(false);
  await tablet.act(taskId, { action: 'start' });
  await tablet.pass(30 * MINUTE);
  const startAt = server.clock.iso();
  await tablet.act(taskId, { action: 'pause', category: 'ventilation' });
  tablet.hardware.clock.error = -server.clock.now();
  await tablet.restart();
  await tablet.pass(10 * MINUTE);
  await tablet.act(taskId, { action: 'resume' });
  await tablet.pass(20 * MINUTE);
  await tablet.act(taskId, { action: 'complete', qty: 50 });
  await tablet.restart();
  await tablet.setSignal(true);

  const records = await onServer(mine.a);
  expect(records.get('task', taskId)).toMatchObject({ status: 'done', activeMinutes: 50 });
  expect(records.all('delay')).toMatchObject([{ startAt, endAt: plus(startAt, 10 * MINUTE) }]);
});

test('with no signal the next shift starts and the last one closes', async ({
  tablet,
  mine,
  server,
  taskId,
}) => {
  const nightId = shiftAt(tablet.records, plus(server.clock.iso(), 12 * HOUR))!.id;
  await mine.addTask({ shiftId: nightId });
  await mine.publish(nightId);
  await tablet.act(taskId, { action: 'start' });
  await tablet.setSignal(false);

  await tablet.pass(10 * HOUR);
  expect(tablet.records.get('shift', nightId)!.state).toBe('active');
  await tablet.pass(2 * HOUR);
  expect(tablet.records.get('task', taskId)).toMatchObject({ status: 'paused', pausedBy: 'shift_end' });
});

test('a shift ages off the device, and a Manager’s correction of it shows, is sent and stays shown', async ({
  deviceOf,
  mine,
  server,
  taskId,
}) => {
  await mine.a.act(taskId, { action: 'complete', qty: 90 });
  const desk = await deviceOf(mine.manager);
  await desk.pass(2 * DAY);
  await server.catchUp();
  await desk.syncNow();
  expect(desk.records.get('task', taskId)).toBeUndefined();
  expect(desk.storage.keys(mine.shiftId)).toEqual([]);

  const { api, view } = desk.workspace;
  const older = new OlderShift((await api.shift(mine.shiftId)).changes);
  view.hold(older);
  const seen = new Set();
  expect(await desk.act(taskId, { action: 'correct', qty: 70, note: '' })).toMatchObject({ code: 'invalid' });
  await desk.act(taskId, { action: 'correct', qty: 70, note: 'Weighbridge' });
  const look = () => seen.add(view.withOlder(older).get('task', taskId)!.actualQty);
  look();
  view.records.subscribe(look);
  await desk.syncNow();

  expect([...seen]).toEqual([70]);
  expect((await api.shift(mine.shiftId)).changes.task).toMatchObject([{ actualQty: 70 }]);
  await expectInStep(desk, mine.manager);
});

test('work carried out of a shift that has left the device meets the rules, and shows with no signal', async ({
  deviceOf,
  mine,
  server,
  taskId,
}) => {
  const desk = await deviceOf(mine.supervisor);
  await desk.pass(2 * DAY);
  await server.catchUp();
  await desk.syncNow();
  const { api, view } = desk.workspace;
  const older = new OlderShift((await api.shift(mine.shiftId)).changes);
  view.hold(older);
  await desk.setSignal(false);
  const into = shiftAt(desk.records, server.clock.iso())!;
  await desk.send({ entity: 'shift', op: 'update', recordId: into.id, payload: { action: 'publish' } });
  const outage = { equipmentId: mine.loaderId, status: 'down', reason: 'Tyres' } as const;
  await desk.send({ entity: 'equipmentEvent', op: 'create', payload: outage });

  const request = carryOverRequest(desk.records, view.withOlder(older).get('task', taskId)!, into);
  expect(await desk.send(request)).toMatchObject({ code: 'needs_confirmation' });
  await desk.send({ ...request, payload: { ...request.payload, confirmed: true } });
  expect(desk.records.where('task', 'shiftId', into.id)).toMatchObject([{ carriedFromId: taskId }]);

  await desk.setSignal(true);
  expect(desk.outcomes).toEqual([]);
  expect(desk.records.where('task', 'shiftId', into.id)).toMatchObject([{ carriedFromId: taskId }]);
});
