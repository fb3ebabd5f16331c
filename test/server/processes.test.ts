import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { call, TestClient } from '../support/client';
import { createTestDatabase } from '../support/database';
import { setUpMine } from '../support/mine';
import { startTestServer, type TestServer } from '../support/server';
import { startDatabaseLink } from '../support/serverLink';

let database;
let server: TestServer;
let twin: TestServer;
beforeAll(async () => {
  database = await createTestDatabase();
  [server, twin] = await Promise.all([1, 2].map(() => startTestServer({ databaseUrl: database.url })));
});
afterAll(() => Promise.all([server.stop(), twin.stop()]).then(database.drop));

const crew = (client, name) => client.item('crew', 'create', randomUUID(), { name });
const crewNames = ({ records }) =>
  records
    .all('crew')
    .map(({ name }) => name)
    .sort();

it('two processes apply each item once, and a device that pulls from both meanwhile misses none', async () => {
  const { manager, supervisor } = await setUpMine(server);
  const senders = [manager, new TestClient(twin, manager.session)];
  const names = Array.from({ length: 30 }, (_, i) => `Crew ${i}`).sort();

  for (const [i, name] of names.entries()) {
    const item = crew(manager, name);
    supervisor.server = i % 2 ? twin : server;
    const pushes = senders.map((sender) => sender.push([item, crew(sender, name)]));
    await supervisor.pull();
    expect((await Promise.all(pushes)).flat().map(({ code }) => code)).toEqual([
      undefined,
      'duplicate',
      undefined,
      'duplicate',
    ]);
  }

  await supervisor.pull();
  expect(crewNames(supervisor)).toEqual(names);
  expect([...server.complaints(), ...twin.complaints()]).toEqual([]);
});

it('a process that has just started goes on from an old cursor, removals included', async () => {
  const { supervisor, a, b, addTask, publish } = await setUpMine(server);
  const id = await addTask();
  await publish();
  await a.pull();
  await supervisor.act(id, { action: 'assign', operatorId: b.user.id });
  const restarted = await startTestServer(server);
  onTestFinished(restarted.stop);

  a.server = restarted;

  expect(await a.pullPage()).toMatchObject({ reset: false, removed: { task: [id] } });
});

it('a database restored to before a cursor is noticed, also once it has been written past it', async () => {
  const { manager, supervisor, a } = await setUpMine(server);
  const { orgId } = manager.user;
  const [saved] = await server.sql('SELECT seq, mark FROM sync_heads WHERE org_id = $1', [orgId]);
  await manager.push([crew(manager, 'Lost')]);
  await Promise.all([supervisor.pull(), a.pull()]);
  const board = await supervisor.live();

  await server.sql(
    `WITH crews AS (DELETE FROM crews WHERE org_id = $1), commits AS (DELETE FROM commits WHERE org_id = $1 AND seq > $2)
     UPDATE sync_heads SET seq = $2, mark = $3 WHERE org_id = $1`,
    [orgId, saved.seq, saved.mark],
  );

  expect((await a.pullPage()).reset).toBe(true);
  await manager.push([crew(manager, 'One')]);
  await manager.push([crew(manager, 'Two')]);
  expect((await supervisor.pullPage()).reset).toBe(true);
  expect([crewNames(a), crewNames(supervisor)]).toEqual([[], ['One', 'Two']]);
  expect(await board.closed).toBe(1013);
});

it('without its database the server answers 503 and rejects nothing, then carries on by itself', async () => {
  const link = await startDatabaseLink(database.url);
  const cutOff = await startTestServer({ databaseUrl: link.url });
  onTestFinished(() => cutOff.stop().then(link.close));
  const { manager } = await setUpMine(cutOff);
  const items = [crew(manager, 'Patient')];

  link.cut();
  expect((await call(cutOff.url, 'GET', '/health')).status).toBe(503);
  expect(await manager.request('POST', '/sync/push', { items })).toMatchObject({
    status: 503,
    body: { code: 'unavailable' },
  });

  link.mend();
  expect((await call(cutOff.url, 'GET', '/health')).status).toBe(204);
  expect(await manager.push(items)).toMatchObject([{ status: 'applied' }]);
});

it('stopping closes the sockets and finishes the request in hand', async () => {
  let release;
  const stopping = await startTestServer({
    ...server,
    mailer: {
      send: ({ to }) =>
        to === 'slow@mine.example' ? new Promise((resolve) => (release = resolve)) : Promise.resolve(),
    },
  });
  const { supervisor } = await setUpMine(server);
  const board = await new TestClient(stopping, supervisor.session).live();
  const inHand = call(stopping.url, 'POST', '/auth/start', { body: { email: 'slow@mine.example' } });
  await expect.poll(() => release).toBeDefined();

  const stopped = stopping.stop();
  expect(await board.closed).toBe(1001);
  release();

  expect((await inHand).status).toBe(202);
  await stopped;
});
