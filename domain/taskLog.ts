import type { Assignment, OwedTotal, Task, TaskEntry } from './records';
import type { Records } from './RecordStore';
import { compareInstants, minutesBetween, type Instant } from './time';
import { STEP_ACTIONS, type StepAction } from './vocabulary';

export type StepEntry = TaskEntry & { action: StepAction; operatorId: string };

export function isStep(entry: TaskEntry): entry is StepEntry {
  return STEP_ACTIONS.includes(entry.action as StepAction);
}

export function isStart({ action }: Pick<TaskEntry, 'action'>): boolean {
  return action === 'start' || action === 'resume';
}

export function isRadio(step: TaskEntry): boolean {
  return step.recordedBy !== step.operatorId;
}

/** Forty taps of "+1 load" are one line: the running total that the last of them gave. */
export function isSuperseded(entry: TaskEntry, next: TaskEntry | undefined): boolean {
  return (
    entry.action === 'progress' &&
    next?.action === 'progress' &&
    !entry.note &&
    next.operatorId === entry.operatorId &&
    next.recordedBy === entry.recordedBy &&
    next.keptAsNote === entry.keptAsNote
  );
}

function inLogOrder(entries: TaskEntry[]): TaskEntry[] {
  return entries.sort((a, b) => compareInstants(a.at, b.at) || a.taskVersion - b.taskVersion);
}

/** A task's entries in time order, ties going by arrival. */
export function logOf(records: Records, taskId: string): TaskEntry[] {
  return inLogOrder(records.where('taskEntry', 'taskId', taskId));
}

export function editsOf(records: Records, taskId: string): TaskEntry[] {
  return inLogOrder(records.where('taskEntry', 'editedTaskId', taskId));
}

/** What an assignment field held at a moment: the value that the first later edit replaced. */
export function assignedAt<F extends keyof Assignment>(
  task: Assignment,
  log: readonly TaskEntry[],
  field: F,
  at: Instant,
): Assignment[F] {
  const change = log.find((entry) => entry.changes?.[field] && entry.at > at)?.changes?.[field];
  return change ? change.from : task[field];
}

/** The total that an operator who worked on the task has not yet given as final, or null. */
export function owedTotal(task: Task, log: readonly TaskEntry[], operatorId: string): OwedTotal | null {
  const steps = log.filter((entry) => entry.operatorId === operatorId);
  const own = steps.filter((step) => !isRadio(step));
  const last = own[own.length - 1] ?? steps[steps.length - 1];
  if (!last || !steps.some(isStart) || own[own.length - 1]?.totalOnly) return null;
  if (own.some((step) => step.action === 'complete')) return null;
  const noted = own.filter((step) => step.keptAsNote && step.qty !== null).pop();
  const qty = noted?.qty ?? task.credits.find((credit) => credit.operatorId === operatorId)?.qty ?? 0;
  const { placeId, activity, unit, targetQty } = task;
  return { placeId, activity, unit, targetQty, qty, equipmentId: last.equipmentId };
}

/** Working time so far, the spell under way included. */
export function minutesWorked(task: Task, now: Instant): number {
  return task.activeMinutes + (task.runningSince ? minutesBetween(task.runningSince, now) : 0);
}

export function needsConfirming(qty: number, targetQty: number): boolean {
  return qty > 3 * targetQty;
}
