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
  entry: Pick<TaskEntry, 'action' | 'at'> &
    Partial<Omit<TaskEntry, 'version' | 'taskId' | 'taskVersion' | 'recordedBy' | 'late'>>,
  fields?: Partial<Task>,
): Task {
  const { draft, item, author } = tap;
  const version = task.version + 1;
  draft.put('taskEntry', {
    id: entry.id ?? item.id,
    version: 1,
    taskId: task.id,
    action: entry.action,
    at: entry.at,
    taskVersion: version,
    turn: entry.turn ?? 0,
    operatorId: entry.operatorId ?? null,
    equipmentId: entry.equipmentId ?? null,
    equipmentKind: entry.equipmentKind ?? null,
    capacityT: entry.capacityT ?? null,
    qty: entry.qty ?? null,
    totalOnly: entry.totalOnly ?? false,
    category: entry.category ?? null,
    note: entry.note ?? null,
    changes: entry.changes ?? null,
    confirmed: entry.confirmed ?? false,
    recordedBy: author.id,
    late: isLate(tap, shift),
    keptAsNote: entry.keptAsNote ?? false,
  });
  draft.unsettled.tasks.add(task.id);
  const stamp = { version, updatedAt: later(entry.at, task.updatedAt), updatedBy: author.id };
  // A run of steps copies its task once. No lookup reads these three fields.
  if (!fields && draft.made('task', task)) return Object.assign(task, stamp);
  const next = { ...task, ...fields, ...stamp };
  draft.put('task', next);
  return next;
}
