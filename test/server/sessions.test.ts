import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { DAY, HOUR } from '../../domain/time';
import { call, signIn } from '../support/client';
import { setUpMine } from '../support/mine';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ settings: { trustProxy: 1 } })));
afterAll(() => server.stop());

const post = (path, options) => call(server.url, 'POST', path, options);
const refresh = (refreshToken) => post('/auth/refresh', { body: { refreshToken } });
const pullStatus = async (token) => (await call(server.url, 'GET', '/sync/pull', { token })).status;
const someone = () => signIn(server, `${randomUUID()}@mine.example`);

async function inBrowser(headers = {}) {
  const email = `${randomUUID()}@mine.example`;
  await post('/auth/start', { body: { email } });
  const reply = await post('/auth/verify', {
    headers,
    body: { email, code: server.codeFor(email), useCookie: true },
  });
  const setCookie = reply.headers.get('set-cookie')!;
  return { ...reply.body, setCookie, headers: { cookie: setCookie.split(';')[0] } };
}

it('a token lasts 12 hours and a refresh token 30 days', async () => {
  const { token, refreshToken } = (await someone()).session;
  server.clock.advance(12 * HOUR - 1);
  expect(await pullStatus(token)).toBe(200);
  server.clock.advance(1);
  expect(await pullStatus(token)).toBe(401);
  server.clock.advance(29 * DAY);
  expect((await refresh(refreshToken)).status).toBe(200);
  server.clock.advance(12 * HOUR);
  expect((await refresh(refreshToken)).body.code).toBe('session_ended');
});

it('a refresh token works until its successor is used, because a reply may be lost', async () => {
  const first = (await someone()).session.refreshToken;
  const lost = (await refresh(first)).body;
  server.clock.advance(6 * HOUR);
  const second = (await refresh(first)).body;

  const third = (await refresh(second.refreshToken)).body;

  expect([(await refresh(first)).status, (await refresh(lost.refreshToken)).status]).toEqual([401, 401]);
  expect([await pullStatus(second.token), await pullStatus(third.token)]).toEqual([200, 200]);
});

it('a browser gets its refresh token only as a cookie, Secure under HTTPS', async () => {
  const { refreshToken, setCookie, headers, user } = await inBrowser();
  expect(refreshToken).toBeNull();
  expect(setCookie).toMatch(/Path=\/auth;.*HttpOnly; SameSite=Strict$/);
  expect((await inBrowser({ 'x-forwarded-proto': 'https' })).setCookie).toContain('Secure');

  const renewed = await post('/auth/refresh', { headers });
  expect(renewed.body).toMatchObject({ refreshToken: null, user });
  expect(renewed.headers.get('set-cookie')).not.toContain(headers.cookie);
  expect((await post('/auth/refresh', { headers, body: { userId: randomUUID() } })).status).toBe(401);
});

it('signing out ends that session alone, even with a token that has expired', async () => {
  const tablet = await someone();
  const phone = await signIn(server, tablet.user.email);
  server.clock.advance(13 * HOUR);

  expect((await post('/auth/sign-out', { token: tablet.token })).status).toBe(204);

  expect((await refresh(tablet.session.refreshToken)).status).toBe(401);
  expect((await refresh(phone.session.refreshToken)).status).toBe(200);
});

it("a late sign-out leaves the next user's cookie alone, and their own clears it", async () => {
  const [previous, next] = [await inBrowser(), await inBrowser()];

  const late = await post('/auth/sign-out', { token: previous.token, headers: next.headers });
  expect(late.headers.get('set-cookie')).toBeNull();
  expect([await pullStatus(previous.token), await pullStatus(next.token)]).toEqual([401, 200]);

  const own = await post('/auth/sign-out', { headers: next.headers });
  expect(own.headers.get('set-cookie')).toMatch(/^caplamp_refresh=;/);
  expect(await pullStatus(next.token)).toBe(401);
});

it('deactivation and a change of email end sessions at once, and signing in again does not revive them', async () => {
  const { manager, a, b } = await setUpMine(server);
  await manager.send('user', 'update', a.user.id, { active: false });
  await manager.send('user', 'update', b.user.id, { email: `new.${b.user.email}` });
  expect([await pullStatus(a.token), await pullStatus(b.token)]).toEqual([401, 401]);

  await manager.send('user', 'update', a.user.id, { active: true });
  await signIn(server, a.user.email);
  await signIn(server, `new.${b.user.email}`);

  for (const { session } of [a, b]) {
    expect([await pullStatus(session.token), (await refresh(session.refreshToken)).status]).toEqual([
      401, 401,
    ]);
  }
});
