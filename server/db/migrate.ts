import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Instant } from '../../domain/time';
import { SettingsError } from '../settings';
import { connectionTo } from './database';
import { requireKnownMigrations, requireSetClock, requireUnicode } from './fitness';

/** Brings the schema up to date, or says why it is not safe to run. Processes that start together take turns. */
export async function migrate(url: string, dir: string, now: Instant, log: Logger): Promise<void> {
  const client = new pg.Client(connectionTo(url));
  client.on('error', (err) => log.error({ err }, 'The database connection was lost while migrating'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `Could not open the database: ${error.message || error.code}. Check DATABASE_URL.`,
    );
  });
  try {
    await requireUnicode(client);
    const applied = await runner({
      dbClient: client,
      dir,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => log.debug(message),
    });
    if (applied.length > 0) log.info({ migrations: applied.map(({ name }) => name) }, 'Migrated');
    await requireKnownMigrations(client, dir);
    await requireSetClock(client, now);
  } finally {
    await client.end();
  }
}
