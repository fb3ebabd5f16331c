import { createHash, randomBytes } from 'node:crypto';
import type { KeptVerdict } from '../../domain/authority/receivePushes';
import type { News } from '../../domain/outgoing';
import { ENTITIES, type Span, type User } from '../../domain/records';
import type { Instant } from '../../domain/time';
import type { CommitId, Head } from './commits';
import type { Db } from './database';
import { CHANNEL, type Signal } from './listener';
import { idsOf } from './records';
import { tableOf } from './tables';
import { verdictRows } from './verdicts';
import { deleteFrom, recordParts, withRows } from './writeRecords';

/** What a commit sets off besides its records. It is stored with them, so none of it is lost in a crash. */
export interface Consequences {
  dueAt: Instant;
  invited: User[];
  signedOutIds: string[];
  noticeIds: string[];
  staleFigures: Span[];
}

interface CommitDraft extends Consequences {
  orgId: string;
  parent: CommitId;
  now: Instant;
  news: News;
  verdicts: ReadonlyMap<string, KeptVerdict>;
  /** Items that were taken to be new without looking. */
  presumedNew: string[];
}

const MOVE_HEAD = `
  head AS (
    UPDATE sync_heads SET seq = seq + 1, mark = $4, due_at = $5
    WHERE org_id = $1 AND seq = $2 AND mark = $3
      AND NOT EXISTS (SELECT FROM unnest($6::uuid[]) item,
        LATERAL (SELECT FROM verdicts WHERE item_id = item AND org_id = $1 LIMIT 1) answered)
      AND NOT EXISTS (SELECT FROM unnest($7::uuid[]) item,
        LATERAL (SELECT FROM task_entries WHERE org_id = $1 AND id = item LIMIT 1) logged)
    RETURNING org_id, seq, mark, $8::timestamptz AS now),
  journal AS (
    INSERT INTO commits (org_id, seq, mark, at, changed, removed, moves)
    SELECT org_id, seq, mark, now, $9, $10, $11 FROM head)`;

const keepVerdicts = (rows: string): string => `
  INSERT INTO verdicts (org_id, item_id, author_id, status, code, reason)
  SELECT org_id, verdict.* FROM head,
    json_to_recordset(${rows}) verdict (id uuid, "authorId" uuid, status text, code text, reason text)`;

const queueInvitations = (rows: string): string => `
  INSERT INTO invitations (org_id, user_id, email, due_at)
  SELECT org_id, id, email, now FROM head, json_to_recordset(${rows}) invited (id uuid, email text)
  ON CONFLICT DO NOTHING`;

const queueNotices = (ids: string): string => `
  INSERT INTO notice_pushes (org_id, notice_id, due_at)
  SELECT org_id, id::uuid, now FROM head, json_array_elements_text(${ids}) id`;

const voidFigures = (spans: string): string => `
  INSERT INTO shift_figures (org_id, shift_id, seq)
  SELECT DISTINCT head.org_id, shift.id, head.seq
  FROM head, shifts shift, json_to_recordset(${spans}) span ("from" timestamptz, "to" timestamptz)
  WHERE shift.org_id = $1 AND end_at > "from" AND start_at < coalesce("to", 'infinity')
    AND (state = 'closed' OR start_at <= now)
  ON CONFLICT (org_id, shift_id) DO UPDATE SET seq = excluded.seq, figures = NULL`;

function jsonUnlessEmpty(value: object): string | null {
  return Object.keys(value).length > 0 ? JSON.stringify(value) : null;
}

export interface CommitStatement {
  head: Head;
  /** False, with nothing written, if `parent` is no longer the latest or one of `presumedNew` has a verdict. */
  run(db: Db): Promise<boolean>;
}

/** A whole commit as one statement, which needs no transaction around it. */
export function commitStatement(draft: CommitDraft): CommitStatement {
  const { orgId, parent, news, dueAt, presumedNew, now } = draft;
  const head = { seq: parent.seq + 1, mark: randomBytes(8).toString('hex'), dueAt };
  const signal: Signal = { orgId, seq: head.seq, mark: head.mark };
  const changed = Object.entries(news.changes).map(([entity, records]) => [entity, idsOf(records)]);
  const journal = [
    JSON.stringify(Object.fromEntries(changed)),
    ...[news.removed, news.moves].map(jsonUnlessEmpty),
  ];
  const verdicts = verdictRows(draft.verdicts, news.changes.taskEntry);
  // The other items are steps that are about to be logged, and the log's own key refuses a repeat.
  const presumedUnlogged = presumedNew.length > 0 ? idsOf(verdicts) : [];
  const values: unknown[] = [
    orgId,
    parent.seq,
    parent.mark,
    head.mark,
    dueAt,
    presumedNew,
    presumedUnlogged,
    now,
    ...journal,
  ];
  const bind = (value: unknown): string => `$${values.push(value)}`;

  const parts = [
    ...recordParts(news),
    ...withRows(keepVerdicts, verdicts),
    ...withRows(queueInvitations, draft.invited),
    ...withRows(deleteFrom('sessions', 'user_id'), draft.signedOutIds),
    ...withRows(queueNotices, draft.noticeIds),
    ...withRows(voidFigures, draft.staleFigures),
  ].map((part, i) => `part${i} AS (${part(bind)})`);
  const notify = `pg_notify('${CHANNEL}', ${bind(JSON.stringify(signal))})`;
  const sql = `WITH ${[MOVE_HEAD, ...parts].join()} SELECT ${notify} FROM head`;
  // Planning costs more than writing a tap. Wide commits come in too many shapes to keep a plan for each.
  const name = parts.length <= 6 ? createHash('sha1').update(sql).digest('hex') : undefined;
  return { head, run: async (db) => (await db.query(sql, values, name)).length > 0 };
}

/** Call with the head locked. */
export async function deleteOrganization(db: Db, orgId: string, parent: CommitId): Promise<void> {
  const signal: Signal = { orgId, seq: parent.seq + 1, mark: '' };
  const deletes = [...ENTITIES.map(tableOf), 'commits', 'verdicts'].map(
    (table) => `no_${table} AS (DELETE FROM ${table} WHERE org_id = $1)`,
  );
  await db.query(`WITH ${deletes.join()} SELECT pg_notify('${CHANNEL}', $2)`, [
    orgId,
    JSON.stringify(signal),
  ]);
}
