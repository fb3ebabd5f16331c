import { carriedTo } from '../carryOver';
import type { Task, TaskEntry } from '../records';
import { editsOf, logOf } from '../taskLog';
import { personName, taskTitle } from '../taskWords';
import { later, MINUTE, plus } from '../time';
import { isOutOfService, type DelayCategory } from '../vocabulary';
import { counted, formatQuantity, label } from '../words';
import { flag, type Flag, type Watch } from './flag';
import { totalWithNotes, uncountedNotes, workAfterHandover } from './notes';
import { isClosed, isOnBoard, mayCorrect } from './scope';
import { openPause } from './taskLine';

const LONG_PAUSE = 30 * MINUTE;
const LONG_MEAL_BREAK = 60 * MINUTE;
const NEEDS_A_UNIT: readonly DelayCategory[] = ['breakdown', 'no_equipment'];

export function unpublishedPlan({ records, scope, remaining }: Watch): Flag[] {
  const count = remaining.filter((task) => task.shiftId === scope.shiftId).length;
  if (count === 0 || records.get('shift', scope.shiftId)?.publishedAt) return [];
  return [
    flag('unpublished', scope.shiftId, {
      text: `This shift is not published, so operators cannot see its ${counted(count, 'task')}`,
      remedy: { label: 'Open Plan', action: 'plan', shiftId: scope.shiftId },
    }),
  ];
}

export function longPauses({ records, now, remaining }: Watch): Flag[] {
  return remaining.flatMap((task) => {
    const pause = openPause(records, task);
    const unit = pause && records.get('equipment', task.equipmentId);
    if (!pause || carriedTo(records, task) || (unit && isOutOfService(unit.status))) return [];
    // Sending another unit answers the pause, and the operator gets as long again to resume.
    const answered = editsOf(records, task.id)
      .filter(({ changes }) => changes?.equipmentId)
      .pop();
    const allowed = pause.category === 'meal_break' ? LONG_MEAL_BREAK : LONG_PAUSE;
    if (plus(later(pause.startAt, answered?.at), allowed) > now) return [];
    return flag('long_pause', `${pause.id}/${answered?.id ?? ''}`, {
      text: `${taskTitle(records, task)} paused: ${label(pause.category).toLowerCase()}`,
      detail: `${personName(records, task.operatorId)}${pause.note ? `: ${pause.note}` : ''}`,
      since: pause.startAt,
      placeId: task.placeId,
      remedy: NEEDS_A_UNIT.includes(pause.category)
        ? { label: 'Send a unit', action: 'reassign', holder: 'equipmentId', taskIds: [task.id] }
        : { label: 'Record resume', action: 'radio', taskId: task.id },
      waveOff: 'Ignore',
    });
  });
}

export function tasksWithNoOperator({ records, remaining }: Watch): Flag[] {
  return remaining.flatMap((task) => {
    const person = records.get('user', task.operatorId);
    if (person?.active && person.role === 'operator') return [];
    if (!records.get('shift', task.shiftId)?.publishedAt) return [];
    const plan = `Priority ${task.priority} · ${formatQuantity(task.targetQty, task.unit)}`;
    return flag('no_operator', `${task.priority}/${task.id}`, {
      text: `${taskTitle(records, task)} has no operator`,
      detail: person ? `${person.displayName} is no longer an operator here` : plan,
      placeId: task.placeId,
      remedy: { label: 'Assign', action: 'reassign', holder: 'operatorId', taskIds: [task.id] },
    });
  });
}

export function twoPeople({ records, scope, role, now }: Watch): Flag[] {
  return records.where('task', 'heldBy', 'several').flatMap((task) => {
    if (!task.operatorId) return [];
    if (scope.when !== 'current' && !isOnBoard(records, scope, task)) return [];
    const [first] = workAfterHandover(task, logOf(records, task.id));
    if (!first) return [];
    const correctable = mayCorrect(records, task, role, now);
    return flag('two_people', first.id, {
      text: `Two people on ${taskTitle(records, task)}`,
      detail: `${personName(records, first.operatorId)} reported work after it moved to ${personName(records, task.operatorId)}`,
      since: first.at,
      placeId: task.placeId,
      remedy: correctable ? { label: 'Check total', action: 'correct', taskId: task.id } : null,
      waveOff: correctable ? 'Ignore' : 'Told by radio',
    });
  });
}

function whyUncounted({ records, now }: Watch, task: Task): string {
  if (task.status === 'cancelled') return 'after it was cancelled';
  return task.correctedAt || !isClosed(records, task.shiftId, now)
    ? 'after it was corrected'
    : 'after its shift closed';
}

function noteFlag(watch: Watch, task: Task, note: TaskEntry): Flag {
  const { records, role, now } = watch;
  const correctable = mayCorrect(records, task, role, now);
  const what = note.qty === null ? 'report' : formatQuantity(note.qty, task.unit);
  return flag('uncounted_note', note.id, {
    text: `${personName(records, note.operatorId)}’s ${what} on ${taskTitle(records, task)} arrived ${whyUncounted(watch, task)}`,
    detail: correctable ? note.note : 'A Manager can count it',
    since: note.at,
    placeId: task.placeId,
    remedy:
      correctable && note.qty !== null ? { label: 'Count it', action: 'correct', taskId: task.id } : null,
    waveOff: 'Ignore',
  });
}

/** Such reports tend to arrive after their shift has ended, so the current board shows those of any shift at hand. */
export function uncountedReports(watch: Watch): Flag[] {
  const { records, scope } = watch;
  const taskIds = new Set(records.where('taskEntry', 'keptAs', 'note').map(({ taskId }) => taskId));
  return Array.from(taskIds).flatMap((taskId) => {
    const task = records.get('task', taskId);
    if (!task || !(scope.when === 'current' || task.shiftId === scope.shiftId)) return [];
    const log = logOf(records, taskId);
    const notes = uncountedNotes(log);
    const onlyConfirms = notes.every(({ totalOnly, note }) => totalOnly && !note);
    if (onlyConfirms && totalWithNotes(task, log) === (task.actualQty ?? 0)) return [];
    const note = notes.filter(({ qty }) => qty !== null).pop() ?? notes.pop();
    return note ? noteFlag(watch, task, note) : [];
  });
}
