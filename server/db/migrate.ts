import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { SettingsError } from '../settings';
import { connectionTo } from './database';

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrate(url: string, dir: string, log: Logger): Promise<void> {
  const client = new pg.Client(connectionTo(url));
  client.on('error', (err) => log.error({ err }, 'The database connection was lost while migrating'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `Could not open the database: ${error.message || error.code}. Check DATABASE_URL.`,
    );
  });
  try {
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
  } finally {
    await client.end();
  }
}
