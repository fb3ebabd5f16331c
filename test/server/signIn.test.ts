import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { HOUR, MINUTE } from '../../domain/time';
import { createSmtpMailer } from '../../server/outbound/smtpMailer';
import { call, signIn } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';
import { startTestSmtp } from '../support/smtp';

let server: TestServer;
let twin: TestServer;
beforeAll(async () => {
  server = await startTestServer({ settings: { trustProxy: 1 } });
  twin = await startTestServer({
    ...server,
    settings: { trustProxy: 1, signupDomains: ['allowed.example'] },
  });
});
afterAll(() => twin.stop().then(server.stop));

const newEmail = () => `${randomUUID().slice(0, 6)}@mine.example`;
const start = (email, address = '192.0.2.1', { url } = server) =>
  call(url, 'POST', '/auth/start', { body: { email }, headers: { 'x-forwarded-for': address } });
const verify = (body, { url } = server) => call(url, 'POST', '/auth/verify', { body });
const onBoth = (times, send) =>
  Promise.all(Array.from({ length: times }, (_, i) => send(i % 2 ? twin : server, i)));
const count = (replies, status) => replies.filter((reply) => reply.status === status).length;

async function codeFor(email = newEmail()) {
  await start(email);
  return { email, code: server.codeFor(email) };
}

async function inviting(email) {
  const manager = await signIn(server, newEmail());
  const id = await manager.create('user', { email, displayName: 'Kofi', role: 'operator' });
  return { manager, id, orgId: manager.user.orgId };
}

describe('codes', () => {
  it('go out by SMTP, and a mail server that is down is reported and locks nobody out', async () => {
    const smtp = await startTestSmtp();
    const mailing = await startTestServer({
      ...server,
      mailer: createSmtpMailer(smtp.url, 'caplamp@mine.example'),
    });
    onTestFinished(() => mailing.stop().then(smtp.close));
    const email = newEmail();

    smtp.setMode('down');
    for (let i = 0; i < 6; i++) {
      expect(await start(email, undefined, mailing)).toMatchObject({
        status: 503,
        body: { code: 'mail_failed' },
      });
    }
    smtp.setMode('up');
    expect((await start(email, undefined, mailing)).status).toBe(202);

    const { body } = await verify({ email, code: await smtp.waitForCode(email) });
    expect(body.user).toMatchObject({ email, role: 'manager' });
  });

  it('work once, even when tried in parallel on two processes', async () => {
    const request = await codeFor(`${randomUUID()}@allowed.example`);
    const replies = await onBoth(6, (target) => verify(request, target));
    expect([count(replies, 200), count(replies, 401)]).toEqual([1, 5]);
  });

  it('last ten minutes', async () => {
    const [prompt, tardy] = [await codeFor(), await codeFor()];
    server.clock.advance(10 * MINUTE - 1);
    expect((await verify(prompt)).status).toBe(200);
    server.clock.advance(1);
    expect((await verify(tardy)).body.code).toBe('wrong_code');
  });

  it.each([
    [4, 200],
    [5, 401],
    [30, 401],
  ])('answer the right code after %i parallel wrong ones with %i', async (tries, status) => {
    const { email, code } = await codeFor();
    await onBoth(tries, (target, i) => verify({ email, code: String(i) }, target));

    expect((await verify({ email, code })).status).toBe(status);
    expect(await server.sql('SELECT wrong_tries FROM sign_in_codes WHERE email = $1', [email])).toEqual([
      { wrong_tries: Math.min(tries, 5) },
    ]);
  });

  it('are limited to 5 an hour for an email from one address and 20 from anywhere, across processes', async () => {
    const email = newEmail();
    const here = await onBoth(9, (target) => start(email, '192.0.2.2', target));
    const anywhere = await onBoth(20, (target, i) => start(email, `198.51.100.${i}`, target));

    expect([count(here, 202), count(anywhere, 202)]).toEqual([5, 15]);
    expect(here.find(({ status }) => status === 429).body.message).toContain('5 codes an hour');
    server.clock.advance(HOUR);
    expect((await start(email, '192.0.2.2')).status).toBe(202);
  });

  it('count toward the limits even when they signed someone in', async () => {
    const email = newEmail();
    for (let i = 0; i < 5; i++) expect((await verify(await codeFor(email))).status).toBe(200);
    expect((await start(email)).body.code).toBe('too_many_codes');
  });

  it('reach a whole mine behind one address, up to 1,000 an hour', async () => {
    await server.sql(
      `INSERT INTO sign_in_codes (email, address, code_hash, created_at)
       SELECT n || '@mine.example', '192.0.2.3', '', $1 FROM generate_series(1, 990) n`,
      [server.clock.iso()],
    );
    expect(count(await onBoth(14, (target) => start(newEmail(), '192.0.2.3', target)), 202)).toBe(10);
  });

  it('and tokens are neither stored nor logged in the clear', async () => {
    const { email, code } = await codeFor();
    const { token, refreshToken } = (await verify({ email, code })).body;
    const rows = await server.sql(
      `SELECT encode(code_hash, 'escape') FROM sign_in_codes
       UNION ALL SELECT encode(token_hash || refresh_hash, 'escape') FROM session_tokens`,
    );
    for (const secret of [code, token, refreshToken])
      expect(JSON.stringify([rows, server.logs])).not.toContain(secret);
  });
});

describe('organizations', () => {
  it('are separate for strangers who share a domain, each in the zone of its first device', async () => {
    const people = [
      await signIn(server, newEmail(), { timeZone: 'Africa/Lusaka' }),
      await signIn(server, newEmail(), { timeZone: 'Nowhere' }),
    ];
    await Promise.all(people.map((person) => person.pull()));

    expect(people.map(({ records }) => records.all('user').length)).toEqual([1, 1]);
    expect(people.map(({ records }) => records.all('mine')[0].timeZone)).toEqual(['Africa/Lusaka', 'UTC']);
  });

  it('take in an invited email whatever its case and spaces', async () => {
    const { id } = await inviting('Op1@Mine.example');
    expect((await signIn(server, 'op1@mine.example ')).user).toMatchObject({
      id,
      role: 'operator',
      invited: false,
    });
  });

  it('are offered as a choice when several invite, and the same code then joins one for good', async () => {
    const email = newEmail();
    const [first, second] = [await inviting(email), await inviting(email)];
    const request = await codeFor(email);

    const { status, body } = await verify(request);
    expect([status, body.code]).toEqual([409, 'choose_organization']);
    expect(body.organizations.map(({ id }) => id).sort()).toEqual([first.orgId, second.orgId].sort());
    expect((await verify({ ...request, orgId: randomUUID() })).status).toBe(409);
    expect((await verify({ ...request, orgId: second.orgId })).body.user.id).toBe(second.id);
    expect((await signIn(server, email, { orgId: first.orgId })).user.id).toBe(second.id);
  });

  it('free an email when its person leaves, and cannot take it back by reactivating', async () => {
    const email = newEmail();
    const old = await inviting(email);
    await (await signIn(server, email)).send('user', 'update', old.id, { active: false });
    const next = await inviting(email);
    await signIn(server, email);

    expect((await old.manager.send('user', 'update', old.id, { active: true })).status).toBe('applied');
    expect((await signIn(server, email)).user.id).toBe(next.id);
  });

  it('can be deleted by someone who signed in before their invitation', async () => {
    const early = await signIn(server, newEmail());
    const { id } = await inviting(early.user.email);
    await early.create('attendance');
    await early.pull();
    const live = await early.live();

    expect((await early.send('mine', 'delete', early.records.all('mine')[0].id)).status).toBe('applied');

    await live.closed;
    expect((await early.get('/sync/pull')).status).toBe(401);
    expect((await signIn(server, early.user.email)).user.id).toBe(id);
  });

  it('are started only from SIGNUP_DOMAINS, while anyone may be invited', async () => {
    const founder = await signIn(twin, 'founder@allowed.example');
    await expect(signIn(twin, 'other@not-allowed.example')).rejects.toThrow('signup_closed');
    await founder.create('user', { email: 'other@not-allowed.example', role: 'operator' });
    expect((await signIn(twin, 'other@not-allowed.example')).user.orgId).toBe(founder.user.orgId);
  });
});
