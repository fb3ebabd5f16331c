import pg from 'pg';
import { loadEnvironment, SetupError } from './environment';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/caplamp_dev';
const ADVICE = `Set DATABASE_URL, in the environment or in .env, to a running PostgreSQL and a role that may create databases, like ${DEFAULT_URL}`;
const INSUFFICIENT_PRIVILEGE = '42501';

/** The address in DATABASE_URL, or that of another database on the same server. */
export function databaseUrl(name?: string): URL {
  loadEnvironment();
  const text = process.env.DATABASE_URL || DEFAULT_URL;
  if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(text)) {
    throw new SetupError(`DATABASE_URL is not a PostgreSQL address. ${ADVICE}`);
  }
  const url = new URL(text);
  if (name) url.pathname = `/${encodeURIComponent(name)}`;
  return url;
}

export async function withConnection<T>(url: URL, work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const failure = error instanceof pg.DatabaseError ? 'refused the login' : 'cannot be reached';
    throw new SetupError(`PostgreSQL at ${url.host} ${failure} (${error.message || error.code}). ${ADVICE}`);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string): Promise<void> {
  await withConnection(databaseUrl('postgres'), async (client) => {
    await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`).catch((error: pg.DatabaseError) => {
      if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
      throw new SetupError(`PostgreSQL does not let the role "${client.user}" create a database. ${ADVICE}`);
    });
  });
}

export async function dropDatabase(name: string): Promise<void> {
  await withConnection(databaseUrl('postgres'), (client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
