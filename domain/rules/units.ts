import * as v from 'valibot';
import { unitHasTasks } from '../hasTasks';
import { LIMITS } from '../limits';
import { equipmentFields } from '../payloads';
import type { Span } from '../records';
import { later, type Instant } from '../time';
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

const unitEdit = v.partial(equipmentFields);

function withArchiving(spans: readonly Span[], archived: boolean, at: Instant): Span[] {
  if (archived) return [...spans, { from: later(at, spans.at(-1)?.to), to: null }];
  return spans.map(({ from, to }) => ({ from, to: to ?? later(at, from) }));
}

export function addUnit(tap: Tap): Verdict {
  requireManager(tap);
  const { code, kind, capacityT = null, archived = false } = payloadOf(tap, equipmentFields);
  const id = unusedId(tap, 'equipment');
  const mineId = theMine(tap).id;
  const at = tap.item.createdAt;
  requireUnique(tap, 'equipment', 'code', code);
  takeRoom(tap, 'equipment', LIMITS.units, 'units', () => tap.draft.all('equipment').length);
  tap.draft.add('equipment', {
    id,
    mineId,
    code,
    kind,
    capacityT,
    archived,
    status: 'available',
    statusReason: null,
    statusSince: at,
    statusEventId: null,
    inFleetFrom: at,
    archivedSpans: withArchiving([], archived, at),
  });
  return APPLIED;
}

export function editUnit(tap: Tap): Verdict {
  requireManager(tap);
  const unit = existing(tap, 'equipment', tap.item.recordId);
  const { archived = unit.archived, ...fields } = payloadOf(tap, unitEdit);
  requireUnique(tap, 'equipment', 'code', fields.code);
  const archivedSpans =
    archived === unit.archived ? undefined : withArchiving(unit.archivedSpans, archived, tap.item.createdAt);
  tap.draft.amend('equipment', unit, { ...fields, archived, archivedSpans });
  return APPLIED;
}

export function deleteUnit(tap: Tap): Verdict {
  const { draft } = tap;
  requireManager(tap);
  const unit = existing(tap, 'equipment', tap.item.recordId);
  if (unitHasTasks(draft, unit.id)) refuse('has_tasks', `${unit.code} has tasks, so it can only be archived`);
  for (const delay of draft.where('delay', 'equipmentId', unit.id))
    draft.amend('delay', delay, { equipmentId: null });
  for (const { id } of draft.where('equipmentEvent', 'equipmentId', unit.id))
    draft.remove('equipmentEvent', id);
  draft.remove('equipment', unit.id);
  return APPLIED;
}
