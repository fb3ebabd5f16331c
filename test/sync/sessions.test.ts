import { expect, onTestFinished } from 'vitest';
import { DAY, HOUR, MINUTE, plus } from '../../domain/time';
import { call } from '../support/client';
import { setUpMine } from '../support/mine';
import { expectInStep, hears, onServer, test } from './shift';

const statusWith = async (server, token: string) =>
  (await call(server.url, 'GET', '/sync/pull', { token })).status;

test('calls refused together share one refresh, and its lost reply costs nothing 6 h later', async ({
  tablet,
  taskId,
}) => {
  await tablet.setSignal(false);
  await tablet.act(taskId, { action: 'start' });
  await tablet.pass(13 * HOUR);

  tablet.network.hasSignal = true;
  const { api } = tablet.workspace;
  tablet.network.once('/auth/refresh', async (_, forward) => {
    expect((await forward()).status).toBe(200);
    await tablet.idle();
    tablet.network.hasSignal = false;
    throw new Error('Lost');
  });
  await Promise.allSettled([api.push(tablet.workspace.outbox.pending()), api.pull(null)]);
  expect(tablet.network.sent('/auth/refresh')).toHaveLength(1);

  await tablet.pass(6 * HOUR);
  await tablet.setSignal(true);
  const [lost, second] = tablet.network.sent('/auth/refresh');
  expect(second.body).toEqual(lost.body);
  expect(tablet.state).toBe('synced');
});

test('a token is renewed while online, so that it outlasts a shift', async ({ tablet, server }) => {
  await tablet.pass(HOUR);
  await tablet.setSignal(false);
  await tablet.restart();
  expect(tablet.workspace.tokens.credentials.expiresAt).toBe(plus(server.clock.iso(), 12 * HOUR));
});

test('12 h past expiry with no signal, sign-in is required and the changes sync afterwards', async ({
  tablet,
  mine,
  server,
  taskId,
}) => {
  await tablet.setSignal(false);
  await tablet.act(taskId, { action: 'start' });
  await tablet.act(taskId, { action: 'complete', qty: 80 });
  await tablet.pass(DAY - MINUTE);
  expect(tablet.workspace.tokens.signInBy()).toBe(plus(server.clock.iso(), MINUTE));

  await tablet.pass(2 * MINUTE);
  const last = { reason: 'expired', email: mine.a.user.email, waiting: 2 };
  expect(tablet.session).toEqual({ state: 'signedOut', last: { ...last, sinceLaunch: true } });
  await tablet.setSignal(true);
  await tablet.restart();
  expect(tablet.session).toEqual({ state: 'signedOut', last: { ...last, sinceLaunch: false } });

  await tablet.signIn(mine.a.user.email);
  expect((await onServer(mine.supervisor)).get('task', taskId)).toMatchObject({
    status: 'done',
    actualQty: 80,
  });
});

test('turning the clock back does not extend the 12 h', async ({ tablet }) => {
  await tablet.setSignal(false);
  await tablet.pass(20 * HOUR);
  tablet.hardware.clock.error = -20 * HOUR;
  await tablet.restart();
  await tablet.pass(3 * HOUR);
  expect(tablet.session.state).toBe('signedIn');

  tablet.kill();
  await tablet.pass(HOUR + MINUTE);
  await tablet.start();
  expect(tablet.session).toMatchObject({ last: { reason: 'expired' } });
});

test('a tablet that was off for days and opens with signal needs no sign-in', async ({ tablet }) => {
  tablet.kill();
  await tablet.pass(4 * DAY);
  await tablet.start();
  expect(tablet.state).toBe('synced');
});

test('B sees nothing of A’s, and A’s changes go only when A signs in again', async ({
  tablet,
  mine,
  taskId,
}) => {
  let answerPull = () => {};
  tablet.network.once('/sync/pull', async (_, forward) => {
    const reply = await forward();
    await new Promise<void>((resolve) => (answerPull = resolve));
    return reply;
  });
  void tablet.workspace.sync.syncNow();
  await tablet.idle();
  await tablet.act(taskId, { action: 'start' });
  await tablet.act(taskId, { action: 'complete', qty: 80 });
  await tablet.app.auth.end('signedOut');
  expect(tablet.session).toEqual({
    state: 'signedOut',
    last: { reason: 'signedOut', email: null, waiting: 2, sinceLaunch: true },
  });

  await tablet.signIn(mine.b.user.email);
  answerPull();
  await tablet.syncNow();
  await expectInStep(tablet, mine.b);
  expect(tablet.waiting).toEqual([]);
  expect(tablet.hardware.notifications.shown).toEqual([]);
  expect((await onServer(mine.supervisor)).all('taskEntry')).toEqual([]);

  await tablet.app.auth.end('signedOut');
  await tablet.signIn(mine.a.user.email);
  expect((await onServer(mine.supervisor)).get('task', taskId)!.actualQty).toBe(80);
});

test.for(['phone', 'browser'] as const)(
  'a sign-out made offline in a %s is finished on reconnect',
  async (kind, { deviceOf, mine, server }) => {
    const device = await deviceOf(mine.a, kind);
    const { token } = device.workspace.tokens.credentials;
    await device.setSignal(false);
    await device.app.auth.end('signedOut');
    await device.restart();
    expect(device.session.state).toBe('signedOut');
    expect(await statusWith(server, token)).toBe(200);

    await device.setSignal(true);
    expect(await statusWith(server, token)).toBe(401);
  },
);

test('finishing A’s sign-out late leaves B’s cookie alone, even if the server had already heard', async ({
  deviceOf,
  mine,
}) => {
  const browser = await deviceOf(mine.a, 'browser');
  browser.network.once('/auth/sign-out', (_, forward) =>
    forward().then(() => Promise.reject(new Error('Lost'))),
  );
  await browser.app.auth.end('signedOut');
  await browser.signIn(mine.b.user.email);
  await browser.pass(13 * HOUR);

  expect(browser.network.sent('/auth/sign-out')).toHaveLength(2);
  expect(browser.state).toBe('synced');
});

test('the refresh token is only in the secure store on a phone, and only in the cookie in a browser', async ({
  tablet,
  deviceOf,
  mine,
}) => {
  const everything = (storage) => [...storage.values.values()].join();
  const { refreshToken } = tablet.workspace.tokens.credentials;
  expect(everything(tablet.hardware.keystore)).toContain(refreshToken);
  expect(everything(tablet.storage)).not.toContain(refreshToken);

  const browser = await deviceOf(mine.a, 'browser');
  expect(everything(browser.storage)).not.toContain(browser.network.cookie.split('=')[1]);
});

test('someone else’s cookie is never used for the user who is signed in', async ({ deviceOf, mine }) => {
  const browser = await deviceOf(mine.a, 'browser');
  browser.network.cookie = (await deviceOf(mine.manager, 'browser')).network.cookie;
  await browser.pass(13 * HOUR);
  expect(browser.session).toMatchObject({ last: { reason: 'refused' } });
});

test('a browser’s tabs follow its one user and share one refresh', async ({ deviceOf, mine }) => {
  const first = await deviceOf(mine.a, 'browser');
  const second = await first.openTab();
  onTestFinished(() => second.kill());
  await first.pass(13 * HOUR);
  expect(first.network.sent('/auth/refresh')).toHaveLength(1);
  expect([first.state, second.state]).toEqual(['synced', 'synced']);

  await first.app.auth.end('signedOut');
  await second.idle();
  expect(second.session.state).toBe('signedOut');
  await second.signIn(mine.b.user.email);
  expect(first.workspace.user.get().id).toBe(mine.b.user.id);
});

test('a tab that slept through a change of user does not sign the new one out', async ({
  deviceOf,
  mine,
}) => {
  const front = await deviceOf(mine.a, 'browser');
  const behind = await front.openTab();
  onTestFinished(() => behind.kill());
  await front.setSignal(false);
  behind.power.asleep = true;
  await front.app.auth.end('signedOut');
  await front.pass(20 * HOUR);
  front.network.hasSignal = true;
  await front.signIn(mine.b.user.email);
  await front.setSignal(false);
  await front.pass(5 * HOUR);

  expect(front.session.state).toBe('signedIn');
  expect(behind.workspace.user.get().id).toBe(mine.b.user.id);
});

test('a deactivated user is signed out at once', async ({ tablet, mine }) => {
  await mine.manager.send('user', 'update', mine.a.user.id, { active: false });
  await hears(tablet, () => tablet.session).toMatchObject({ last: { reason: 'refused' } });
});

test('someone with two invitations chooses between them', async ({ deviceOf, mine, server }) => {
  const other = await setUpMine(server);
  const invitation = { email: 'kofi@contractor.example', displayName: 'Kofi', role: 'operator' };
  for (const { manager } of [mine, other]) await manager.create('user', invitation);
  const device = await deviceOf(null);
  await device.app.auth.requestCode(invitation.email);
  const signIn = { email: invitation.email, code: server.codeFor(invitation.email) };

  await expect(device.app.auth.verify(signIn)).rejects.toMatchObject({
    failure: { code: 'choose_organization', organizations: { length: 2 } },
  });
  await device.app.auth.verify({ ...signIn, orgId: other.manager.user.orgId });
  expect(device.workspace.user.get().orgId).toBe(other.manager.user.orgId);
});

test('leaving waits for the Outbox, then leaves nothing on the device', async ({ tablet, mine, taskId }) => {
  await tablet.setSignal(false);
  await tablet.act(taskId, { action: 'start' });
  await expect(tablet.app.depart('leave')).rejects.toThrow('must reach the server first');

  tablet.network.hasSignal = true;
  await tablet.app.depart('leave');
  await tablet.idle();
  expect(tablet.session).toMatchObject({ last: { reason: 'left', waiting: 0 } });
  expect(tablet.storage.keys(mine.a.user.id)).toEqual([]);
  const records = await onServer(mine.manager);
  expect(records.get('user', mine.a.user.id)!.active).toBe(false);
  expect(records.get('task', taskId)!.startedAt).not.toBeNull();
});

test('the last Manager cannot leave, but can delete a mine with no tasks', async ({ deviceOf, mine }) => {
  const desk = await deviceOf(mine.manager);
  await expect(desk.app.depart('leave')).rejects.toThrow(/Manager/);
  await desk.app.depart('deleteOrganization');
  expect(desk.session).toMatchObject({ last: { reason: 'left' } });

  await desk.signIn(mine.manager.user.email);
  expect(desk.workspace.user.get().orgId).not.toBe(mine.manager.user.orgId);
});

test('a stopped device leaves no timer running', async ({ tablet }) => {
  tablet.app.stop();
  await tablet.idle();
  expect(tablet.hardware.clock.timerCount).toBe(0);
});
