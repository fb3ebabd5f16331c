import { expect } from 'vitest';
import { plus } from '../../domain/time';
import { never } from '../support/deviceStorage';
import { test, unavailable } from './shift';

const refusePushes = async ({ path }, forward) => (path === '/sync/push' ? unavailable : forward());

test('after a 503 a change is sent again by itself in 5 s, backing off to 5 min', async ({
  tablet,
  server,
  taskId,
}) => {
  tablet.network.intercept = refusePushes;
  await tablet.act(taskId, { action: 'start' });
  await tablet.idle();

  for (const [tries, seconds] of [5, 10, 20, 40, 80, 160, 300, 300].entries()) {
    expect(tablet.link.nextTryAt).toBe(plus(server.clock.iso(), seconds * 1000));
    for (let waited = 0; waited < seconds; waited += 5) {
      expect(tablet.waiting).toMatchObject([{ tries: tries + 1, lastError: 'The database is away' }]);
      tablet.network.say([{ type: 'heartbeat' }]);
      await tablet.pass(5000);
    }
  }
  expect(tablet.state).toBe('serverError');
  expect(tablet.hardware.reports).toMatchObject([{ context: 'Sync' }]);

  tablet.network.intercept = null;
  await tablet.pass(300_000);
  expect(tablet.state).toBe('synced');
  expect(tablet.link).toMatchObject({ nextTryAt: null, lastSyncAt: server.clock.iso() });
});

test.for([
  ['reconnecting', (tablet) => tablet.hardware.events.network.fire()],
  ['coming to the foreground', (tablet) => tablet.hardware.events.foreground.fire()],
  ['Sync now', (tablet) => tablet.syncNow()],
] as const)('%s skips the wait', async ([, prompt], { tablet, taskId }) => {
  tablet.network.once('/sync/push', async () => unavailable);
  await tablet.act(taskId, { action: 'start' });
  await tablet.idle();
  expect(tablet.waiting).toHaveLength(1);

  await prompt(tablet);
  await tablet.idle();
  expect(tablet.state).toBe('synced');
});

test('a call times out after 15 s, and each item keeps its own tries over a restart', async ({
  tablet,
  taskId,
}) => {
  tablet.network.intercept = never;
  await tablet.act(taskId, { action: 'start' });
  await tablet.pass(14_999);
  expect(tablet.waiting).toMatchObject([{ tries: 0, lastError: null }]);
  await tablet.pass(1);
  await tablet.act(taskId, { action: 'progress', qty: 10 });
  await tablet.restart();

  expect(tablet.waiting).toMatchObject([
    { tries: 1, lastError: expect.stringContaining('15 seconds') },
    { tries: 0, lastError: null },
  ]);
  expect(tablet.hardware.reports).toEqual([]);
});

test('signal that returns unannounced is found within 15 s, however long the backoff', async ({
  tablet,
  taskId,
}) => {
  await tablet.setSignal(false);
  await tablet.act(taskId, { action: 'start' });
  for (let tries = 0; tries < 8; tries++) await tablet.pass(300_000);

  tablet.network.hasSignal = true;
  await tablet.pass(15_000);
  expect(tablet.state).toBe('synced');
  expect(tablet.link.live).toBe(true);
});

test('orders still arrive while the server refuses pushes', async ({ tablet, mine, taskId }) => {
  tablet.network.intercept = refusePushes;
  tablet.network.liveIsSilent = true;
  await mine.supervisor.act(taskId, { action: 'assign', priority: 1 });
  await tablet.act(taskId, { action: 'start' });
  await tablet.idle();

  expect(tablet.records.get('task', taskId)).toMatchObject({ priority: 1, status: 'in_progress' });
});

test.for([
  ['a portal’s 200 page', { status: 200, body: '<html>Welcome</html>' }, 'noSignal'],
  ['a portal’s 401 page', { status: 401, body: '<html>Log in</html>' }, 'noSignal'],
  ['a gateway’s own 401', { status: 401, body: { code: 'unauthorized', message: 'No key' } }, 'serverError'],
  ['a proxy’s 502 page', { status: 502, body: '<html>Bad gateway</html>' }, 'serverError'],
  ['a reply with no verdicts', { status: 200, body: { results: [] } }, 'serverError'],
  [
    'another item’s verdict',
    { status: 200, body: { results: [{ id: 'x', status: 'applied' }] } },
    'serverError',
  ],
] as const)(
  '%s takes nothing from the Outbox and signs nobody out',
  async ([, reply, state], { tablet, taskId }) => {
    tablet.network.intercept = async () => reply;
    await tablet.act(taskId, { action: 'start' });
    await tablet.syncNow();
    expect(tablet.state).toBe(state);
    expect(tablet.waiting).toHaveLength(1);

    tablet.network.intercept = null;
    await tablet.syncNow();
    expect(tablet.state).toBe('synced');
  },
);
