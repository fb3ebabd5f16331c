import { countsAsAdvanceByDefault, lastRoundOf } from '../advance';
import { carriedFrom, carriedTo } from '../carryOver';
import { LIMITS } from '../limits';
import { taskCreate } from '../payloads';
import type { Settlement, Shift, Task } from '../records';
import { isStep } from '../taskLog';
import { taskTitle } from '../taskWords';
import { later, plus, type Instant } from '../time';
import type { Verdict } from '../wire';
import { checkAssignment } from './assignment';
import { appendEntry } from './entries';
import { notify } from './notices';
import { APPLIED, existing, payloadOf, refuse, requireSupervisor, takeRoom, unusedId, type Tap } from './tap';
import { requireOpen } from './tapTime';

const UNTOUCHED: Settlement = {
  status: 'planned',
  actualQty: null,
  startedAt: null,
  finishedAt: null,
  activeMinutes: 0,
  runningSince: null,
  stoppedAt: null,
  pausedBy: null,
  credits: [],
  holds: [],
  haul: null,
  correctedAt: null,
};

function originalOf(tap: Tap, id: string, into: Shift): Task {
  const original = existing(tap, 'task', id);
  if (existing(tap, 'shift', original.shiftId).startAt >= into.startAt)
    refuse('invalid', 'Work can only be carried over to a later shift');
  if (carriedTo(tap.draft, original))
    refuse('duplicate', `${taskTitle(tap.draft, original)} has already been carried over`);
  return original;
}

/** Later than every other task at the place, so that "the last one planned" is never a tie. */
function plannedAt({ item }: Tap, before: readonly Task[]): Instant {
  const last = before.reduce((at, task) => later(at, task.createdAt), '');
  return last < item.createdAt ? item.createdAt : plus(last, 1);
}

export function planTask(tap: Tap): Verdict {
  const { draft, item, author } = tap;
  requireSupervisor(tap);
  const {
    confirmed,
    carriedFromId = null,
    operatorId = null,
    equipmentId = null,
    ...fields
  } = payloadOf(tap, taskCreate);
  const id = unusedId(tap, 'task');
  const shift = existing(tap, 'shift', fields.shiftId);
  const place = existing(tap, 'place', fields.placeId);
  requireOpen(tap, shift);
  const original = carriedFromId ? originalOf(tap, carriedFromId, shift) : null;
  const tookConfirming = checkAssignment(tap, shift, { ...fields, operatorId, equipmentId }, confirmed);
  takeRoom(
    tap,
    shift.id,
    LIMITS.tasksPerShift,
    'tasks a shift',
    () => draft.where('task', 'shiftId', shift.id).length,
  );

  const before = draft.lastPlanned.get(place.id) ?? draft.where('task', 'placeId', place.id);
  const task = draft.add('task', {
    id,
    ...fields,
    operatorId,
    equipmentId,
    countsAsAdvance: fields.countsAsAdvance ?? countsAsAdvanceByDefault(before, place, fields.activity),
    ...UNTOUCHED,
    formerOperatorIds: [],
    carriedFromId,
    carried: original && carriedFrom(original),
    createdAt: plannedAt(tap, before),
    updatedAt: item.createdAt,
    updatedBy: author.id,
  });
  draft.lastPlanned.set(place.id, [task].concat(lastRoundOf(before) ?? []));
  if (tookConfirming)
    appendEntry(tap, shift, task, { action: 'assign', at: item.createdAt, confirmed: true });
  notify(tap, shift, operatorId, {
    kind: 'assigned',
    text: `New task: ${taskTitle(draft, task)}`,
    taskId: id,
  });
  return APPLIED;
}

export function removeTask(tap: Tap): Verdict {
  const { draft } = tap;
  requireSupervisor(tap);
  const task = existing(tap, 'task', tap.item.recordId);
  const shift = existing(tap, 'shift', task.shiftId);
  requireOpen(tap, shift);
  if (shift.publishedAt) refuse('invalid', 'That shift is published, so the task can only be cancelled');
  const log = draft.where('taskEntry', 'taskId', task.id);
  if (task.correctedAt || log.some(isStep))
    refuse('invalid', 'Work was reported on that task, so it can only be cancelled');

  for (const carried of draft.where('task', 'carriedFromId', task.id))
    draft.amend('task', carried, { carriedFromId: null, carried: null });
  for (const { id } of log) draft.remove('taskEntry', id);
  draft.remove('task', task.id);
  return APPLIED;
}
