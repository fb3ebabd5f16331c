import type { Instant } from '../../domain/time';
import type { Role } from '../../domain/vocabulary';
import type { CommitId } from './commits';
import { violates, type Db } from './database';
import { CHANNEL } from './listener';

export interface Session {
  sessionId: string;
  orgId: string;
  userId: string;
}

export interface TokenHashes {
  token: Buffer;
  expiresAt: Instant;
  refresh: Buffer;
  refreshExpiresAt: Instant;
  parent: Buffer | null;
}

export interface Membership {
  orgId: string;
  userId: string;
  mineName: string;
  invited: boolean;
}

const SESSION = 'session.id AS "sessionId", session.org_id AS "orgId", session.user_id AS "userId"';

/** Tokens of people who are members at this moment, so that deactivation needs no cache to expire. */
const MEMBER_TOKENS = `
  session_tokens token
  JOIN sessions session ON session.id = token.session_id
  JOIN users member ON member.org_id = session.org_id AND member.id = session.user_id
    AND member.email = session.email AND member.active AND NOT member.invited`;

export function membershipsOf(db: Db, email: string): Promise<Membership[]> {
  return db.query(
    `SELECT org_id AS "orgId", users.id AS "userId", mines.name AS "mineName", invited
     FROM users JOIN mines USING (org_id) WHERE email = $1 AND active ORDER BY mines.name, org_id`,
    [email],
  );
}

export function isSecondMembership(error: unknown): boolean {
  return violates(error, 'users_one_membership');
}

export async function addSession(
  db: Db,
  { sessionId, orgId, userId }: Session,
  email: string,
): Promise<void> {
  const sql = 'INSERT INTO sessions (id, org_id, user_id, email) VALUES ($1, $2, $3, $4)';
  await db.query(sql, [sessionId, orgId, userId, email]);
}

export async function addTokens(db: Db, sessionId: string, hashes: TokenHashes): Promise<void> {
  await db.query(
    `INSERT INTO session_tokens (session_id, token_hash, expires_at, refresh_hash, refresh_expires_at, parent_hash)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [sessionId, hashes.token, hashes.expiresAt, hashes.refresh, hashes.refreshExpiresAt, hashes.parent],
  );
}

/** Who holds a token, with their organization's latest commit: all that an empty pull needs. */
export interface Bearer extends Session, CommitId {
  role: Role;
}

export async function findBearers(
  db: Db,
  hashes: readonly Buffer[],
  now: Instant,
): Promise<(Bearer | undefined)[]> {
  // As JSON the list's length is hidden from the planner, which therefore keeps one plan for all lengths.
  const rows = await db.query<Bearer & { place: number }>(
    `SELECT place, bearer.* FROM json_array_elements_text($1) WITH ORDINALITY asked (hash, place), LATERAL (
       SELECT ${SESSION}, member.role, head.seq, head.mark
       FROM ${MEMBER_TOKENS} JOIN sync_heads head ON head.org_id = session.org_id
       WHERE token_hash = decode(hash, 'hex') AND expires_at > $2 LIMIT 1) bearer`,
    [JSON.stringify(hashes.map((hash) => hash.toString('hex'))), now],
    'findBearers',
  );
  const byPlace = new Map(rows.map(({ place, ...bearer }) => [place, bearer]));
  return hashes.map((_, i) => byPlace.get(i + 1));
}

/** Which of these tokens still hold, in hex. */
export async function tokensInForce(db: Db, hashes: Buffer[], now: Instant): Promise<Set<string>> {
  const rows = await db.query<{ hash: string }>(
    `SELECT encode(token_hash, 'hex') AS hash FROM ${MEMBER_TOKENS}
     WHERE token_hash = ANY($1) AND expires_at > $2`,
    [hashes, now],
  );
  return new Set(rows.map(({ hash }) => hash));
}

/** Accepts a refresh token, and retires every other of its session except its own unused successors. */
export async function redeemRefreshToken(db: Db, hash: Buffer, now: Instant): Promise<Session | undefined> {
  await db.query(
    'SELECT FROM sessions WHERE id = (SELECT session_id FROM session_tokens WHERE refresh_hash = $1) FOR UPDATE',
    [hash],
  );
  const [session] = await db.query<Session>(
    `WITH found AS (SELECT ${SESSION} FROM ${MEMBER_TOKENS} WHERE refresh_hash = $1 AND refresh_expires_at > $2),
     retired AS (
       UPDATE session_tokens SET refresh_hash = NULL FROM found
       WHERE session_id = "sessionId" AND refresh_hash <> $1 AND parent_hash IS DISTINCT FROM $1)
     SELECT * FROM found`,
    [hash, now],
  );
  return session;
}

/** The session that a token or refresh token belongs to, even one that has expired. */
export async function sessionIdOf(db: Db, hash: Buffer): Promise<string | undefined> {
  const sql = 'SELECT session_id AS id FROM session_tokens WHERE token_hash = $1 OR refresh_hash = $1';
  return (await db.query<{ id: string }>(sql, [hash]))[0]?.id;
}

export async function endSession(db: Db, sessionId: string): Promise<void> {
  await db.query(
    `WITH ended AS (DELETE FROM sessions WHERE id = $1 RETURNING org_id AS "orgId", id AS "endedSessionId")
     SELECT pg_notify('${CHANNEL}', to_json(ended)::text) FROM ended`,
    [sessionId],
  );
}

export async function forgetExpiredSessions(db: Db, now: Instant): Promise<void> {
  await db.query(
    'DELETE FROM session_tokens WHERE refresh_expires_at <= $1 OR (refresh_hash IS NULL AND expires_at <= $1)',
    [now],
  );
  await db.query(
    'DELETE FROM sessions WHERE NOT EXISTS (SELECT FROM session_tokens WHERE session_id = sessions.id)',
  );
}
