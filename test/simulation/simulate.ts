import assert from 'node:assert/strict';
import fc from 'fast-check';
import { pino } from 'pino';
import { ENTITIES } from '../../domain/records';
import { RecordStore } from '../../domain/RecordStore';
import { openDatabase } from '../../server/db/database';
import { EVERY, readRecords } from '../../server/db/records';
import { readVerdicts } from '../../server/db/verdicts';
import { startTestServer } from '../support/server';
import type { Tamper } from './Airwaves';
import { playShift } from './playShift';
import { PROMISES } from './promises';
import { schedules } from './schedules';

const EVERYTHING = Object.fromEntries(ENTITIES.map((entity) => [entity, EVERY]));

/** Plays seeded schedules on one server. Rejects at the first broken promise; else counts what happened. */
export async function simulate(parameters: fc.Parameters<unknown>, tamper?: Tamper) {
  const server = await startTestServer();
  const db = openDatabase(server.databaseUrl, pino());
  const counts: Record<string, number> = {};
  const count = (what: string, more = 1) => (counts[what] = (counts[what] ?? 0) + more);

  async function inspect(world) {
    const truth = new RecordStore().absorb({ changes: await readRecords(db, world.orgId, EVERYTHING) });
    const kept = await readVerdicts(db, world.orgId, [...world.confirmedIds, ...world.sent.keys()]);
    const verdicts = new Map(Array.from(kept, ([id, { verdict }]) => [id, { code: null, ...verdict }]));
    const accepted = [...world.sent.values()].filter(
      ({ item }) => verdicts.get(item.id)?.status !== 'rejected',
    );
    for (const holds of PROMISES) {
      try {
        holds({ ...world, truth, verdicts, accepted, now: server.clock.iso() });
      } catch (error) {
        throw new Error(`${holds.name}: ${error.message}`, { cause: error });
      }
    }
    assert.deepEqual(
      [...server.complaints(), ...world.devices.flatMap(({ hardware }) => hardware.reports)],
      [],
    );

    count('schedules');
    count('changes', world.sent.size);
    count('restarts', world.restarts);
    for (const { status, code } of verdicts.values()) if (code) count(`${status} ${code}`);
  }

  // Every schedule begins at the same moment: sign-ins would add up to the limit, and old mines live on.
  async function startAfresh() {
    server.logs.length = server.mails.length = 0;
    await db.query('DELETE FROM sign_in_codes');
    await db.query("UPDATE sync_heads SET due_at = '9000-01-01' WHERE due_at < '9000-01-01'");
  }

  try {
    const property = fc.asyncProperty(fc.noBias(schedules), (schedule) =>
      playShift(server, schedule, inspect, tamper),
    );
    await fc.assert(property.beforeEach(startAfresh), { includeErrorInReport: true, ...parameters });
    return counts;
  } finally {
    await db.close();
    await server.stop();
  }
}
