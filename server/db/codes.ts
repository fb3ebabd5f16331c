import type { Instant } from '../../domain/time';
import { takeTurn, type Database, type Db } from './database';

export interface CodeRequest {
  email: string;
  address: string;
}

export interface CodeCounts {
  emailHere: number;
  email: number;
  address: number;
}

/** Counts recent codes, and holds off other requests for the email or address until the transaction ends. */
export async function countCodes(
  db: Db,
  { email, address }: CodeRequest,
  since: Instant,
): Promise<CodeCounts> {
  await takeTurn(db, `address ${address}`);
  await takeTurn(db, `email ${email}`);
  const [counts] = await db.query<CodeCounts>(
    `SELECT count(*) FILTER (WHERE email = $1 AND address = $2) AS "emailHere",
            count(*) FILTER (WHERE email = $1) AS email,
            count(*) FILTER (WHERE address = $2) AS address
     FROM sign_in_codes WHERE (email = $1 OR address = $2) AND created_at > $3`,
    [email, address, since],
  );
  return counts as CodeCounts;
}

export async function addCode(
  db: Db,
  { email, address }: CodeRequest,
  hash: Buffer,
  now: Instant,
): Promise<void> {
  const sql = 'INSERT INTO sign_in_codes (email, address, code_hash, created_at) VALUES ($1, $2, $3, $4)';
  await db.query(sql, [email, address, hash, now]);
}

/** Takes back a code that was never sent. One that was guessed at still counts, or guesses would be free. */
export async function withdrawCode(db: Db, email: string, hash: Buffer): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 AND wrong_tries = 0', [
    email,
    hash,
  ]);
}

/** The id of the live code that matches. A guess that matches none counts against them all. */
export function tryCode(
  database: Database,
  email: string,
  hash: Buffer,
  live: { since: Instant; tries: number },
): Promise<number | undefined> {
  return database.transaction(async (db) => {
    await takeTurn(db, `email ${email}`);
    const [match] = await db.query<{ id: number }>(
      `WITH live AS (
         SELECT id, code_hash = $2 AS matches FROM sign_in_codes
         WHERE email = $1 AND NOT used AND created_at > $3 AND wrong_tries < $4),
       missed AS (
         UPDATE sign_in_codes SET wrong_tries = wrong_tries + 1
         WHERE id IN (SELECT id FROM live) AND NOT EXISTS (SELECT FROM live WHERE matches))
       SELECT id FROM live WHERE matches`,
      [email, hash, live.since, live.tries],
    );
    return match?.id;
  });
}

/** False if another request used it first. */
export async function spendCode(db: Db, id: number): Promise<boolean> {
  const spent = await db.query(
    'UPDATE sign_in_codes SET used = true WHERE id = $1 AND NOT used RETURNING id',
    [id],
  );
  return spent.length > 0;
}

export async function forgetCodes(db: Db, before: Instant): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE created_at < $1', [before]);
}
