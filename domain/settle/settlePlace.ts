import type { Draft } from '../Draft';
import type { LastWork, Task, WorkingPlace } from '../records';
import { later, type Instant } from '../time';
import { isFinished } from '../vocabulary';

function workOf(task: Task): LastWork | null {
  if (!task.startedAt) return null;
  const doneAt = task.status === 'done' ? task.finishedAt : null;
  return { plannedAt: task.createdAt, activity: task.activity, startedAt: task.startedAt, doneAt };
}

function follows(work: LastWork, other: LastWork): boolean {
  if (work.startedAt !== other.startedAt) return work.startedAt > other.startedAt;
  return Boolean(other.doneAt) && !work.doneAt;
}

/** When mucking was completed, if no other work outlasted it. A loader may finish after trucks that started later. */
function muckedOutAt(tasks: readonly Task[], last: LastWork): Instant | null {
  const isMuck = last.activity === 'muck';
  const endedAt = tasks.find((task) => task.createdAt === last.plannedAt)?.finishedAt;
  const since = endedAt && (isMuck ? last.startedAt : endedAt);
  let at = isMuck ? last.doneAt : null;
  for (const work of tasks.map(workOf)) {
    if (since && work?.activity === 'muck' && work.doneAt && work.doneAt > since) at = later(work.doneAt, at);
  }
  return at;
}

/** A place's stage follows the most recent start by tap time. */
export function settlePlace(draft: Draft, place: WorkingPlace): void {
  const tasks = draft.where('task', 'placeId', place.id);
  const incumbent = tasks.find((task) => task.startedAt && task.createdAt === place.lastWork?.plannedAt);
  let lastWork = incumbent ? workOf(incumbent) : place.lastWork;
  for (const work of tasks.map(workOf)) {
    if (work && (!lastWork || follows(work, lastWork))) lastWork = work;
  }
  if (!lastWork) return;

  const isSuccessor = (task: Task): boolean => {
    const state = draft.get('shift', task.shiftId)?.state;
    return !isFinished(task.status) && (state === 'published' || state === 'active');
  };
  // Work that is planned after a place fell idle does not put it back to muck.
  const fellIdle = place.cycleStage === 'idle' && place.lastWork?.plannedAt === lastWork.plannedAt;
  const muckedOut = muckedOutAt(tasks, lastWork) ?? (fellIdle ? place.stageSince : null);
  const idleSince = muckedOut && (fellIdle || !tasks.some(isSuccessor)) ? muckedOut : null;
  draft.amend('place', place, {
    lastWork,
    cycleStage: idleSince ? 'idle' : lastWork.activity,
    stageSince: idleSince ?? lastWork.startedAt,
  });
}
