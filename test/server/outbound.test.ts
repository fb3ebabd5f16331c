import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { createGorushSender } from '../../server/outbound/gorush';
import { signIn } from '../support/client';
import { setUpMine } from '../support/mine';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let gateway;
let received;
let gatewayStatus;
let refusingInvitations;

beforeAll(async () => {
  gateway = express()
    .post('/api/push', express.json(), ({ body }, response) => {
      if (gatewayStatus === 200) received.push(...body.notifications);
      response.status(gatewayStatus).json({ counts: body.notifications.length, logs: [], success: 'ok' });
    })
    .listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  server = await startTestServer({
    pushSender: createGorushSender(`http://127.0.0.1:${gateway.address().port}`, 'example.mine.caplamp'),
    mailer: {
      async send(mail) {
        if (refusingInvitations && mail.subject.includes('invited')) throw new Error('421 Try later');
        server.mails.push(mail);
      },
    },
  });
});
beforeEach(() => void ([received, gatewayStatus, refusingInvitations] = [[], 200, false]));
afterAll(() => server.stop().then(() => gateway.close()));

const register = (client, token, platform = 'android') =>
  client.request('PUT', '/push-token', { token, platform });
const invitationsTo = (ending) =>
  server.mails.filter(({ to, subject }) => to.endsWith(ending) && subject.includes('invited'));

describe('the push gateway', () => {
  it("is sent each notice of a Publish and a reassignment once, in Gorush's format", async () => {
    const { supervisor, a, b, addTask, publish } = await setUpMine(server);
    await Promise.all([register(a, 'tablet-a'), register(b, 'phone-b', 'ios')]);
    const taskId = await addTask();

    await publish();
    await supervisor.act(taskId, { action: 'assign', operatorId: b.user.id });
    await server.catchUp();

    await b.pull();
    const [notice] = b.records.all('notice');
    expect(received.map(({ tokens, platform }) => `${tokens} ${platform}`).sort()).toEqual([
      'phone-b 1',
      'tablet-a 2',
      'tablet-a 2',
    ]);
    expect(received.find(({ platform }) => platform === 1)).toMatchObject({
      message: notice.text,
      topic: 'example.mine.caplamp',
      data: { noticeId: notice.id, taskId },
    });
  });

  it('being down does not hold up Publish, and is tried again', async () => {
    const { a, addTask, publish } = await setUpMine(server);
    await register(a, 'patient');
    await addTask();
    gatewayStatus = 503;

    expect((await publish()).status).toBe('applied');
    await server.catchUp();
    gatewayStatus = 200;
    server.clock.advance(5000);
    await server.catchUp();

    expect(received).toMatchObject([{ tokens: ['patient'] }]);
  });

  it('is sent nothing for a tablet that has passed to someone else, or been signed out of', async () => {
    const { a, b, addTask, publish } = await setUpMine(server);
    const second = await signIn(server, a.user.email);
    await Promise.all([register(a, 'shared'), register(second, 'left-behind')]);
    expect((await register(b, 'shared')).status).toBe(204);
    await second.request('POST', '/auth/sign-out');
    await addTask();

    await publish();
    await server.catchUp();

    expect(received).toEqual([]);
  });
});

describe('invitation mail', () => {
  it('carries the address, waits for a mail server that is down, and follows a corrected email', async () => {
    const manager = await signIn(server, 'manager@waiting.example');
    refusingInvitations = true;
    const id = await manager.create('user', { email: 'typo@waiting.example', role: 'supervisor' });
    await manager.send('user', 'update', id, { email: 'ama@waiting.example' });
    await server.catchUp();

    refusingInvitations = false;
    server.clock.advance(MINUTE);
    await server.catchUp();
    await manager.send('user', 'update', id, { displayName: 'Ama' });
    await server.catchUp();

    expect(invitationsTo('@waiting.example')).toMatchObject([
      { to: 'ama@waiting.example', text: expect.stringContaining('http://caplamp.mine.example') },
    ]);
  });

  it('stops at 1,000 a day; the rest can already sign in, and are mailed the next day', async () => {
    const manager = await signIn(server, 'manager@large.example');
    const items = Array.from({ length: 1003 }, (_, i) =>
      manager.item('user', 'create', randomUUID(), { email: `op${i}@large.example`, role: 'operator' }),
    );
    for (let i = 0; i < items.length; i += 500) await manager.push(items.slice(i, i + 500));

    await server.catchUp();
    expect(invitationsTo('@large.example')).toHaveLength(1000);
    expect((await signIn(server, 'op1002@large.example')).user.role).toBe('operator');

    server.clock.advance(DAY);
    await server.catchUp();
    expect(invitationsTo('@large.example')).toHaveLength(1002);
  });
});
