import type { Instant } from '../../domain/time';
import type { PushMessage } from '../services';
import type { Db } from './database';

interface NoticePush {
  id: number;
  tries: number;
  messages: PushMessage[];
}

/** A session has one device token, and a device token one session: whoever registered it last. */
export async function setPushToken(
  db: Db,
  sessionId: string,
  { token, platform }: Pick<PushMessage, 'token' | 'platform'>,
): Promise<void> {
  await db.query(
    `WITH replaced AS (DELETE FROM push_tokens WHERE session_id = $1 AND token <> $2)
     INSERT INTO push_tokens (session_id, token, platform)
     SELECT id, $2, $3 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET session_id = $1, platform = $3`,
    [sessionId, token, platform],
  );
}

/**
 * Takes due notices until a given time, addressed to the devices that are their users' now.
 * One that the app has already received has no messages.
 */
export function claimNoticePushes(db: Db, now: Instant, until: Instant, most: number): Promise<NoticePush[]> {
  return db.query(
    `WITH due AS MATERIALIZED (
       SELECT id FROM notice_pushes WHERE due_at <= $1 ORDER BY tries, id LIMIT $3 FOR UPDATE SKIP LOCKED)
     UPDATE notice_pushes push SET due_at = $2, tries = tries + 1 FROM due WHERE push.id = due.id
     RETURNING push.id, tries, (
       SELECT coalesce(json_agg(message), '[]') FROM (
         SELECT token, platform, mines.name AS title, text, notice.id AS "noticeId", task_id AS "taskId"
         FROM notices notice
         JOIN mines USING (org_id)
         JOIN sessions USING (org_id, user_id)
         JOIN push_tokens ON session_id = sessions.id
         WHERE org_id = push.org_id AND notice.id = push.notice_id AND delivered_at IS NULL
       ) message) AS messages`,
    [now, until, most],
  );
}

export async function dropNoticePushes(db: Db, ids: number[]): Promise<void> {
  await db.query('DELETE FROM notice_pushes WHERE id = ANY($1)', [ids]);
}

export async function postponeNoticePushes(db: Db, retries: { id: number; dueAt: Instant }[]): Promise<void> {
  await db.query(
    `UPDATE notice_pushes push SET due_at = "dueAt"
     FROM json_to_recordset($1) retry (id bigint, "dueAt" timestamptz) WHERE push.id = retry.id`,
    [JSON.stringify(retries)],
  );
}

export async function forgetNoticePushes(db: Db, before: Instant): Promise<void> {
  await db.query(
    `DELETE FROM notice_pushes push USING notices notice
     WHERE notice.org_id = push.org_id AND notice.id = push.notice_id AND tries > 0 AND created_at < $1`,
    [before],
  );
}
