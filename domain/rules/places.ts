import * as v from 'valibot';
import { placeHasTasks } from '../hasTasks';
import { LIMITS } from '../limits';
import { placeFields } from '../payloads';
import type { Verdict } from '../wire';
import {
  APPLIED,
  existing,
  payloadOf,
  refuse,
  requireManager,
  takeRoom,
  theMine,
  unusedId,
  type Tap,
} from './tap';
import { requireUnique } from './unique';

const placeEdit = v.partial(placeFields);

export function addPlace(tap: Tap): Verdict {
  requireManager(tap);
  const { archived = false, ...fields } = payloadOf(tap, placeFields);
  const id = unusedId(tap, 'place');
  const mineId = theMine(tap).id;
  requireUnique(tap, 'place', 'name', fields.name);
  takeRoom(tap, 'place', LIMITS.places, 'working places', () => tap.draft.all('place').length);
  tap.draft.add('place', {
    id,
    mineId,
    ...fields,
    archived,
    cycleStage: 'idle',
    stageSince: tap.item.createdAt,
    lastWork: null,
    advanceCountedBy: null,
  });
  return APPLIED;
}

export function editPlace(tap: Tap): Verdict {
  requireManager(tap);
  const place = existing(tap, 'place', tap.item.recordId);
  const fields = payloadOf(tap, placeEdit);
  requireUnique(tap, 'place', 'name', fields.name);
  tap.draft.amend('place', place, fields);
  return APPLIED;
}

export function deletePlace(tap: Tap): Verdict {
  const { draft } = tap;
  requireManager(tap);
  const place = existing(tap, 'place', tap.item.recordId);
  if (placeHasTasks(draft, place.id))
    refuse('has_tasks', `${place.name} has tasks, so it can only be archived`);
  for (const delay of draft.where('delay', 'placeId', place.id))
    draft.amend('delay', delay, { placeId: null });
  draft.remove('place', place.id);
  return APPLIED;
}
