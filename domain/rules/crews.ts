import * as v from 'valibot';
import { LIMITS } from '../limits';
import { crewFields } from '../payloads';
import type { Verdict } from '../wire';
import { APPLIED, existing, payloadOf, requireManager, takeRoom, unusedId, type Tap } from './tap';
import { requireUnique } from './unique';

const crewEdit = v.partial(crewFields);

export function addCrew(tap: Tap): Verdict {
  requireManager(tap);
  const { name } = payloadOf(tap, crewFields);
  const id = unusedId(tap, 'crew');
  requireUnique(tap, 'crew', 'name', name);
  takeRoom(tap, 'crew', LIMITS.crews, 'crews', () => tap.draft.all('crew').length);
  tap.draft.add('crew', { id, orgId: tap.author.orgId, name });
  return APPLIED;
}

export function editCrew(tap: Tap): Verdict {
  requireManager(tap);
  const crew = existing(tap, 'crew', tap.item.recordId);
  const fields = payloadOf(tap, crewEdit);
  requireUnique(tap, 'crew', 'name', fields.name);
  tap.draft.amend('crew', crew, fields);
  return APPLIED;
}

export function deleteCrew(tap: Tap): Verdict {
  const { draft } = tap;
  requireManager(tap);
  const { id } = existing(tap, 'crew', tap.item.recordId);
  for (const user of draft.where('user', 'crewId', id)) draft.amend('user', user, { crewId: null });
  for (const shift of draft.all('shift')) {
    if (shift.crewId === id) draft.amend('shift', shift, { crewId: null });
  }
  draft.remove('crew', id);
  return APPLIED;
}
