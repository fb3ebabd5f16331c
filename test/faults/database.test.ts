import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { databaseUrl, dropDatabase, withConnection } from '../../dev/postgres';
import { HOUR } from '../../domain/time';
import { signIn, TestClient } from '../support/client';
import { unusedDatabaseName } from '../support/database';
import { TestDevice } from '../support/device';
import { setUpMine } from '../support/mine';
import { startTestServer, type TestServer } from '../support/server';
import { startDatabaseLink } from '../support/serverLink';
import { expectInStep } from '../sync/shift';

const administer = (sql: string) => withConnection(databaseUrl('postgres'), (client) => client.query(sql));

async function createDatabaseWith(options = '') {
  const name = unusedDatabaseName();
  await administer(`CREATE DATABASE ${name} ${options}`);
  onTestFinished(() => dropDatabase(name));
  return name;
}

async function start(options) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}

async function startBehindLink(url: string) {
  const link = await startDatabaseLink(url);
  onTestFinished(link.close);
  return { link, server: await start({ databaseUrl: link.url }) };
}

/** Makes a commit that holds a delay wait, with all of its rows written, until it is let go. */
async function holdCommits(server: TestServer) {
  const holder = new pg.Client(server.databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`
    CREATE FUNCTION wait() RETURNS trigger LANGUAGE plpgsql AS
      'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER slow AFTER INSERT ON delays INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait();
    SELECT pg_advisory_lock(1)`);
  const waiting =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return {
    untilWaiting: (commits: number) =>
      expect.poll(async () => (await holder.query(waiting)).rowCount).toBeGreaterThanOrEqual(commits),
    letGo: () => holder.query('SELECT pg_advisory_unlock(1)'),
  };
}

it('a device that pulls while one push commits slowly and a later one follows ends with both', async () => {
  const server = await start({});
  const twin = await start(server);
  const { manager, supervisor, a } = await setUpMine(server);
  await server.catchUp();
  const commits = await holdCommits(server);

  const slow = a.create('delay', { category: 'other' });
  await commits.untilWaiting(1);
  const later = new TestClient(twin, manager.session).create('crew', { name: 'B crew' });
  await commits.untilWaiting(2);
  await supervisor.pull();
  expect(supervisor.records.all('delay')).toEqual([]);
  await commits.letGo();

  const ids = [await slow, await later];
  await supervisor.pull();
  expect(['delay', 'crew'].map((entity) => supervisor.records.all(entity)[0]?.id)).toEqual(ids);
});

it('a Pause that PostgreSQL commits after the connection is lost makes one delay when it is sent again', async () => {
  const direct = await start({});
  const { server, link } = await startBehindLink(direct.databaseUrl);
  const { a, addTask, publish } = await setUpMine(server);
  const id = await addTask();
  await publish();
  await a.act(id, { action: 'start' });
  await server.catchUp();
  const commits = await holdCommits(direct);
  const items = [a.item('task', 'update', id, { action: 'pause', category: 'ventilation' })];

  const inDoubt = a.request('POST', '/sync/push', { items });
  await commits.untilWaiting(1);
  link.cut();
  expect((await inDoubt).status).toBe(503);
  await commits.letGo();
  await expect.poll(() => direct.sql('TABLE delays')).toHaveLength(1);
  link.mend();

  expect(await a.push(items)).toMatchObject([{ status: 'applied', record: { status: 'paused' } }]);
  await a.pull();
  expect([a.records.all('taskEntry').length, a.records.all('delay').length]).toEqual([2, 1]);
});

it('after a restore a tablet signs in again, delivers its Outbox, and drops what the backup lacks', async () => {
  const name = await createDatabaseWith();
  const { server, link } = await startBehindLink(databaseUrl(name).href);
  const { a, addTask, publish } = await setUpMine(server);
  const kept = await addTask();
  await publish();
  const tablet = await (await new TestDevice(server).start()).signIn(a.user.email);
  onTestFinished(() => tablet.kill());
  link.cut();
  const backup = await createDatabaseWith(`TEMPLATE ${name}`);
  link.mend();

  const lost = await addTask();
  await tablet.pass(HOUR);
  await tablet.syncNow();
  await tablet.setSignal(false);
  await tablet.act(kept, { action: 'complete', qty: 140 });
  await tablet.act(lost, { action: 'complete', qty: 60 });

  link.cut();
  await dropDatabase(name);
  await administer(`CREATE DATABASE ${name} TEMPLATE ${backup}`);
  link.mend();
  for (let i = 0; i < 5; i++) await addTask();
  await tablet.setSignal(true);
  // Its session was renewed after the backup.
  expect(tablet.session.workspace).toBeFalsy();
  await tablet.signIn(a.user.email);

  expect(tablet.waiting).toEqual([]);
  expect(tablet.records.get('task', kept)).toMatchObject({ status: 'done', actualQty: 140 });
  expect(tablet.outcomes).toMatchObject([{ code: 'not_found', items: [{ payload: { qty: 60 } }] }]);
  await expectInStep(tablet, a);
});

it('reads times and dates the same whatever style and zone the database is set to', async () => {
  const name = await createDatabaseWith();
  await administer(
    `ALTER DATABASE ${name} SET DateStyle = 'German'; ALTER DATABASE ${name} SET TimeZone = 'Asia/Kathmandu'`,
  );
  const { manager, shiftId } = await setUpMine(await start({ databaseUrl: databaseUrl(name).href }));
  expect(manager.records.get('shift', shiftId)).toMatchObject({
    date: '2027-01-07',
    startAt: '2027-01-07T06:00:00.000Z',
  });
});

it("will not start on a database whose encoding would cost people's reports", async () => {
  const name = await createDatabaseWith("TEMPLATE template0 ENCODING 'LATIN1' LOCALE 'C'");
  await expect(start({ databaseUrl: databaseUrl(name).href })).rejects.toThrow(/LATIN1.*UTF8/);
});

it('will not start on a clock that a power cut has reset, but will on one that was put back', async () => {
  const server = await start({});
  await signIn(server, 'manager@mine.example');
  const restartAt = (now: string) => start({ databaseUrl: server.databaseUrl, now });
  await expect(restartAt('2000-01-01T00:00:00.000Z')).rejects.toThrow(/2000-01-01.*Set the clock/);
  await expect(restartAt('2027-01-07T05:00:00.000Z')).resolves.toBeDefined();
});

it('will not start on a database that a later release has migrated', async () => {
  const server = await start({});
  await server.sql("INSERT INTO migrations (name, run_on) VALUES ('9999999999999_later', '9999-01-01')");
  await expect(start(server)).rejects.toThrow(/later release/);
});
