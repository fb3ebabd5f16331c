import * as v from 'valibot';
import { Draft } from '../Draft';
import type { Records, Writes } from '../RecordStore';
import { resettle } from '../settle/resettle';
import type { Instant } from '../time';
import { STEP_ACTIONS } from '../vocabulary';
import type { PushItem, Verdict } from '../wire';
import { clockIn, clockOut } from './attendance';
import { addCrew, deleteCrew, editCrew } from './crews';
import { deleteMine, editMine } from './mine';
import { signForNotice } from './notices';
import { passTime } from './passTime';
import { deletePerson, editPerson, invitePerson } from './people';
import { addPlace, deletePlace, editPlace } from './places';
import { planTask, removeTask } from './planning';
import { editShift } from './publish';
import { endReport, makeReport } from './reports';
import { Refusal, refuse, type Rule } from './tap';
import { actOnTask } from './taskActions';
import { addUnit, deleteUnit, editUnit } from './units';
import { setUnitStatus } from './unitStatus';

export interface Change {
  item: PushItem;
  authorId: string;
  /** How far the server moved the item's time, in milliseconds. */
  movedBy?: number;
}

const RULES = new Map<string, Partial<Record<PushItem['op'], Rule>>>([
  ['mine', { update: editMine, delete: deleteMine }],
  ['place', { create: addPlace, update: editPlace, delete: deletePlace }],
  ['equipment', { create: addUnit, update: editUnit, delete: deleteUnit }],
  ['crew', { create: addCrew, update: editCrew, delete: deleteCrew }],
  ['user', { create: invitePerson, update: editPerson, delete: deletePerson }],
  ['shift', { update: editShift }],
  ['task', { create: planTask, update: actOnTask, delete: removeTask }],
  ['delay', { create: makeReport, update: endReport }],
  ['equipmentEvent', { create: setUnitStatus }],
  ['attendance', { create: clockIn, update: clockOut }],
  ['notice', { update: signForNotice }],
]);

const stepPayload = v.object({ action: v.picklist(STEP_ACTIONS) });

/** A radio entry, or a unit's status. */
function isReport({ entity, op, payload }: PushItem): boolean {
  return entity === 'equipmentEvent' || (entity === 'task' && op === 'update' && v.is(stepPayload, payload));
}

/** Applies one change to a draft, which the caller resettles after the last. */
export function applyChange(draft: Draft, { item, authorId, movedBy = 0 }: Change): Verdict {
  try {
    const author = draft.get('user', authorId);
    if (!author || draft.mineDeleted) refuse('not_found', 'That mine was not found');
    if (!author.active) refuse('forbidden', 'You are no longer a member of this mine');
    const rule = RULES.get(item.entity)?.[item.op] ?? refuse('invalid', 'That kind of change is not known');
    if (draft.get('taskEntry', item.id)) refuse('duplicate', 'That change is already in the log');
    // Orders read settled tasks and units. Reports never do, so a run of them settles once.
    if (author.role !== 'operator' && !isReport(item)) resettle(draft);
    return rule({ draft, item, author, movedBy });
  } catch (error) {
    if (error instanceof Refusal) return { status: 'rejected', code: error.code, reason: error.message };
    throw error;
  }
}

/** Every rule of the mine. The device runs it to show a change at once, and the server runs it for real. */
export function applyChanges(
  records: Records,
  changes: readonly Change[],
  now: Instant,
): { verdicts: Verdict[]; writes: Writes } {
  const draft = new Draft(records, now);
  passTime(draft);
  const verdicts = changes.map((change) => applyChange(draft, change));
  resettle(draft);
  return { verdicts, writes: draft.writes() };
}
