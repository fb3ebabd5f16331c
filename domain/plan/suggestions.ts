import { countsAsAdvanceByDefault } from '../advance';
import { stageAfter } from '../cycle';
import type { Shift, Task, WorkingPlace } from '../records';
import type { Records } from '../RecordStore';
import type { Instant } from '../time';
import { isFinished, isOutOfService, type Activity, type Measure } from '../vocabulary';

const USUAL_MEASURES: Record<Activity, Measure> = {
  drill: 'holes',
  charge: 'holes',
  blast: 'm',
  ventilate: 'm',
  muck: 't',
  scale: 'm',
  support: 'bolts',
  survey: 'm',
};

function lastBy(
  tasks: readonly Task[],
  order: (task: Task) => string = (task) => task.createdAt,
): Task | undefined {
  return tasks.reduce<Task | undefined>(
    (last, task) => (last && order(last) > order(task) ? last : task),
    undefined,
  );
}

/** The stage that a place will be ready for in a shift, once the work planned there so far is done. */
export function nextActivity(records: Records, place: WorkingPlace, shift: Shift, now: Instant): Activity {
  const after = (activity: Activity | null): Activity => stageAfter(activity, place.type);
  const ahead = records.where('task', 'placeId', place.id).filter((task) => {
    const its = records.get('shift', task.shiftId);
    const comesFirst = its && (its.id === shift.id || (its.startAt < shift.startAt && its.endAt > now));
    return comesFirst && !isFinished(task.status);
  });
  const planned = lastBy(ahead, (task) => `${records.get('shift', task.shiftId)?.startAt}${task.createdAt}`);
  if (planned) return after(planned.activity);
  if (!place.lastWork) return after(null);
  return place.lastWork.doneAt ? after(place.lastWork.activity) : place.lastWork.activity;
}

/** How this mine last measured such work: at this place, or else at another of its type. */
export function usualTarget(
  records: Records,
  place: WorkingPlace | undefined,
  activity: Activity,
): { unit: Measure; targetQty: number | null; countsAsAdvance: boolean } {
  const alike = records.all('task').filter(
    // A carried task's target is only a remainder.
    (task) =>
      task.activity === activity &&
      !task.carriedFromId &&
      records.get('place', task.placeId)?.type === place?.type,
  );
  const last = lastBy(alike.filter((task) => task.placeId === place?.id)) ?? lastBy(alike);
  return {
    unit: last?.unit ?? USUAL_MEASURES[activity],
    targetQty: last?.targetQty ?? null,
    countsAsAdvance:
      place !== undefined &&
      countsAsAdvanceByDefault(records.where('task', 'placeId', place.id), place, activity),
  };
}

/** The unit that an operator was last given for such work, if it can still be used. */
export function usualUnitId(records: Records, operatorId: string, activity: Activity): string | null {
  const alike = records
    .where('task', 'operatorId', operatorId)
    .filter((task) => task.activity === activity && task.equipmentId);
  const unit = records.get('equipment', lastBy(alike)?.equipmentId);
  return unit && !unit.archived && !isOutOfService(unit.status) ? unit.id : null;
}
