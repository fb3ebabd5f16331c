import type { Task, WorkingPlace } from './records';
import type { Records } from './RecordStore';
import type { Activity } from './vocabulary';

function makesRound(activity: Activity): boolean {
  return activity === 'drill' || activity === 'blast';
}

/** Which of drill and blast counted the metres of the round last planned at a place, if either did. */
export function advanceCountedBy(records: Records, place: WorkingPlace, inShiftId?: string): Activity | null {
  let last: Task | undefined;
  for (const task of records.where('task', 'placeId', place.id)) {
    if (!makesRound(task.activity) || task.status === 'cancelled') continue;
    if (inShiftId && task.shiftId !== inShiftId) continue;
    if (!last || task.createdAt > last.createdAt) last = task;
  }
  if (!last) return place.advanceCountedBy;
  return last.countsAsAdvance && last.unit === 'm' ? last.activity : null;
}

/** Whether a new task's metres count unless the planner says otherwise, so that a round counts once. */
export function countsAsAdvanceByDefault(records: Records, place: WorkingPlace, activity: Activity): boolean {
  if (!makesRound(activity) || place.type === 'stope' || place.type === 'drawpoint') return false;
  return (advanceCountedBy(records, place) ?? activity) === activity;
}
