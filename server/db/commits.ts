import type { ViewMove } from '../../domain/outgoing';
import type { IdSet } from '../../domain/records';
import type { Instant } from '../../domain/time';
import type { Db } from './database';

/** Names one commit of one organization. */
export interface CommitId {
  seq: number;
  mark: string;
}

export interface Head extends CommitId {
  dueAt: Instant;
}

/** The part of a commit that cannot be read from the records afterwards. */
export interface Commit extends CommitId {
  removed: IdSet;
  moves: ViewMove[];
}

const HEAD = 'SELECT seq, mark, due_at AS "dueAt" FROM sync_heads WHERE org_id = $1';
const COMMIT = "seq, mark, coalesce(removed, '{}') AS removed, coalesce(moves, '[]') AS moves";

export async function createHead(db: Db, orgId: string, now: Instant): Promise<CommitId> {
  await db.query("INSERT INTO sync_heads (org_id, seq, mark, due_at) VALUES ($1, 0, '', $2)", [orgId, now]);
  return { seq: 0, mark: '' };
}

export async function readHead(db: Db, orgId: string): Promise<Head | undefined> {
  return (await db.query<Head>(HEAD, [orgId], 'readHead'))[0];
}

export async function lockHead(db: Db, orgId: string): Promise<Head | undefined> {
  return (await db.query<Head>(`${HEAD} FOR UPDATE`, [orgId], 'lockHead'))[0];
}

export async function dueOrganizations(db: Db, now: Instant): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    'SELECT org_id AS id FROM sync_heads WHERE due_at <= $1 ORDER BY due_at',
    [now],
  );
  return rows.map(({ id }) => id);
}

function after<C extends CommitId>(known: CommitId, [first, ...rest]: C[]): C[] | null {
  return first?.seq === known.seq && first.mark === known.mark ? rest : null;
}

/** The commits that follow one, or null if it is not in this database's history. */
export async function commitsAfter(
  db: Db,
  orgId: string,
  known: CommitId,
): Promise<(Commit & { changed: IdSet })[] | null> {
  const sql = `SELECT ${COMMIT}, changed FROM commits WHERE org_id = $1 AND seq >= $2 ORDER BY seq`;
  return after(known, await db.query<Commit & { changed: IdSet }>(sql, [orgId, known.seq]));
}

/** Likewise, but only those that removed a record or moved one between views. */
export async function removalsAfter(db: Db, orgId: string, known: CommitId): Promise<Commit[] | null> {
  const sql = `SELECT ${COMMIT} FROM commits
    WHERE org_id = $1 AND seq >= $2 AND (seq = $2 OR removed IS NOT NULL OR moves IS NOT NULL) ORDER BY seq`;
  return after(known, await db.query<Commit>(sql, [orgId, known.seq]));
}

/** Drops the oldest commits only, so that what is kept has no gaps even if the clock once ran backwards. */
export async function forgetCommits(db: Db, before: Instant): Promise<void> {
  await db.query(
    `WITH kept AS MATERIALIZED (
       SELECT org_id, (SELECT seq FROM commits WHERE org_id = head.org_id AND at >= $1 ORDER BY seq LIMIT 1)
       FROM sync_heads head)
     DELETE FROM commits USING kept WHERE commits.org_id = kept.org_id AND commits.seq < kept.seq`,
    [before],
  );
}
