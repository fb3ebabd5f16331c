import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { databaseUrl, dropDatabase, withConnection } from '../../dev/postgres';
import { openDevDatabase } from '../../dev/server/devDatabase';
import { seedDatabase } from '../../dev/server/seedDatabase';
import { startDevServer } from '../../dev/server/startDevServer';
import { DAY, plus } from '../../domain/time';
import { call } from '../support/client';
import { createTestDatabase, unusedDatabaseName } from '../support/database';

const SMALL = { places: 5, days: 0 };

function chooseUnusedDatabase() {
  const name = unusedDatabaseName();
  vi.stubEnv('DATABASE_URL', databaseUrl(name).href);
  onTestFinished(() => dropDatabase(name));
}

afterEach(() => void vi.unstubAllEnvs().useRealTimers().restoreAllMocks());

describe('npm run dev', () => {
  test('leaves alone a database that it did not create, even when told to reset', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);
    const sql = (text: string) => withConnection(new URL(url), (client) => client.query(text));
    await sql('CREATE TABLE ore AS SELECT 1 AS tonnes');
    vi.stubEnv('DATABASE_URL', url);
    await expect(openDevDatabase({ reset: true })).rejects.toThrow(
      /not made by npm run dev.*Set DATABASE_URL/,
    );
    expect((await sql('TABLE ore')).rows).toEqual([{ tonnes: 1 }]);
  });

  test('says what to set when PostgreSQL cannot be reached', async () => {
    const closed = createServer().listen(0, '127.0.0.1');
    await once(closed, 'listening');
    vi.stubEnv('DATABASE_URL', `postgres://postgres@127.0.0.1:${closed.address().port}/caplamp_dev`);
    await once(closed.close(), 'close');
    await expect(openDevDatabase({ reset: false })).rejects.toThrow(/cannot be reached.*Set DATABASE_URL/);
  });

  test('keeps its own database from one run to the next, until it is reset', async () => {
    chooseUnusedDatabase();
    const played = '2027-01-07T08:00:00.000Z';
    await (await openDevDatabase({ reset: false })).markPlayed(played);
    expect((await openDevDatabase({ reset: false })).playedUntil).toBe(played);
    expect((await openDevDatabase({ reset: true })).playedUntil).toBeUndefined();
  });

  test('after a month away, signs a test login in to a shift under way, for its own pages only', async () => {
    chooseUnusedDatabase();
    const { url } = await openDevDatabase({ reset: false });
    const now = '2027-03-10T11:00:00.000Z';
    vi.setSystemTime(now);
    const lastRun = plus(now, -30 * DAY);
    await seedDatabase(url, lastRun, SMALL);
    const { logins, refusals } = await seedDatabase(url, now, SMALL, lastRun);
    expect(refusals).toEqual([]);

    const printed = vi.spyOn(console, 'log').mockReturnValue();
    const server = await startDevServer({ databaseUrl: url, port: 0, lan: false, logins });
    onTestFinished(server.stop);
    const ask = call.bind(null, `http://127.0.0.1:${server.port}`);
    const { email } = (await ask('GET', '/dev/logins')).body.find(({ role }) => role === 'supervisor');
    let code, token;
    // More often than the server lets one email ask for a code.
    for (let i = 0; i < 6; i++) {
      ({ code } = (await ask('POST', `/dev/logins/${email}`)).body);
      ({ token } = (await ask('POST', '/auth/verify', { body: { email, code } })).body);
    }
    const { changes } = (await ask('GET', '/sync/pull', { token })).body;
    expect(changes.task.map(({ status }) => status)).toContain('in_progress');
    expect(printed).toHaveBeenCalledWith(expect.stringContaining(code));

    expect((await ask('POST', '/dev/logins/other@mine.example')).status).toBe(404);
    const allows = async (origin: string) =>
      (await ask('GET', '/dev/logins', { headers: { origin } })).headers.has('access-control-allow-origin');
    expect([await allows('http://127.0.0.1:8081'), await allows('http://other.example')]).toEqual([
      true,
      false,
    ]);
  });
});
