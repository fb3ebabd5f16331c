import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { MINUTE } from '../../domain/time';
import { call, TestClient } from '../support/client';
import { setUpMine } from '../support/mine';
import { openSite } from './site';
import { Surge } from './Surge';

const complaintsOf = (...servers) =>
  servers.flatMap(({ logs }) => logs.filter((line) => !line.startsWith('{"level":30')));

it('a server that is killed again and again during a surge loses nothing acknowledged, and counts nothing twice', async () => {
  const site = await openSite();
  const surge = await Surge.gather(site);

  for (const after of [100, 300, 500]) {
    const server = await site.launch();
    await surge.send([server], { after, strike: () => server.kill('SIGKILL') });
    expect(surge.waiting).toBeGreaterThan(0);
    expect((await surge.compare()).lost).toBe(0);
  }

  const server = await site.launch();
  await surge.send([server]);
  await surge.expectWhole(server);
});

it('a server that loses PostgreSQL during a surge answers 503, and carries on when it is back', async () => {
  const site = await openSite();
  const surge = await Surge.gather(site);
  const server = await site.launch();

  for (const after of [100, 300, 500]) {
    await surge.send([server], { after, strike: site.link.cut });
    expect((await surge.compare()).lost).toBe(0);
    site.link.mend();
  }

  await surge.send([server]);
  expect(new Set(surge.failures)).toEqual(new Set([503]));
  await surge.expectWhole(server);
});

it('two processes that start together migrate once and share a surge, and one takes over when the other dies', async () => {
  const site = await openSite();
  const [first, second] = await Promise.all([site.launch(), site.launch()]);
  expect([...first.logs, ...second.logs].filter((line) => line.includes('"Migrated"'))).toHaveLength(1);
  const surge = await Surge.gather(site);
  const taps = surge.waiting;
  const board = await new TestClient(second, surge.supervisor.session).live();

  await surge.send([first, second], { after: 500, strike: () => first.kill('SIGKILL') });

  await surge.expectWhole(second);
  await expect.poll(() => board.events.filter(({ type }) => type === 'taskEntry.changed').length).toBe(taps);
  expect(complaintsOf(first, second)).toEqual([]);
});

it('SIGTERM during a surge answers every push that it stored, tells the sockets, and exits with 0', async () => {
  const site = await openSite();
  const surge = await Surge.gather(site);
  const server = await site.launch();
  const board = await new TestClient(server, surge.supervisor.session).live();

  const status = await surge.send([server], { after: 100, strike: () => server.kill('SIGTERM') });

  expect([status, await board.closed, complaintsOf(server)]).toEqual([0, 1001, []]);
  expect(await surge.compare()).toEqual({ lost: 0, unacknowledged: 0 });
});

it('a stop is clean despite a second signal, a device that went quiet mid-request, and a silent database', async () => {
  const site = await openSite();
  const server = await site.launch();
  const { supervisor, a } = await setUpMine(server);
  const [board, stuck] = [await supervisor.live(), await a.live()];
  stuck.socket.pause();
  onTestFinished(() => stuck.socket.terminate());
  const halfSent = connect(server.port, '127.0.0.1');
  halfSent.write(
    'POST /sync/push HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\nContent-Length: 9\r\nExpect: 100-continue\r\n\r\n',
  );
  await once(halfSent, 'data');
  site.link.silence();

  void server.kill('SIGTERM');
  await board.closed;

  // Under `npm start`, one comes from the terminal or service manager and another from npm.
  expect(await server.kill('SIGTERM')).toBe(0);
});

it('a mail server and a gateway that hang hold up only sign-in, and get what they missed after a crash', async () => {
  const site = await openSite();
  const pushed = [];
  const gateway = createServer(async (request, response) => {
    if (pushed.push(await json(request)) > 1) response.end('{}');
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gateway.close());
  const settings = { PUSH_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}` };
  const server = await site.launch(settings);
  const { manager, a, addTask, publish } = await setUpMine(server);
  await a.request('PUT', '/push-token', { token: 'tablet', platform: 'android' });
  const tablet = await a.live();

  site.smtp.setMode('slow');
  // More than the server has database connections.
  const signIns = Array.from({ length: 12 }, (_, i) =>
    call(server.url, 'POST', '/auth/start', { body: { email: `op${i}@mine.example` } }),
  );
  await manager.create('user', { email: 'kofi@mine.example', role: 'operator' });
  const taskId = await addTask();
  expect((await publish()).status).toBe('applied');
  await tablet.waitFor(({ type }) => type === 'notice.changed');
  await expect.poll(() => pushed).toHaveLength(1);
  expect((await a.act(taskId, { action: 'start' })).status).toBe('applied');
  expect(complaintsOf(server), 'nothing has had to time out yet').toEqual([]);

  await Promise.all([Promise.allSettled(signIns), server.kill('SIGKILL')]);
  const next = await site.launch(settings);
  expect(await call(next.url, 'POST', '/auth/start', { body: { email: a.user.email } })).toMatchObject({
    status: 503,
    body: { code: 'mail_failed', message: expect.stringContaining('could not be sent') },
  });

  site.smtp.setMode('up');
  await next.clock.advance(10 * MINUTE);
  await site.smtp.waitForMail('kofi@mine.example', /invited/);
  await expect.poll(() => pushed).toEqual([pushed[0], pushed[0]]);
});

it('a server that cannot reach its database says what to check, and exits with 1 to be started again', async () => {
  const site = await openSite();
  site.link.cut();
  await expect(site.launch()).rejects.toThrow(
    /status 1:\nCould not open the database.*Check DATABASE_URL\.$/,
  );
});
