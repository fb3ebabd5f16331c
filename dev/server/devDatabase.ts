import pg from 'pg';
import type { Instant } from '../../domain/time';
import { SetupError } from '../environment';
import { createDatabase, databaseUrl, dropDatabase, withConnection } from '../postgres';

// The database's comment says who made it, and how far the demo has been played in it.
const MARK = 'Made by npm run dev. Demo played until: ';

export interface DevDatabase {
  url: string;
  playedUntil: Instant | undefined;
  markPlayed(until: Instant): Promise<void>;
}

/** Creates the database in DATABASE_URL. One made any other way may hold a real mine, and is refused. */
export async function openDevDatabase({ reset }: { reset: boolean }): Promise<DevDatabase> {
  const url = databaseUrl();
  const name = decodeURIComponent(url.pathname.slice(1));
  if (!name) throw new SetupError('DATABASE_URL names no database. End it with a name, like /caplamp_dev.');

  const administer = (sql: string, values?: string[]): Promise<pg.QueryResult<{ comment: string | null }>> =>
    withConnection(databaseUrl('postgres'), (client) => client.query(sql, values));
  async function markPlayed(until: Instant): Promise<void> {
    await administer(`COMMENT ON DATABASE ${pg.escapeIdentifier(name)} IS ${pg.escapeLiteral(MARK + until)}`);
  }

  const { rows } = await administer(
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [name],
  );
  const [found] = rows;
  if (found && !found.comment?.startsWith(MARK)) {
    throw new SetupError(
      `The database "${name}" was not made by npm run dev, so it is left alone. Set DATABASE_URL to a database name that is not in use.`,
    );
  }

  const playedUntil = (!reset && found?.comment?.slice(MARK.length)) || undefined;
  // This also starts again after a first run that was interrupted.
  if (!playedUntil) {
    if (found) await dropDatabase(name);
    await createDatabase(name);
    await markPlayed('');
  }
  return { url: url.href, playedUntil, markPlayed };
}
