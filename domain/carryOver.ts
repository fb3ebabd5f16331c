import type { ChangeRequest } from './payloads';
import { tidy } from './quantity';
import type { Shift, Task } from './records';
import type { Records } from './RecordStore';
import { isFinished } from './vocabulary';

export function remainingQty(task: Task): number {
  return Math.max(0, tidy(task.targetQty - (task.actualQty ?? 0)));
}

/** The task that took this one's remaining work into a later shift. */
export function carriedTo(records: Records, task: Task): Task | undefined {
  return records.where('task', 'carriedFromId', task.id).find(({ status }) => status !== 'cancelled');
}

/** Work with no target, such as ventilating, has no remainder to show but is still to be done. */
export function canCarryOver(records: Records, task: Task): boolean {
  const isLeft = remainingQty(task) > 0 || task.targetQty === 0;
  const isMoot = task.carried?.done || records.get('place', task.placeId)?.archived;
  return isLeft && !isMoot && !isFinished(task.status) && !carriedTo(records, task);
}

/** What a carried task shows of the work before it. */
export function carriedFrom(original: Task): NonNullable<Task['carried']> {
  return {
    countedQty: tidy((original.actualQty ?? 0) + (original.carried?.countedQty ?? 0)),
    done: original.status === 'done' || Boolean(original.carried?.done),
  };
}

/** The unit goes with the work. The operator does only if their crew works that shift. */
export function carryOverRequest(
  records: Records,
  task: Task,
  shift: Shift,
): Extract<ChangeRequest, { entity: 'task'; op: 'create' }> {
  const operator = records.get('user', task.operatorId);
  const unit = records.get('equipment', task.equipmentId);
  const rostered =
    operator?.active && operator.role === 'operator' && shift.crewId && operator.crewId === shift.crewId;
  return {
    entity: 'task',
    op: 'create',
    payload: {
      shiftId: shift.id,
      carriedFromId: task.id,
      placeId: task.placeId,
      activity: task.activity,
      targetQty: remainingQty(task),
      unit: task.unit,
      priority: task.priority,
      countsAsAdvance: task.countsAsAdvance,
      operatorId: rostered ? operator.id : null,
      equipmentId: unit && !unit.archived ? unit.id : null,
    },
  };
}
