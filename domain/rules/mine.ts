import * as v from 'valibot';
import { mineFields } from '../payloads';
import { shiftsOverlap } from '../shifts';
import type { Verdict } from '../wire';
import { APPLIED, existing, payloadOf, refuse, requireManager, type Tap } from './tap';

const mineEdit = v.partial(mineFields);

export function editMine(tap: Tap): Verdict {
  requireManager(tap);
  const mine = existing(tap, 'mine', tap.item.recordId);
  const fields = payloadOf(tap, mineEdit);
  const { shiftStarts = mine.shiftStarts, shiftHours = mine.shiftHours } = fields;
  if (shiftsOverlap({ shiftStarts, shiftHours }))
    refuse('invalid', 'Shifts must not overlap: shorten them or move their starts');
  const organization = existing(tap, 'organization', mine.orgId);
  tap.draft.amend('mine', mine, fields);
  tap.draft.amend('organization', organization, { name: fields.name });
  return APPLIED;
}

export function deleteMine(tap: Tap): Verdict {
  requireManager(tap);
  existing(tap, 'mine', tap.item.recordId);
  if (tap.draft.all('task').length > 0) refuse('has_tasks', 'A mine that has tasks cannot be deleted');
  tap.draft.mineDeleted = true;
  return APPLIED;
}
