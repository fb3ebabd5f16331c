import * as v from 'valibot';
import type { ReadPush } from '../../domain/authority/receivePushes';
import { boundTapTimes } from '../../domain/authority/tapTimes';
import { idField, instantField } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { isEntity, type Entity, type IdSet } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { DAY, instant, later, plus, type Instant } from '../../domain/time';

/** What an item can name that leaves the replica in time. The set-up is always there whole. */
export const AGEING: readonly Entity[] = ['equipmentEvent', 'shift', 'task', 'delay', 'attendance', 'notice'];

interface Mentions {
  /** Ids that are not held, and that may be those of older records. */
  missing: IdSet;
  /** Every id that is named, held or not. */
  named: IdSet;
  deleted: IdSet;
  moments: Instant[];
  /** Reports that set a unit down, naming either it or the task that had it. */
  faults: { recordId: string; equipmentId: string | null }[];
}

/** A value that is not well formed refers to nothing, and is left for the rules to refuse. */
function read(field: v.GenericSchema<string, string>, value: unknown): string | null {
  const parsed = value ? v.safeParse(field, value) : null;
  return parsed?.success ? parsed.output : null;
}

/** The records and times that items refer to, read before the rules have judged them. */
export function mentionsOf(pushes: ReadPush[], held: Records, now: Instant): Mentions {
  const { missing, named, deleted, moments, faults }: Mentions = {
    missing: {},
    named: {},
    deleted: {},
    moments: [],
    faults: [],
  };
  const mention = (entity: Entity, id: string | null): void => {
    if (!id) return;
    (named[entity] ??= []).push(id);
    if (AGEING.includes(entity) && !held.get(entity, id)) (missing[entity] ??= []).push(id);
  };
  // Far enough back for the rules to find a shift that is past taking late changes.
  const tooLate = plus(now, -(LIMITS.lateDays + 2) * DAY);

  for (const { authorId, items } of pushes) {
    mention('user', authorId);
    const floor = held.get('user', authorId)?.role === 'manager' ? instant(0) : tooLate;
    for (const { item, movedBy } of boundTapTimes(items, now)) {
      const { entity, recordId } = item;
      if (!isEntity(entity)) continue;
      if (item.op === 'delete' && held.get(entity, recordId)) (deleted[entity] ??= []).push(recordId);
      if (!AGEING.includes(entity)) continue;

      mention(entity, recordId);
      const shift = entity === 'task' ? held.get('shift', held.get('task', recordId)?.shiftId) : undefined;
      moments.push(later(item.createdAt, floor), shift?.startAt ?? now);

      const payload: Record<string, unknown> = Object(item.payload);
      const equipmentId = read(idField, payload.equipmentId);
      const at = read(instantField, payload.at);
      mention('shift', read(idField, payload.shiftId));
      mention('task', read(idField, payload.carriedFromId));
      mention('equipment', equipmentId);
      mention('user', read(idField, payload.operatorId));
      mention('place', read(idField, payload.placeId));
      if (at) moments.push(later(at > now ? plus(at, Math.min(0, movedBy)) : at, floor));
      if (payload.unitDown) faults.push({ recordId, equipmentId });
    }
  }
  return { missing, named, deleted, moments, faults };
}
