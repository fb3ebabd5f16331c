import type { Shift, Task } from '../records';
import type { Records } from '../RecordStore';
import { sumBy, sumOf } from './sums';

export interface Production {
  tonnes: number;
  /** Loads that no unit's capacity turns into tonnes. */
  bareLoads: number;
  metres: number;
  tasksDone: number;
  tasksPlanned: number;
  tasksCancelled: number;
}

type Published = Pick<Shift, 'publishedAt'>;

export function movesTonnes(task: Task): boolean {
  return task.activity === 'muck' && (task.unit === 't' || task.unit === 'loads');
}

export function advancesMetres(task: Task): boolean {
  return task.unit === 'm' && task.countsAsAdvance;
}

export function isPlanned(task: Task, shift: Published): boolean {
  return shift.publishedAt !== null && task.status !== 'cancelled';
}

/** Trucks carry the rock that the loader at their place dug, so the larger of the two totals counts. */
function rockMoved(hauls: { placeId: string; truckT: number; otherT: number }[]): number {
  const byPlace = sumBy(
    [hauls],
    (haul) => haul.placeId,
    (sum, haul) => {
      sum.truckT += haul.truckT;
      sum.otherT += haul.otherT;
    },
  );
  return sumOf(byPlace, (haul) => Math.max(haul.truckT, haul.otherT));
}

/** What the tasks of one shift produced. Work reported before a cancellation still counts. */
export function production(shift: Published, tasks: readonly Task[]): Production {
  const planned = tasks.filter((task) => isPlanned(task, shift));
  return {
    tonnes: rockMoved(tasks.flatMap(({ placeId, haul }) => (haul ? { placeId, ...haul } : []))),
    bareLoads: sumOf(tasks, (task) => task.haul?.bareLoads ?? 0),
    metres: sumOf(tasks.filter(advancesMetres), (task) => task.actualQty ?? 0),
    tasksDone: planned.filter((task) => task.status === 'done').length,
    tasksPlanned: planned.length,
    tasksCancelled: shift.publishedAt ? tasks.length - planned.length : 0,
  };
}

/** What the tasks of one shift would produce if each met its target with the unit that it has now. */
export function targetProduction(
  records: Records,
  tasks: readonly Task[],
): { tonnes: number; metres: number } {
  const standing = tasks.filter((task) => task.status !== 'cancelled');
  const hauls = standing.filter(movesTonnes).map(({ placeId, equipmentId, targetQty, unit: measure }) => {
    const unit = records.get('equipment', equipmentId);
    const tonnes = measure === 't' ? targetQty : targetQty * (unit?.capacityT ?? 0);
    return unit?.kind === 'truck'
      ? { placeId, truckT: tonnes, otherT: 0 }
      : { placeId, truckT: 0, otherT: tonnes };
  });
  return {
    tonnes: rockMoved(hauls),
    metres: sumOf(standing.filter(advancesMetres), (task) => task.targetQty),
  };
}
