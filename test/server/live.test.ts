import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MINUTE } from '../../domain/time';
import { openLive, TestClient } from '../support/client';
import { setUpMine } from '../support/mine';
import { startTestServer, type TestServer } from '../support/server';
import { startDatabaseLink } from '../support/serverLink';

let server: TestServer;
let twin: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  twin = await startTestServer(server);
});
afterAll(() => twin.stop().then(server.stop));

const ofType = (wanted) => (event) => event.type === wanted;
const aboutTasks = ({ events }) => events.map(({ type }) => type).filter((type) => type.startsWith('task'));

describe.each(['the same process', 'another process'])('a socket on %s', (where) => {
  const watch = (client) =>
    new TestClient(where === 'the same process' ? server : twin, client.session).live();

  it('hears a start and a reassignment as its user may see them', async () => {
    const { manager, supervisor, a, b, join, addTask, publish } = await setUpMine(server);
    const id = await addTask();
    await publish();
    const [board, ofA, ofB, ofC] = await Promise.all(
      [supervisor, a, b, await join('Cudjoe', 'operator')].map(watch),
    );

    await a.act(id, { action: 'start' });
    expect((await board.waitFor(ofType('equipment.changed'))).record.status).toBe('in_use');
    expect((await board.waitFor(ofType('task.changed'))).record.status).toBe('in_progress');
    await supervisor.act(id, { action: 'assign', operatorId: b.user.id });
    await manager.send('user', 'update', a.user.id, { displayName: 'Abena O.' });

    const renames = await Promise.all(
      [board, ofA, ofB, ofC].map((live) => live.waitFor(ofType('user.changed'))),
    );
    expect(renames.map(({ record }) => record.email)).toEqual([a.user.email, a.user.email, null, null]);
    expect(aboutTasks(ofA).slice(2)).toEqual(['task.removed', 'taskEntry.removed', 'taskEntry.removed']);
    expect(aboutTasks(ofB)).toEqual(['task.changed', 'taskEntry.changed', 'taskEntry.changed']);
    expect(ofB.events.filter(ofType('notice.changed'))).toMatchObject([{ record: { kind: 'assigned' } }]);
    expect(aboutTasks(ofC)).toEqual([]);
  });

  it('is closed when its user signs out, is deactivated or is given another role', async () => {
    const { manager, supervisor, a, b } = await setUpMine(server);
    const sockets = await Promise.all([a, b, supervisor].map(watch));

    await a.request('POST', '/auth/sign-out');
    await manager.send('user', 'update', b.user.id, { active: false });
    await manager.send('user', 'update', supervisor.user.id, { role: 'operator' });

    expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([4401, 4401, 4409]);
  });
});

it.each([
  [{ type: 'hello', token: 'wrong' }, 4401],
  ['hello', 4400],
  ['x'.repeat(5000), 1009],
])('a socket without a good hello hears nothing (%#)', async (hello, code) => {
  const live = await openLive(server.url, hello);
  expect([await live.closed, live.events]).toEqual([code, []]);
});

it('says when each person was last heard from, on any process, to all but operators', async () => {
  const { supervisor, a, b } = await setUpMine(server);
  const heardAt = server.clock.iso();
  await new TestClient(twin, a.session).pull();
  await twin.catchUp();
  server.clock.advance(MINUTE);

  const { lastHeard } = (await supervisor.get('/presence')).body;
  expect([lastHeard[a.user.id], lastHeard[b.user.id]]).toEqual([heardAt, undefined]);
  expect((await a.get('/presence')).status).toBe(403);
});

it.concurrent(
  'keeps a board current and beating after the listening connection dies silently',
  async (test) => {
    const link = await startDatabaseLink(server.databaseUrl);
    const deaf = await startTestServer({ clock: server.clock, databaseUrl: link.url });
    test.onTestFinished(() => deaf.stop().then(link.close));
    const { supervisor, addTask } = await setUpMine(server);
    const board = await new TestClient(deaf, supervisor.session).live();

    link.silenceListeners();
    const id = await addTask();

    test.expect((await board.waitFor(ofType('task.changed'))).record.id).toBe(id);
    await board.waitFor(ofType('heartbeat'));
    await test.expect.poll(() => deaf.complaints().map(({ chore }) => chore)).toContain('listener');
  },
);

it.concurrent('drops a socket that never reads, and goes on serving the others', async (test) => {
  const { manager, supervisor, a } = await setUpMine(server);
  const [stuck, board] = [await manager.live(), await supervisor.live()];
  const report = () =>
    a.item('delay', 'create', randomUUID(), { category: 'other', note: '岩'.repeat(2000) });

  stuck.socket.pause();
  for (let i = 0; i < 12; i++) {
    await a.request('POST', '/sync/push', { items: Array.from({ length: 250 }, report), verdictsOnly: true });
    await test.expect.poll(() => board.events.filter(ofType('delay.changed')).length).toBe(250 * (i + 1));
  }
  stuck.socket.resume();

  test.expect(await stuck.closed).toBe(1006);
});
