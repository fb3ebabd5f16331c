import { readdirSync, readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { withConnection } from '../../dev/postgres';
import { version } from '../../package.json';
import { signIn, TestClient } from '../support/client';
import { createTestDatabase } from '../support/database';
import { TestDevice } from '../support/device';
import { startTestServer, type TestServer } from '../support/server';
import { expectInStep } from '../sync/shift';
import { readingsOf, SAVED_AT } from './readings';

// Mines in the field hold exactly what is in these folders. Never save a release afresh once it has shipped.
const SAVED = new URL('saved/', import.meta.url);
const RELEASES = readdirSync(SAVED).filter((name) => /^\d/.test(name));

const SCHEMA = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable) AS part
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' ORDER BY 1`;

it('this release has been saved, by `npm run save-release`', () => {
  expect(RELEASES).toContain(version);
});

describe.each(RELEASES)('what release %s stored', (release) => {
  const read = (name: string) => readFileSync(new URL(`${release}/${name}`, SAVED), 'utf8');
  const { session, readings } = JSON.parse(read('manager.json'));
  let database;
  let server: TestServer;
  beforeAll(async () => {
    database = await createTestDatabase();
    await withConnection(new URL(database.url), (client) => client.query(read('database.sql')));
    server = await startTestServer({ databaseUrl: database.url, now: SAVED_AT });
  });
  afterAll(async () => {
    await server?.stop();
    await database.drop();
  });

  it('migrates to the schema of a new database, so no migration that it ran has been edited since', async () => {
    const fresh = await startTestServer();
    onTestFinished(fresh.stop);
    expect(await server.sql(SCHEMA)).toEqual(await fresh.sql(SCHEMA));
  });

  it('gives the same records and figures, to a session opened back then', async () => {
    expect(await readingsOf(server, session)).toMatchObject(readings);
  });

  it('opens whole on a tablet with no signal, which then delivers its Outbox', async () => {
    const { storage, keystore } = JSON.parse(read('tablet.json'));
    const tablet = new TestDevice(server);
    for (const [key, text] of Object.entries(storage)) tablet.storage.values.set(key, text);
    for (const [key, text] of Object.entries(keystore)) tablet.hardware.keystore.values.set(key, text);
    tablet.network.hasSignal = false;
    await tablet.start();
    onTestFinished(() => tablet.kill());

    const { displayName, email } = tablet.workspace.user.get();
    const taskId = tablet.waiting[0].recordId;
    const done = { status: 'done', actualQty: 7, activeMinutes: 30, carried: { countedQty: 12 } };
    expect([displayName, tablet.app.preferences.values.get().theme]).toEqual(['Abena', 'dark']);
    expect(tablet.waiting.map(({ payload }) => payload)).toEqual([
      { action: 'start' },
      { action: 'complete', qty: 7, note: 'Wet muck' },
    ]);
    expect(tablet.outcomes).toMatchObject([{ code: 'task_cancelled', items: [{ payload: { qty: 25 } }] }]);
    expect(tablet.records.get('task', taskId)).toMatchObject(done);

    await tablet.setSignal(true);

    expect(tablet.waiting).toEqual([]);
    expect(tablet.records.get('task', taskId)).toMatchObject(done);
    await expectInStep(tablet, await signIn(server, email));
    expect((await new TestClient(server, session).get('/history/dashboard')).body.totals.tonnes).toBe(190);
    expect([...tablet.hardware.reports, ...server.complaints()]).toEqual([]);
  });
});
