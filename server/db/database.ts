import pg from 'pg';
import type { Logger } from 'pino';

export interface Db {
  /** A statement that is given a name is planned once for each connection. */
  query<Row>(text: string, values?: unknown[], name?: string): Promise<Row[]>;
}

export interface Database extends Db {
  transaction<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Several reads that all see the same moment. */
  snapshot<T>(work: (db: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** A failure that says nothing about the values that were sent, so the same work may succeed later. */
export class DatabaseUnavailable extends Error {}

/** Cardinality, data, integrity and size errors. */
const ABOUT_THE_VALUES = /^(21|22|23|54)/;

function rethrow(error: Error): never {
  if (error instanceof pg.DatabaseError && ABOUT_THE_VALUES.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailable('PostgreSQL did not do the work', { cause: error });
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

/** Going through a Date is most of the cost of reading a row, and a time in UTC needs only punctuation. */
function instantOf(text: string): string {
  if (!text.endsWith('+00')) return parseTimestamp(text).toISOString();
  const ms = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return [text.slice(0, 10), 'T', text.slice(11, 19), '.', ms, 'Z'].join('');
}

const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, instantOf);

export function connectionTo(url: string): pg.ClientConfig {
  return { connectionString: url, application_name: 'caplamp', connectionTimeoutMillis: 10_000 };
}

function statementsOn(client: pg.Pool | pg.PoolClient): Db {
  return {
    query: async <Row>(text: string, values?: unknown[], name?: string) =>
      (await client.query({ text, values, name }).catch(rethrow)).rows as Row[],
  };
}

export function openDatabase(url: string, log: Logger): Database {
  const pool = new pg.Pool({
    ...connectionTo(url),
    types,
    max: 10,
    idleTimeoutMillis: 60_000,
    options: '-c jit=off -c timezone=UTC -c DateStyle=ISO',
    // Neither a connection that died silently nor a process that froze may hold an organization for long.
    query_timeout: 30_000,
    idle_in_transaction_session_timeout: 30_000,
  });
  const lost = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', lost);

  async function within<T>(begin: string, work: (db: Db) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch(rethrow);
    const db = statementsOn(client.on('error', lost));
    let reusable = false;
    try {
      await db.query(begin);
      const result = await work(db);
      await db.query('COMMIT');
      reusable = true;
      return result;
    } catch (error) {
      // A connection in doubt is dropped, which rolls back and cannot hang as ROLLBACK on a dead one would.
      if (error instanceof DatabaseUnavailable) throw error;
      await db.query('ROLLBACK');
      reusable = true;
      throw error;
    } finally {
      client.off('error', lost).release(!reusable);
    }
  }

  return {
    ...statementsOn(pool),
    transaction: (work) => within('BEGIN', work),
    snapshot: (work) => within('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work),
    close: () => pool.end(),
  };
}

export async function ping(db: Db): Promise<void> {
  await db.query('SELECT 1');
}

/** Makes transactions that give the same key take turns, across processes. */
export async function takeTurn(db: Db, key: string): Promise<void> {
  await db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}
