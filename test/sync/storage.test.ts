import { expect, onTestFinished } from 'vitest';
import { shiftAt } from '../../domain/shifts';
import { logOf } from '../../domain/taskLog';
import { HOUR, MINUTE, plus } from '../../domain/time';
import { expectInStep, onServer, test } from './shift';

test('when storage is full the oldest shift gives way to a change, and comes back with room', async ({
  tablet,
  mine,
  server,
  taskId,
}) => {
  await tablet.pass(11 * HOUR);
  const nightId = shiftAt(tablet.records, server.clock.iso())!.id;
  const nightTaskId = await mine.addTask({ shiftId: nightId });
  await mine.publish(nightId);
  await tablet.syncNow();
  await tablet.setSignal(false);
  for (const key of tablet.storage.keys('/heard')) tablet.storage.values.delete(key);
  tablet.storage.capacity = tablet.storage.size();

  expect(await tablet.act(nightTaskId, { action: 'start' })).toMatchObject({ ok: true });
  expect(tablet.storage.keys(mine.shiftId)).toEqual([]);
  await tablet.restart();
  expect(tablet.records.get('task', nightTaskId)!.status).toBe('in_progress');

  tablet.storage.capacity = Infinity;
  await tablet.setSignal(true);
  expect(tablet.records.get('task', taskId)).toBeDefined();
  await expectInStep(tablet, mine.a);
});

test('a change that cannot be stored is said not to be saved, and the earlier ones are safe', async ({
  tablet,
  taskId,
}) => {
  await tablet.setSignal(false);
  await tablet.act(taskId, { action: 'start' });
  tablet.storage.capacity = 0;

  expect(await tablet.act(taskId, { action: 'complete', qty: 80 })).toMatchObject({
    code: 'not_stored',
    reason: expect.stringContaining('not saved'),
  });
  expect(tablet.records.get('task', taskId)!.status).toBe('in_progress');

  tablet.storage.capacity = Infinity;
  await tablet.pass(MINUTE);
  await tablet.restart();
  expect(tablet.records.get('task', taskId)!.status).toBe('in_progress');
  expect(tablet.waiting).toHaveLength(1);
});

test('an Outbox that fills the storage still drains, even when every change meets a conflict', async ({
  tablet,
  mine,
  taskId,
}) => {
  await tablet.setSignal(false);
  tablet.storage.capacity = 20_000;
  let stored = 0;
  while ((await tablet.act(taskId, { action: 'progress', qty: stored + 1 })).ok) stored++;
  await mine.supervisor.act(taskId, { action: 'cancel' });
  await tablet.setSignal(true);
  expect(tablet.outcomes).toMatchObject([{ code: 'task_cancelled', items: { length: stored } }]);

  await tablet.workspace.outcomes.dismiss(tablet.outcomes[0]);
  await tablet.syncNow();
  expect(tablet.outcomes).toEqual([]);
  expect(tablet.storage.keys('/outbox/')).toEqual([]);
});

test.for([
  ['is in an older format', (text: string) => text.replace('"format":1', '"format":0')],
  ['is damaged', (text: string) => text.slice(0, -9)],
] as const)('the Outbox survives a cache that %s', async ([, spoil], { tablet, mine, taskId }) => {
  await tablet.setSignal(false);
  await tablet.act(taskId, { action: 'complete', qty: 80 });
  const { values } = tablet.storage;
  for (const key of tablet.storage.keys('/cache/')) values.set(key, spoil(values.get(key)!));
  await tablet.restart();
  expect(tablet.records.all('task')).toEqual([]);
  expect(tablet.waiting).toHaveLength(1);

  await tablet.setSignal(true);
  expect(tablet.records.get('task', taskId)!.actualQty).toBe(80);
  await expectInStep(tablet, mine.a);
});

test('a restart picks up from the stored cursor', async ({ tablet }) => {
  tablet.network.requests.length = 0;
  await tablet.restart();
  expect(tablet.network.sent('/sync/pull')[0].path).toContain('since=');
});

test('a restart between any two writes loses nothing and repeats nothing', async ({ tablet, mine }) => {
  for (let writes = 1, wasCut = true; wasCut; writes++) {
    const [kept, moved] = [await mine.addTask(), await mine.addTask()];
    await tablet.syncNow();
    await tablet.setSignal(false);
    await tablet.act(kept, { action: 'complete', qty: 10 });
    await tablet.act(moved, { action: 'complete', qty: 20 });
    await mine.supervisor.act(moved, { action: 'assign', operatorId: mine.b.user.id });

    tablet.power.writesLeft = writes;
    await tablet.setSignal(true);
    wasCut = tablet.power.writesLeft === 0;
    tablet.network.hasSignal = false;
    await tablet.restart();
    expect(tablet.records.get('task', kept)).toMatchObject({ status: 'done', actualQty: 10 });

    await tablet.setSignal(true);
    await expectInStep(tablet, mine.a);
    expect(tablet.records.where('taskEntry', 'taskId', kept)).toHaveLength(1);
    expect(tablet.outcomes).toMatchObject([{ recordId: moved, code: 'task_reassigned' }]);
    await tablet.workspace.outcomes.dismiss(tablet.outcomes[0]);
  }
});

test('two tabs each make a change offline: both show in both, and arrive once, in order', async ({
  deviceOf,
  mine,
  taskId,
}) => {
  const first = await deviceOf(mine.a, 'browser');
  const second = await first.openTab();
  onTestFinished(() => second.kill());
  await first.setSignal(false);
  await second.act(taskId, { action: 'start' });
  await first.pass(MINUTE);
  await first.act(taskId, { action: 'progress', qty: 30 });
  await first.pass(MINUTE);
  for (const tab of [first, second]) {
    expect(tab.waiting).toHaveLength(2);
    expect(tab.records.get('task', taskId)).toMatchObject({ status: 'in_progress', actualQty: 30 });
  }

  first.network.requests.length = 0;
  await first.setSignal(true);
  const sent = first.network.sent('/sync/push').flatMap(({ body }) => body.items);
  expect(sent.map(({ payload }) => payload.action)).toEqual(['start', 'progress']);
  expect((await onServer(mine.a)).all('taskEntry')).toHaveLength(2);
  for (const tab of [first, second]) await expectInStep(tab, mine.a);
});

test('a tab that is behind does not overwrite the records of one that is ahead', async ({
  deviceOf,
  mine,
  server,
  taskId,
}) => {
  const behind = await deviceOf(mine.a, 'browser');
  const ahead = await behind.openTab();
  behind.network.liveIsSilent = true;
  await mine.a.act(taskId, { action: 'start' });
  server.clock.advance(1);
  await ahead.syncNow();
  ahead.kill();
  await behind.setSignal(false);
  await behind.pass(MINUTE);
  await behind.restart();

  expect(behind.records.get('task', taskId)!.status).toBe('in_progress');
});

test('a mine too large for the storage still works in full while the app is open', async ({
  deviceOf,
  mine,
}) => {
  for (let n = 0; n < 30; n++) await mine.addTask();
  const desk = await deviceOf(null);
  desk.storage.capacity = 12_000;
  await desk.signIn(mine.supervisor.user.email);
  const payload = { action: 'publish', confirmed: true } as const;
  await desk.send({ entity: 'shift', op: 'update', recordId: mine.shiftId, payload });
  await desk.idle();
  expect(desk.state).toBe('synced');
  await expectInStep(desk, mine.supervisor);

  await desk.restart();
  await expectInStep(desk, mine.supervisor);
});

test('a restart with no signal says that records are missing only if some did not fit', async ({
  deviceOf,
  mine,
  server,
  taskId,
}) => {
  const desk = await deviceOf(mine.supervisor);
  async function restartOffline() {
    await desk.setSignal(false);
    await desk.restart();
    const link = desk.workspace.sync.link.get();
    const taskIds = desk.records.where('task', 'shiftId', mine.shiftId).map(({ id }) => id);
    await desk.setSignal(true);
    return { ...link, taskIds };
  }
  expect(await restartOffline()).toMatchObject({ partial: false, taskIds: [taskId] });

  desk.storage.capacity = desk.storage.size() + 2000;
  const shiftId = shiftAt(desk.records, plus(server.clock.iso(), 12 * HOUR))!.id;
  for (let n = 0; n < 30; n++) await mine.addTask({ shiftId });
  await desk.syncNow();
  const { asOf } = desk.workspace.sync.link.get();
  expect(await restartOffline()).toMatchObject({ partial: true, taskIds: [taskId], asOf });
  expect(desk.workspace.sync.link.get().partial).toBe(false);
  await expectInStep(desk, mine.supervisor);
});

test('a board holds the ends of a run of totals, and still reassigns the task rightly offline', async ({
  deviceOf,
  mine,
  taskId,
}) => {
  const desk = await deviceOf(mine.supervisor);
  await mine.a.act(taskId, { action: 'start' });
  for (const qty of [10, 20, 30, 40, 50]) {
    await mine.a.act(taskId, { action: 'progress', qty });
    await desk.syncNow();
  }
  await desk.setSignal(false);
  await desk.restart();
  expect(logOf(desk.records, taskId).map(({ qty }) => qty)).toEqual([null, 10, 50]);

  await desk.act(taskId, { action: 'assign', operatorId: mine.b.user.id });
  expect(desk.records.get('task', taskId)).toMatchObject({ pausedBy: 'handover', actualQty: 50 });
});

test('changes in an open tab still arrive after the browser’s site data is cleared', async ({
  deviceOf,
  mine,
  taskId,
}) => {
  const tab = await deviceOf(mine.a, 'browser');
  await tab.setSignal(false);
  await tab.act(taskId, { action: 'start' });
  await tab.act(taskId, { action: 'complete', qty: 80 });
  tab.storage.values.clear();
  await tab.syncNow();
  expect(tab.waiting).toHaveLength(2);

  await tab.setSignal(true);
  expect((await onServer(mine.a)).get('task', taskId)).toMatchObject({ status: 'done', actualQty: 80 });
  expect(tab.state).toBe('synced');
});
