import type { Instant } from '../../domain/time';
import type { Db } from './database';

export interface Heard {
  orgId: string;
  userId: string;
  at: Instant;
}

export async function savePresence(db: Db, heard: Heard[]): Promise<void> {
  // In a fixed order, so that two processes cannot deadlock.
  await db.query(
    `INSERT INTO presence (org_id, user_id, heard_at)
     SELECT org_id, id, at FROM json_to_recordset($1) heard ("orgId" uuid, "userId" uuid, at timestamptz)
     JOIN users ON org_id = "orgId" AND id = "userId" ORDER BY org_id, id FOR KEY SHARE OF users SKIP LOCKED
     ON CONFLICT (org_id, user_id) DO UPDATE SET heard_at = greatest(presence.heard_at, excluded.heard_at)`,
    [JSON.stringify(heard)],
  );
}

export async function readPresence(db: Db, orgId: string): Promise<Record<string, Instant>> {
  const sql = 'SELECT user_id AS "userId", heard_at AS at FROM presence WHERE org_id = $1';
  return Object.fromEntries((await db.query<Heard>(sql, [orgId])).map(({ userId, at }) => [userId, at]));
}
