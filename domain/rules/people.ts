import * as v from 'valibot';
import { personHasTasks } from '../hasTasks';
import { LIMITS } from '../limits';
import { nameFromEmail } from '../nameFromEmail';
import { userFields } from '../payloads';
import type { User } from '../records';
import type { Verdict } from '../wire';
import { APPLIED, existing, payloadOf, refuse, requireManager, takeRoom, unusedId, type Tap } from './tap';
import { requireUnique } from './unique';

const invitation = v.object({
  ...userFields.entries,
  displayName: v.nullish(userFields.entries.displayName),
});
const personEdit = v.partial(userFields);

/** A Manager who has not signed in may never do so, and would leave the mine with nobody to run it. */
function runsTheMine(user: User): boolean {
  return user.role === 'manager' && user.active && !user.invited;
}

function amendPerson({ draft }: Tap, user: User, fields: v.InferOutput<typeof personEdit>): void {
  const { email = user.email, role = user.role, active = user.active } = fields;
  // The email may have joined another organization meanwhile, so it has to accept again.
  const invited = user.invited || email !== user.email || (active && !user.active);
  const stepsDown = runsTheMine(user) && !runsTheMine({ ...user, role, active, invited });
  if (stepsDown && draft.where('user', 'role', 'manager').filter(runsTheMine).length === 1) {
    refuse(
      'invalid',
      'The mine needs an active Manager. Make someone else Manager, and have them sign in, first',
    );
  }
  draft.amend('user', user, { ...fields, invited });
}

export function invitePerson(tap: Tap): Verdict {
  requireManager(tap);
  const { email, displayName, role, crewId = null, active = true } = payloadOf(tap, invitation);
  const id = unusedId(tap, 'user');
  if (crewId) existing(tap, 'crew', crewId);
  requireUnique(tap, 'user', 'email', email);
  takeRoom(tap, 'user', LIMITS.people, 'people', () => tap.draft.all('user').length);
  tap.draft.add('user', {
    id,
    orgId: tap.author.orgId,
    email,
    displayName: displayName ?? nameFromEmail(email),
    role,
    crewId,
    active,
    invited: true,
    joinedAt: null,
  });
  return APPLIED;
}

export function editPerson(tap: Tap): Verdict {
  if (tap.item.recordId !== tap.author.id) requireManager(tap);
  const user = existing(tap, 'user', tap.item.recordId);
  const fields = payloadOf(tap, personEdit);
  // Anyone may rename themselves or leave.
  if (
    (['email', 'role', 'crewId'] as const).some(
      (field) => fields[field] !== undefined && fields[field] !== user[field],
    )
  ) {
    requireManager(tap);
  }
  if (fields.crewId) existing(tap, 'crew', fields.crewId);
  requireUnique(tap, 'user', 'email', fields.email);
  amendPerson(tap, user, fields);
  return APPLIED;
}

/** Withdraws an invitation. Someone who has signed in is named in the records, so they are deactivated. */
export function deletePerson(tap: Tap): Verdict {
  requireManager(tap);
  const user = existing(tap, 'user', tap.item.recordId);
  if (personHasTasks(tap.draft, user.id))
    refuse('has_tasks', `${user.displayName} has tasks, so they can only be deactivated`);
  if (user.joinedAt) amendPerson(tap, user, { active: false });
  else tap.draft.remove('user', user.id);
  return APPLIED;
}
