import { Draft } from '../Draft';
import { nameFromEmail } from '../nameFromEmail';
import { RecordStore, type Records, type Writes } from '../RecordStore';
import type { Instant } from '../time';
import { layOutShifts } from './layOutShifts';

interface Founding {
  orgId: string;
  mineId: string;
  userId: string;
  email: string;
  timeZone: string;
}

/** A new organization: its first Manager, and one mine with shifts on the default pattern. */
export function foundOrganization(
  { orgId, mineId, userId, email, timeZone }: Founding,
  now: Instant,
): Writes {
  const draft = new Draft(new RecordStore(), now);
  const name = 'My mine';
  draft.add('organization', { id: orgId, name, createdAt: now });
  draft.add('mine', {
    id: mineId,
    orgId,
    name,
    timeZone,
    shiftStarts: ['06:00', '18:00'],
    shiftHours: 12,
    utcOffsets: [],
  });
  draft.add('user', {
    id: userId,
    orgId,
    email,
    displayName: nameFromEmail(email),
    role: 'manager',
    crewId: null,
    active: true,
    invited: false,
    joinedAt: now,
  });
  layOutShifts(draft);
  return draft.writes();
}

/** An invited person's first sign-in. */
export function joinOrganization(records: Records, userId: string, now: Instant): Writes {
  const draft = new Draft(records, now);
  const user = draft.get('user', userId);
  if (user?.active) draft.amend('user', user, { invited: false, joinedAt: user.joinedAt ?? now });
  return draft.writes();
}
