import { readdir } from 'node:fs/promises';
import type pg from 'pg';
import { DAY, plus, type Instant } from '../../domain/time';
import { SettingsError } from '../settings';

/** Any other encoding refuses some characters, and with them someone's report. SQL_ASCII keeps bytes as given. */
export async function requireUnicode(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('SHOW server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII')
    throw new SettingsError(`The database's encoding is ${encoding}. Create it with the encoding UTF8.`);
}

export async function requireKnownMigrations(client: pg.Client, dir: string): Promise<void> {
  const sql = "SELECT FROM migrations WHERE name || '.sql' <> ALL($1)";
  if ((await client.query(sql, [await readdir(dir)])).rowCount) {
    throw new SettingsError(
      'A later release has migrated this database. Run that release, or restore a backup from before it.',
    );
  }
}

/** A power cut can reset a machine's clock. Every tap would be moved to that time, so they had better wait. */
export async function requireSetClock(client: pg.Client, now: Instant): Promise<void> {
  const sql = 'SELECT FROM organizations HAVING min(created_at) > $1';
  if ((await client.query(sql, [plus(now, DAY)])).rowCount)
    throw new SettingsError(
      `The clock says ${now}, which is before this database was first used. Set the clock.`,
    );
}
