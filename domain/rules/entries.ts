import type { Equipment, Shift, Task, TaskEntry } from '../records';
import { later } from '../time';
import type { Tap } from './tap';
import { isLate } from './tapTime';

/** Loads are weighed at the capacity that the unit had then, whatever is edited later. */
export function unitThen(
  unit: Equipment | undefined,
): Pick<TaskEntry, 'equipmentId' | 'equipmentKind' | 'capacityT'> {
  return {
    equipmentId: unit?.id ?? null,
    equipmentKind: unit?.kind ?? null,
    capacityT: unit?.capacityT ?? null,
  };
}

/** Appends to a task's log, and returns the task with the given fields, marked to be settled. */
export function appendEntry(
  tap: Tap,
  shift: Shift,
  task: Task,
  entry: Pick<TaskEntry, 'action' | 'at'> & Partial<TaskEntry>,
  fields?: Partial<Task>,
): Task {
  const { draft, item, author } = tap;
  const version = task.version + 1;
  draft.put('taskEntry', {
    id: item.id,
    version: 1,
    taskId: task.id,
    taskVersion: version,
    turn: 0,
    operatorId: null,
    equipmentId: null,
    equipmentKind: null,
    capacityT: null,
    qty: null,
    totalOnly: false,
    category: null,
    note: null,
    changes: null,
    confirmed: false,
    recordedBy: author.id,
    late: isLate(tap, shift),
    keptAsNote: false,
    ...entry,
  });
  const next = {
    ...task,
    ...fields,
    version,
    updatedAt: later(entry.at, task.updatedAt),
    updatedBy: author.id,
  };
  draft.put('task', next);
  draft.unsettled.tasks.add(task.id);
  return next;
}
