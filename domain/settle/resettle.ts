import { carriedFrom } from '../carryOver';
import type { Draft } from '../Draft';
import { derivedId } from '../ids';
import type { Task, TaskEntry, WorkStart } from '../records';
import { sameValue } from '../sameValue';
import { logOf, owedTotal } from '../taskLog';
import { earliest } from '../time';
import { settlePlace } from './settlePlace';
import { settleTask } from './settleTask';
import { settleUnit } from './settleUnit';
import type { Pause } from './stint';

function startsOf(task: Task, operatorId: string): WorkStart[] {
  return task.credits.find((credit) => credit.operatorId === operatorId)?.starts ?? [];
}

function otherTasksOf(draft: Draft, operatorId: string, task: Task): Task[] {
  return draft.where('task', 'workedBy', operatorId).filter(({ id }) => id !== task.id);
}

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
function unsettleRivals(draft: Draft, before: Task, task: Task): boolean {
  let changed = false;
  for (const { operatorId, starts } of task.credits) {
    const old = startsOf(before, operatorId);
    const since = earliest([
      starts.find((start, i) => !sameValue(start, old[i]))?.at,
      old.find((start, i) => !sameValue(start, starts[i]))?.at,
    ]);
    if (!since) continue;
    changed = true;
    for (const other of otherTasksOf(draft, operatorId, task)) {
      if (other.runningSince || (other.stoppedAt && other.stoppedAt >= since))
        draft.unsettled.tasks.add(other.id);
    }
  }
  return changed;
}

function resettleTask(draft: Draft, before: Task): void {
  const shift = draft.get('shift', before.shiftId);
  if (!shift) return;
  const log = logOf(draft, before.id);
  const { settlement, pauses } = settleTask(before, log, shift, (operatorId) =>
    otherTasksOf(draft, operatorId, before).flatMap((other) => startsOf(other, operatorId)),
  );
  const task = draft.amend('task', before, settlement);
  writePauses(draft, task, pauses);
  writeOwedTotals(draft, task, log);
  tellCarriedTasks(draft, task);

  const restarted = unsettleRivals(draft, before, task);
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
  drain(tasks, (id) => draft.get('task', id), resettleTask);
  drain(units, (id) => draft.get('equipment', id), settleUnit);
  drain(places, (id) => draft.get('place', id), settlePlace);

  // A set's iterator also reaches the ids that settling adds to it.
  function drain<R>(
    ids: Set<string>,
    find: (id: string) => R | undefined,
    settle: (draft: Draft, record: R) => void,
  ): void {
    for (const id of ids) {
      ids.delete(id);
      const record = find(id);
      if (record) settle(draft, record);
    }
  }
}
