import type { Instant } from '../../domain/time';
import type { Role } from '../../domain/vocabulary';
import { takeTurn, type Database, type Db } from './database';

export interface Invitation {
  id: number;
  email: string;
  role: Role;
  mineName: string;
  tries: number;
}

interface Claim {
  now: Instant;
  /** When another process may take over, should this one die before it has sent them. */
  until: Instant;
  each: number;
  limit: { most: number; since: Instant };
}

const STILL_INVITED = `
  person.org_id = invitation.org_id AND person.id = invitation.user_id AND person.email = invitation.email
  AND person.active AND person.invited`;

/** Takes a few due invitations from each organization that is still under its limit. */
export function claimInvitations(
  database: Database,
  { now, until, each, limit }: Claim,
): Promise<Invitation[]> {
  return database.transaction(async (db) => {
    await takeTurn(db, 'invitations');
    return db.query(
      `UPDATE invitations SET claimed_at = $1, due_at = $2, tries = tries + 1
       FROM (SELECT DISTINCT org_id FROM invitations WHERE due_at <= $1) waiting
       JOIN mines USING (org_id),
       LATERAL (
         SELECT invitation.id, person.role FROM invitations invitation JOIN users person ON ${STILL_INVITED}
         WHERE invitation.org_id = waiting.org_id AND due_at <= $1 ORDER BY invitation.id
         LIMIT greatest(0, least($3, $4 - (
           SELECT count(*) FROM invitations WHERE org_id = waiting.org_id AND claimed_at > $5)))
       ) next
       WHERE invitations.id = next.id
       RETURNING invitations.id, email, role, mines.name AS "mineName", tries`,
      [now, until, each, limit.most, limit.since],
    );
  });
}

export async function markInvitationSent(db: Db, id: number): Promise<void> {
  await db.query('UPDATE invitations SET due_at = NULL WHERE id = $1', [id]);
}

export async function postponeInvitation(db: Db, id: number, dueAt: Instant): Promise<void> {
  await db.query('UPDATE invitations SET due_at = $2, claimed_at = NULL WHERE id = $1', [id, dueAt]);
}

/** Drops those that are sent or no longer wanted, once the daily limit has stopped counting them. */
export async function forgetInvitations(db: Db, before: Instant): Promise<void> {
  await db.query(
    `DELETE FROM invitations invitation
     WHERE (claimed_at IS NULL OR claimed_at < $1)
       AND (due_at IS NULL OR NOT EXISTS (SELECT FROM users person WHERE ${STILL_INVITED}))`,
    [before],
  );
}
