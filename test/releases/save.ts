// npm run save-release: saves a small mine's database, and a tablet that is part of the way through a shift there.
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { ROOT, runCommand } from '../../dev/environment';
import { shiftAt } from '../../domain/shifts';
import { MINUTE, plus } from '../../domain/time';
import { version } from '../../package.json';
import { TestDevice } from '../support/device';
import { setUpMine, type TestMine } from '../support/mine';
import { startTestServer, type TestServer } from '../support/server';
import { readingsOf, SAVED_AT } from './readings';

/** A shift that has aged out by the time of saving. Returns the task that it leaves unfinished. */
async function workEarlierShift(server: TestServer, { manager, supervisor, a, b, ...mine }: TestMine) {
  const crewId = await manager.create('crew', { name: 'A crew' });
  await manager.create('user', { email: 'kofi@mine.example', role: 'operator', crewId });
  const taskId = await mine.addTask({ unit: 'loads', targetQty: 20 });
  await mine.publish();
  await a.create('attendance');
  for (const [who, step] of [
    [a, { action: 'start' }],
    [a, { action: 'progress', qty: 8 }],
    [supervisor, { action: 'assign', operatorId: b.user.id }],
    [b, { action: 'resume' }],
    [b, { action: 'progress', qty: 4 }],
    [b, { action: 'pause', category: 'breakdown', note: 'Burst hose', unitDown: true }],
  ]) {
    await who.act(taskId, step);
    server.clock.advance(30 * MINUTE);
  }
  await supervisor.create('equipmentEvent', { equipmentId: mine.loaderId, status: 'available' });
  return taskId;
}

/** A's tablet, with no signal, one conflict not yet dismissed and two changes not yet sent. */
async function workThisShift(server: TestServer, mine: TestMine, carriedFromId: string) {
  server.clock.set(plus(SAVED_AT, -30 * MINUTE));
  await mine.manager.pull();
  const shiftId = shiftAt(mine.manager.records, SAVED_AT).id;
  const carried = await mine.addTask({ shiftId, carriedFromId, unit: 'loads', targetQty: 8 });
  const cancelled = await mine.addTask({ shiftId });
  await mine.publish(shiftId);

  const tablet = await (await new TestDevice(server).start()).signIn(mine.a.user.email);
  await tablet.app.preferences.set('theme', 'dark');
  await tablet.setSignal(false);
  await tablet.act(cancelled, { action: 'complete', qty: 25 });
  await mine.supervisor.act(cancelled, { action: 'cancel' });
  await tablet.setSignal(true);
  await tablet.syncNow();

  await tablet.setSignal(false);
  await tablet.act(carried, { action: 'start' });
  await tablet.pass(30 * MINUTE);
  await tablet.act(carried, { action: 'complete', qty: 7, note: 'Wet muck' });
  await tablet.idle();
  tablet.kill();
  return {
    storage: Object.fromEntries(tablet.storage.values),
    keystore: Object.fromEntries(tablet.hardware.keystore.values),
  };
}

/** Plain SQL, without comments or psql's own commands, so that the tests can load it through `pg`. */
function dump(databaseUrl: string) {
  const options = ['--rows-per-insert=100', '--no-owner', '--no-privileges', databaseUrl];
  // Older versions of PostgreSQL do not know every setting that a newer pg_dump writes.
  return execFileSync('pg_dump', options, { encoding: 'utf8' }).replace(/^(--.*|\\.*|SET .*)?\n/gm, '');
}

runCommand(async () => {
  const folder = path.join(ROOT, 'test/releases/saved', version);
  async function writeJson(name: string, value: object) {
    const filepath = path.join(folder, name);
    await writeFile(
      filepath,
      await format(JSON.stringify(value), { ...(await resolveConfig(filepath)), filepath }),
    );
  }

  const server = await startTestServer();
  try {
    const mine = await setUpMine(server);
    const device = await workThisShift(server, mine, await workEarlierShift(server, mine));
    const { session } = mine.manager;
    await mkdir(folder, { recursive: true });
    await writeJson('tablet.json', device);
    await writeJson('manager.json', { session, readings: await readingsOf(server, session) });
    await server.catchUp();
    await writeFile(path.join(folder, 'database.sql'), dump(server.databaseUrl));
    console.log(`Saved ${path.relative(ROOT, folder)}`);
  } finally {
    await server.stop();
  }
});
