import type { Task, WorkingPlace } from './records';
import type { Activity } from './vocabulary';

function makesRound(activity: Activity): boolean {
  return activity === 'drill' || activity === 'blast';
}

/** The drill or blast in metres that was planned last. A cancelled one keeps the metres that it had reported. */
export function lastRoundOf(tasks: readonly Task[]): Task | undefined {
  let last: Task | undefined;
  for (const task of tasks) {
    if (!makesRound(task.activity) || task.unit !== 'm') continue;
    if (task.status === 'cancelled' && !task.actualQty) continue;
    if (!last || task.createdAt > last.createdAt) last = task;
  }
  return last;
}

/** Which of drill and blast counted the metres of the last round among a place's tasks, if either did. */
export function advanceCountedBy(tasks: readonly Task[], place: WorkingPlace): Activity | null {
  const last = lastRoundOf(tasks);
  if (!last) return place.advanceCountedBy;
  return last.countsAsAdvance ? last.activity : null;
}

/** Whether a new task's metres count unless the planner says otherwise, so that a round counts once. */
export function countsAsAdvanceByDefault(
  tasks: readonly Task[],
  place: WorkingPlace,
  activity: Activity,
): boolean {
  if (!makesRound(activity) || place.type === 'stope' || place.type === 'drawpoint') return false;
  return (advanceCountedBy(tasks, place) ?? activity) === activity;
}
