import { carriedFrom } from '../carryOver';
import type { Draft } from '../Draft';
import { derivedId } from '../ids';
import type { Task, TaskEntry } from '../records';
import { sameValue } from '../sameValue';
import { logOf, owedTotal } from '../taskLog';
import { earliest, later } from '../time';
import { Rivals, startsOf } from './Rivals';
import { settlePlace } from './settlePlace';
import { settleTask } from './settleTask';
import { settleUnit } from './settleUnit';
import type { Pause } from './stint';

function writePauses(draft: Draft, task: Task, pauses: readonly Pause[]): void {
  const stale = new Map(draft.where('delay', 'taskId', task.id).map((delay) => [delay.entryId, delay]));
  for (const { entry, endAt } of pauses) {
    const delay = stale.get(entry.id);
    stale.delete(entry.id);
    if (delay) {
      draft.amend('delay', delay, { endAt });
      continue;
    }
    draft.add('delay', {
      id: derivedId('pause', entry.id),
      shiftId: task.shiftId,
      taskId: task.id,
      entryId: entry.id,
      equipmentId: entry.equipmentId,
      placeId: task.placeId,
      category: entry.category ?? 'other',
      note: entry.note ?? '',
      startAt: entry.at,
      endAt,
      reportedBy: entry.operatorId,
    });
  }
  for (const { id } of stale.values()) draft.remove('delay', id);
}

/** An operator who lost the task can no longer see it, so their latest notice carries what they owe. */
function writeOwedTotals(draft: Draft, task: Task, log: readonly TaskEntry[]): void {
  if (task.formerOperatorIds.length === 0) return;
  const lastMoveFrom = new Map(log.map((entry) => [entry.changes?.operatorId?.from, entry.id]));
  for (const notice of draft.where('notice', 'taskId', task.id)) {
    if (notice.kind !== 'moved') continue;
    const stands = notice.userId !== task.operatorId && lastMoveFrom.get(notice.userId) === notice.orderId;
    draft.amend('notice', notice, { owedTotal: stands ? owedTotal(task, log, notice.userId) : null });
  }
}

function tellCarriedTasks(draft: Draft, original: Task): void {
  for (const task of draft.where('task', 'carriedFromId', original.id)) {
    tellCarriedTasks(draft, draft.amend('task', task, { carried: carriedFrom(original) }));
  }
}

/** A start ends the operator's time on their other tasks. Returns whether anyone's starts changed. */
function unsettleRivals(draft: Draft, rivals: Rivals, before: Task, task: Task): boolean {
  let changed = false;
  for (const operatorId of new Set([...before.credits, ...task.credits].map((credit) => credit.operatorId))) {
    const [old, starts] = [startsOf(before, operatorId), startsOf(task, operatorId)];
    const moments = [
      ...starts.filter((start, i) => !sameValue(start, old[i])),
      ...old.filter((start, i) => !sameValue(start, starts[i])),
    ].map(({ at }) => at);
    const since = earliest(moments);
    if (!since) continue;
    changed = true;
    const until = moments.reduce(later, since);
    rivals.update(task, operatorId, since, until);
    for (const { taskId } of rivals.around(task, operatorId, since, until)) {
      const other = draft.get('task', taskId);
      if (other?.runningSince || (other?.stoppedAt && other.stoppedAt >= since))
        draft.unsettled.tasks.add(taskId);
    }
  }
  return changed;
}

function resettleTask(draft: Draft, before: Task, rivals: Rivals): void {
  const shift = draft.get('shift', before.shiftId);
  if (!shift) return;
  const log = logOf(draft, before.id);
  const { settlement, pauses } = settleTask(before, log, shift, (operatorId) =>
    rivals.around(before, operatorId, log[0]?.at ?? draft.now, log.at(-1)?.at ?? draft.now),
  );
  const task = draft.amend('task', before, settlement);
  writePauses(draft, task, pauses);
  writeOwedTotals(draft, task, log);
  tellCarriedTasks(draft, task);

  const restarted = unsettleRivals(draft, rivals, before, task);
  const movedOn = task.startedAt !== before.startedAt || task.finishedAt !== before.finishedAt;
  if (movedOn) draft.unsettled.places.add(task.placeId);
  if (!movedOn && !restarted && task.holds === before.holds) return;
  const uses = [before, task].flatMap(({ holds, credits }) => [
    ...holds,
    ...credits.flatMap(({ starts }) => starts),
  ]);
  for (const { equipmentId } of [task, ...uses]) {
    if (equipmentId) draft.unsettled.units.add(equipmentId);
  }
}

/** Settles every task that has new entries, then the units and places that follow from them. */
export function resettle(draft: Draft): void {
  const { tasks, units, places } = draft.unsettled;
  const rivals = new Rivals(draft);
  drain(tasks, (id) => draft.get('task', id), resettleTask);
  drain(units, (id) => draft.get('equipment', id), settleUnit);
  drain(places, (id) => draft.get('place', id), settlePlace);

  // A set's iterator also reaches the ids that settling adds to it.
  function drain<R>(
    ids: Set<string>,
    find: (id: string) => R | undefined,
    settle: (draft: Draft, record: R, rivals: Rivals) => void,
  ): void {
    for (const id of ids) {
      ids.delete(id);
      const record = find(id);
      if (record) settle(draft, record, rivals);
    }
  }
}
