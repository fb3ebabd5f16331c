import { expect } from 'vitest';
import { LIMITS } from '../../domain/limits';
import { MINUTE } from '../../domain/time';
import { CANCELLED_MESSAGE } from '../../domain/words';
import { expectInStep, onServer, test } from './shift';

const report = (note: string) =>
  ({ entity: 'delay', op: 'create', payload: { category: 'other', note } }) as const;
const place = (name: string) =>
  ({ entity: 'place', op: 'create', payload: { name, level: 'L5', type: 'stope' } }) as const;

test('a task completed offline is still done, and one unsynced change, after the app is killed', async ({
  tablet,
  mine,
  taskId,
}) => {
  await tablet.act(taskId, { action: 'start' });
  await tablet.setSignal(false);
  await tablet.act(taskId, { action: 'complete', qty: 140 });
  await tablet.restart();

  expect(tablet.records.get('task', taskId)).toMatchObject({ status: 'done', actualQty: 140 });
  expect(tablet.waiting).toHaveLength(1);
  expect(tablet.state).toBe('noSignal');

  await tablet.setSignal(true);
  expect(tablet.state).toBe('synced');
  expect(tablet.storage.keys('/outbox/')).toEqual([]);
  expect(tablet.records.get('task', taskId)).toMatchObject({ status: 'done', actualQty: 140 });
  await expectInStep(tablet, mine.a);
  expect(tablet.hardware.reports).toEqual([]);
});

test('twenty changes in one instant, some during a push, all arrive in order', async ({
  tablet,
  mine,
  taskId,
}) => {
  const addOne = () =>
    tablet.workspace.sender.send((records) => ({
      entity: 'task',
      op: 'update',
      recordId: taskId,
      payload: { action: 'progress', qty: (records.get('task', taskId)!.actualQty ?? 0) + 1 },
    }));
  const addTen = () => Promise.all(Array.from({ length: 10 }, addOne));
  await tablet.act(taskId, { action: 'start' });
  await tablet.idle();
  tablet.network.once('/sync/push', (_, forward) => addTen().then(forward));
  await addTen();
  await tablet.idle();

  const log = (await onServer(mine.a)).all('taskEntry').filter(({ action }) => action === 'progress');
  const totals = log.sort((a, b) => a.taskVersion - b.taskVersion).map(({ qty }) => qty);
  expect(totals).toEqual(Array.from({ length: 20 }, (_, i) => i + 1));
});

test('a pause whose reply was lost is sent again unaltered and makes one delay', async ({
  tablet,
  mine,
  taskId,
}) => {
  await tablet.act(taskId, { action: 'start' });
  await tablet.idle();
  tablet.network.once('/sync/push', (_, forward) => forward().then(() => Promise.reject(new Error('Lost'))));
  await tablet.act(taskId, { action: 'pause', category: 'ventilation' });
  await tablet.pass(5000);

  const [first, second] = tablet.network.sent('/sync/push').slice(-2);
  expect(second.body).toEqual(first.body);
  expect(tablet.records.all('delay')).toHaveLength(1);
  await expectInStep(tablet, mine.a);
});

test('the screen never flicks back between the verdict and the pull, even over a restart', async ({
  tablet,
  taskId,
}) => {
  const seen = new Set();
  await tablet.pass(1000);
  tablet.network.liveIsSilent = true;
  tablet.network.intercept = ({ path }, forward) =>
    path.startsWith('/sync/pull') ? Promise.reject(new Error('Lost')) : forward();
  await tablet.act(taskId, { action: 'start' });
  await tablet.idle();
  await tablet.restart();
  expect(tablet.waiting).toEqual([]);

  const look = () => seen.add(tablet.records.get('task', taskId)!.status);
  look();
  tablet.workspace.view.records.subscribe(look);
  tablet.network.intercept = null;
  await tablet.syncNow();
  expect([...seen]).toEqual(['in_progress']);
  expect(tablet.storage.keys('/outbox/')).toEqual([]);
});

test('the first of five is rejected: four apply, and it is kept with what was typed until dismissed', async ({
  deviceOf,
  mine,
}) => {
  const desk = await deviceOf(mine.manager);
  await desk.setSignal(false);
  await desk.workspace.sender.sendAll([1, 2, 3, 4, 5].map((n) => place(`Stope ${n}`)));
  await mine.manager.create('place', place('stope 1').payload);
  await desk.setSignal(true);
  await desk.restart();

  expect(desk.records.all('place')).toHaveLength(6);
  await expectInStep(desk, mine.manager);
  expect(desk.state).toBe('refused');
  expect(desk.outcomes).toMatchObject([
    { status: 'rejected', code: 'duplicate', items: [{ payload: { name: 'Stope 1' } }] },
  ]);
  expect(desk.outcomes[0].items[0].summary).toContain('Stope 1');

  await desk.workspace.outcomes.dismiss(desk.outcomes[0]);
  await desk.restart();
  expect(desk.state).toBe('synced');
});

test('any number of steps on a cancelled task give the message once', async ({ tablet, mine, taskId }) => {
  await tablet.setSignal(false);
  await tablet.act(taskId, { action: 'start' });
  await tablet.act(taskId, { action: 'progress', qty: 40 });
  await tablet.act(taskId, { action: 'complete', qty: 90 });
  await mine.supervisor.act(taskId, { action: 'cancel' });
  await tablet.setSignal(true);

  expect(tablet.outcomes).toMatchObject([{ reason: CANCELLED_MESSAGE, items: { length: 3 } }]);
  expect(tablet.records.get('task', taskId)!.status).toBe('cancelled');
});

test('what the rules refuse goes back to the form, and none of its batch is queued', async ({
  deviceOf,
  mine,
}) => {
  const desk = await deviceOf(mine.manager);
  const result = await desk.workspace.sender.sendAll([place('Stope 1'), place(' ')]);

  expect(result).toEqual({ ok: false, code: 'invalid', reason: 'Name is required', index: 1 });
  expect(desk.storage.keys('/outbox/')).toEqual([]);
  expect(desk.records.all('place')).toHaveLength(1);
});

test('a task for a place that has just been deleted goes back to the form', async ({ deviceOf, mine }) => {
  const placeId = await mine.manager.create('place', place('Stope 9').payload);
  await mine.manager.send('place', 'delete', placeId, {});
  const desk = await deviceOf(mine.supervisor);
  const payload = {
    shiftId: mine.shiftId,
    placeId,
    activity: 'muck',
    targetQty: 90,
    unit: 't',
    priority: 3,
  } as const;

  expect(await desk.send({ entity: 'task', op: 'create', payload })).toMatchObject({
    ok: false,
    reason: expect.stringContaining('place was not found'),
  });
});

test('a total for a task that has left the device is sent, and counts', async ({ tablet, mine, taskId }) => {
  await tablet.act(taskId, { action: 'start' });
  await tablet.pass(10 * MINUTE);
  await mine.supervisor.act(taskId, { action: 'assign', operatorId: mine.b.user.id });
  await tablet.syncNow();
  expect(tablet.records.get('task', taskId)).toBeUndefined();

  expect(await tablet.act(taskId, { action: 'progress', qty: 30, totalOnly: true })).toMatchObject({
    ok: true,
  });
  await tablet.idle();
  expect((await onServer(mine.supervisor)).get('task', taskId)!.actualQty).toBe(30);
});

test('2,000 pasted rows go in order, in requests within the limits', async ({ deviceOf, mine }) => {
  const desk = await deviceOf(mine.manager);
  const result = await desk.workspace.sender.sendAll(Array.from({ length: 2000 }, (_, n) => place(`S${n}`)));
  await desk.idle();

  const batches = desk.network.sent('/sync/push').map(({ body }) => body.items);
  expect(batches.map(({ length }) => length)).toEqual([500, 500, 500, 500]);
  expect(batches.flat().map(({ id }) => id)).toEqual(result.itemIds);
  await expectInStep(desk, mine.manager);
});

test('long notes split a request, and a proxy with a smaller limit gets smaller ones', async ({
  tablet,
  mine,
}) => {
  const sizes: number[] = [];
  tablet.network.intercept = async ({ body }, forward) => {
    sizes.push(Buffer.byteLength(JSON.stringify(body ?? '')));
    return sizes.at(-1)! > 1_000_000 ? { status: 413, body: '<h1>Too large</h1>' } : forward();
  };
  await tablet.workspace.sender.sendAll(Array(400).fill(report('岩'.repeat(LIMITS.noteLength))));
  await tablet.pass(5000);

  expect(Math.max(...sizes)).toBeLessThan(LIMITS.bodyBytes);
  expect((await onServer(mine.a)).all('delay')).toHaveLength(400);
});

test('with 1,000 changes waiting, a tap and a failed try write as little as with none', async ({
  tablet,
  taskId,
}) => {
  const writesOf = async (work: () => Promise<unknown>) => {
    const before = tablet.storage.writes.length;
    await work();
    await tablet.idle();
    return tablet.storage.writes.length - before;
  };
  await tablet.setSignal(false);
  const first = await writesOf(() => tablet.act(taskId, { action: 'start' }));
  await tablet.workspace.sender.sendAll(Array(1000).fill(report('')));
  const [delay] = tablet.records.all('delay');

  expect(await writesOf(() => tablet.act(taskId, { action: 'progress', qty: 1 }))).toBe(first);
  expect(await writesOf(() => tablet.syncNow())).toBe(1);
  tablet.workspace.view.rebuild();
  expect(tablet.records.get('delay', delay.id)).toBe(delay);
});
