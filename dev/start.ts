// npm run dev [-- --lan --reset]: the real server and the app, with a demo mine.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { instant } from '../domain/time';
import { label } from '../domain/words';
import { loadEnvironment, runCommand, SetupError } from './environment';
import { LAN, readFlags } from './flags';
import { serveApp } from './serveApp';
import { openDevDatabase } from './server/devDatabase';
import { seedDatabase } from './server/seedDatabase';
import { startDevServer } from './server/startDevServer';

/** Checked first, so that a second run stops before it touches the first one's database. */
async function requireFreePort(port: number): Promise<void> {
  try {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  } catch (error) {
    throw new SetupError(`The server cannot listen (${(error as Error).message}). Set PORT to a free port.`);
  }
}

runCommand(async () => {
  const { lan = false, reset = false } = readFlags({ lan: LAN, reset: 'Start again from a new demo mine' });
  loadEnvironment();
  const port = Number(process.env.PORT || 4000);
  await requireFreePort(port);

  const database = await openDevDatabase({ reset });
  const now = instant(Date.now());
  console.log(database.playedUntil ? 'Bringing the demo mine up to date…' : 'Entering the demo mine…');
  const { logins, refusals } = await seedDatabase(database.url, now, {}, database.playedUntil);
  await database.markPlayed(now);
  for (const reason of new Set(refusals)) console.warn(`The demo left a change out: ${reason}`);

  const server = await startDevServer({ databaseUrl: database.url, port, lan, logins });
  console.log(`The server is on port ${server.port}. Sign-in codes are printed here. One-tap test logins:`);
  for (const { role, email } of logins) console.log(`  ${label(role).padEnd(12)}${email}`);
  if (!lan) console.log('For a phone on this network: npm run dev -- --lan');

  process.env.EXPO_PUBLIC_DEV_SERVER_PORT = String(server.port);
  await serveApp('dev', lan);
  await server.stop();
});
