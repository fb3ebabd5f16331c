import { sumOf } from '../figures/sums';
import { tidy } from '../quantity';
import type { Task, TaskEntry } from '../records';
import { isStep, type StepEntry } from '../taskLog';

/** The order of arrival of the last entry that fits; 0 if none does. */
function lastArrival(log: readonly TaskEntry[], fits: (entry: TaskEntry) => boolean): number {
  return log.reduce((last, entry) => (fits(entry) ? Math.max(last, entry.taskVersion) : last), 0);
}

/** Reports that count for nothing, and that no correction has weighed yet. */
export function uncountedNotes(log: readonly TaskEntry[]): TaskEntry[] {
  const corrected = lastArrival(log, ({ action }) => action === 'correct');
  return log.filter((entry) => entry.keptAsNote && entry.taskVersion > corrected);
}

/** The task's total if its uncounted notes counted; null if they hold no quantity. */
export function totalWithNotes(task: Task, log: readonly TaskEntry[]): number | null {
  if (uncountedNotes(log).every(({ qty }) => qty === null)) return null;
  const totals = new Map<string | null, number>(task.credits.map(({ operatorId, qty }) => [operatorId, qty]));
  // A quantity is its operator's running total, so it replaces their share and is not added to it.
  for (const { keptAsNote, operatorId, qty } of log)
    if (keptAsNote && qty !== null) totals.set(operatorId, qty);
  return tidy(sumOf(Array.from(totals.values()), (qty) => qty));
}

/** Work that an operator reported after their task had been given away, unless a correction has weighed it. */
export function workAfterHandover(task: Task, log: readonly TaskEntry[]): StepEntry[] {
  const corrected = lastArrival(log, ({ action }) => action === 'correct');
  const lostAt = new Map(
    task.formerOperatorIds
      .filter((id) => id !== task.operatorId)
      .map((id) => [id, lastArrival(log, ({ changes }) => changes?.operatorId?.from === id)]),
  );
  return log.filter(isStep).filter(({ operatorId, taskVersion, totalOnly, keptAsNote }) => {
    const lost = lostAt.get(operatorId);
    return lost !== undefined && taskVersion > Math.max(lost, corrected) && !totalOnly && !keptAsNote;
  });
}
