import { expect, onTestFinished } from 'vitest';
import { expectInStep, hears, onServer, test } from './shift';

test('a tap reaches the board through the socket alone, and outlasts a restart', async ({
  deviceOf,
  mine,
  taskId,
}) => {
  const board = await deviceOf(mine.supervisor);
  const untouched = board.records.get('user', mine.b.user.id);
  const pulls = board.network.sent('/sync/pull').length;
  await mine.a.act(taskId, { action: 'start' });

  await hears(board, () => board.records.get('task', taskId)!.status).toBe('in_progress');
  expect(board.network.sent('/sync/pull')).toHaveLength(pulls);
  expect(board.records.get('user', mine.b.user.id)).toBe(untouched);
  await board.pass(1000);
  await board.setSignal(false);
  await board.restart();
  await expectInStep(board, mine.supervisor);
});

test('when the socket goes silent the board stops saying Live, polls, reconnects and catches up', async ({
  deviceOf,
  mine,
  taskId,
}) => {
  const board = await deviceOf(mine.supervisor);
  board.network.liveIsSilent = true;
  await board.pass(19_000);
  expect(board.link.live).toBe(true);
  await board.pass(2000);
  expect(board.link.live).toBe(false);

  for (const qty of [10, 20]) {
    await mine.a.act(taskId, { action: 'progress', qty });
    await board.pass(14_000);
    expect(board.records.get('task', taskId)!.actualQty).not.toBe(qty);
    await board.pass(1000);
    expect(board.records.get('task', taskId)!.actualQty).toBe(qty);
    expect(board.link.live).toBe(false);
  }

  await mine.a.act(taskId, { action: 'complete', qty: 30 });
  await board.pass(21_000);
  board.network.liveIsSilent = false;
  await board.pass(4000);
  expect(board.link.live).toBe(true);
  await expectInStep(board, mine.supervisor);
});

test('a late event neither takes a record back nor brings back a removed one', async ({
  tablet,
  mine,
  taskId,
}) => {
  const stale = tablet.records.get('task', taskId)!;
  await mine.supervisor.act(taskId, { action: 'assign', priority: 1 });
  await tablet.syncNow();
  tablet.network.say([{ type: 'task.changed', record: stale }]);
  await tablet.pass(1000);
  expect(tablet.records.get('task', taskId)!.priority).toBe(1);

  await mine.supervisor.act(taskId, { action: 'assign', operatorId: mine.b.user.id });
  await tablet.syncNow();
  const seen = new Set();
  tablet.workspace.view.records.subscribe(() => seen.add(tablet.records.get('task', taskId)));
  tablet.network.say([{ type: 'task.changed', record: { ...stale, version: 99 } }]);
  await tablet.pass(1000);
  expect([...seen]).toEqual([undefined]);
});

test('a late removal of a task that has come back is put right by a pull', async ({
  tablet,
  mine,
  taskId,
}) => {
  tablet.network.say([{ type: 'task.removed', id: taskId }]);
  await tablet.pass(1000);
  await expectInStep(tablet, mine.a);
});

test('a burst of events reaches the screens as two changes, not fifty', async ({
  deviceOf,
  mine,
  taskId,
}) => {
  const board = await deviceOf(mine.supervisor);
  const task = board.records.get('task', taskId)!;
  let redraws = 0;
  board.workspace.view.records.subscribe(() => redraws++);
  for (let n = 1; n <= 50; n++) {
    board.network.say([
      { type: 'task.changed', record: { ...task, version: task.version + n, actualQty: n } },
    ]);
  }
  await board.pass(100);

  expect(redraws).toBe(2);
  expect(board.records.get('task', taskId)!.actualQty).toBe(50);
});

test('an unknown field, entity, event or delay category is carried along', async ({ tablet, mine }) => {
  tablet.network.liveIsSilent = true;
  await mine.a.create('delay', { category: 'other', note: '' });
  tablet.network.once('/sync/pull', async (_, forward) => {
    const reply = await forward();
    Object.assign(reply.body.changes.delay[0], { category: 'seismic_event', magnitude: { local: 2 } });
    Object.assign(reply.body.changes, { blastPlan: [{ key: 1 }] });
    Object.assign(reply.body.removed, { blastPlan: [2] });
    return reply;
  });
  await tablet.syncNow();
  tablet.network.say([{ type: 'blastPlan.changed', record: {} }, { type: 'siren' }]);
  expect(tablet.link).toMatchObject({ health: 'good', live: true });

  await tablet.restart();
  expect(tablet.records.all('delay')).toMatchObject([{ category: 'seismic_event', magnitude: { local: 2 } }]);
  expect(tablet.hardware.reports).toEqual([]);
});

test.for([
  ['a promoted operator', 'b', 'supervisor'],
  ['a demoted supervisor', 'supervisor', 'operator'],
] as const)(
  '%s ends with exactly what the new role may see, and keeps the Outbox',
  async ([, who, role], { deviceOf, mine, taskId }) => {
    const device = await deviceOf(mine[who]);
    await device.setSignal(false);
    await device.send({ entity: 'delay', op: 'create', payload: { category: 'other', note: 'Pump noisy' } });
    await mine.manager.send('user', 'update', mine[who].user.id, { role });
    await device.setSignal(true);
    await device.setSignal(false);
    await device.restart();

    expect(device.workspace.user.get().role).toBe(role);
    expect(device.records.all('task').map(({ id }) => id)).toEqual(role === 'operator' ? [] : [taskId]);
    expect(device.records.all('delay')).toMatchObject([{ note: 'Pump noisy' }]);
    await expectInStep(device, mine[who]);
  },
);

test('a pull that loses signal between pages shows none of them, then goes on from there', async ({
  tablet,
  mine,
  taskId,
}) => {
  tablet.network.liveIsSilent = true;
  await mine.a.act(taskId, { action: 'start' });
  let cursor = '';
  tablet.network.once('/sync/pull', async (_, forward) => {
    const { body } = await forward();
    cursor = body.cursor;
    tablet.network.hasSignal = false;
    return { status: 200, body: { ...body, more: true } };
  });
  await tablet.syncNow();
  expect(tablet.records.get('task', taskId)!.status).toBe('planned');

  tablet.network.requests.length = 0;
  await tablet.setSignal(true);
  expect(tablet.network.requests[0].path).toContain(encodeURIComponent(cursor));
  await expectInStep(tablet, mine.a);
});

test('a notice is raised once over socket, pull, tabs and a restart, and its receipt is sent', async ({
  deviceOf,
  mine,
  taskId,
}) => {
  const tab = await deviceOf(mine.a, 'browser');
  const other = await tab.openTab();
  onTestFinished(() => other.kill());
  const { shown } = tab.hardware.notifications;
  await mine.supervisor.act(taskId, { action: 'assign', priority: 1 });
  await hears(tab, () => shown.length).toBe(2);
  await other.syncNow();
  await tab.restart();

  expect(shown).toMatchObject([{ title: 'Shift plan published' }, { title: 'Task changed', taskId }]);
  const notices = (await onServer(mine.supervisor)).all('notice');
  expect(notices.map(({ deliveredAt }) => deliveredAt)).toEqual([expect.any(String), expect.any(String)]);
});

test('with notifications denied a notice still arrives, and its waiting receipt is not an unsynced change', async ({
  tablet,
  mine,
  taskId,
}) => {
  const { notifications, events } = tablet.hardware;
  notifications.permission = 'denied';
  tablet.network.liveIsSilent = true;
  tablet.network.once('/sync/push', () => Promise.reject(new Error('Lost')));
  await mine.supervisor.act(taskId, { action: 'cancel' });
  events.push.fire();
  await tablet.idle();

  expect(tablet.records.get('task', taskId)!.status).toBe('cancelled');
  expect(notifications.shown).toHaveLength(1);
  expect(tablet.storage.keys('/outbox/')).toHaveLength(1);
  expect(tablet.waiting).toEqual([]);
});

test('the push token is registered once for each user, and again after a failure', async ({
  deviceOf,
  mine,
}) => {
  const tablet = await deviceOf(null);
  tablet.hardware.notifications.token = 'device-token';
  tablet.network.once('/push-token', () => Promise.reject(new Error('Lost')));
  await tablet.signIn(mine.a.user.email);
  await tablet.syncNow();
  await tablet.syncNow();
  expect(tablet.network.sent('/push-token')).toHaveLength(2);

  await tablet.app.auth.end('signedOut');
  await tablet.signIn(mine.b.user.email);
  expect(tablet.network.sent('/push-token').slice(2)).toMatchObject([
    {
      token: tablet.workspace.tokens.credentials.token,
      body: { token: 'device-token', platform: 'android' },
    },
  ]);
  expect(tablet.hardware.reports).toEqual([]);
});

test('a push token that the phone could not get at first is registered once it can', async ({ tablet }) => {
  expect(tablet.network.sent('/push-token')).toEqual([]);
  tablet.hardware.notifications.token = 'device-token';
  await tablet.syncNow();
  expect(tablet.network.sent('/push-token')).toMatchObject([{ body: { token: 'device-token' } }]);
});
