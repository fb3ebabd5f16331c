import { advancesMetres, isPlanned, movesTonnes } from '../figures/production';
import type { UnitTime } from '../figures/unitTime';
import { matchesSearch } from '../matchesSearch';
import type { Task, WorkingPlace } from '../records';
import type { Records } from '../RecordStore';
import type { Activity, TaskStatus } from '../vocabulary';
import { label } from '../words';
import type { BoardScope } from './scope';

export const FOCUSES = ['tonnes', 'metres', 'tasks', 'availability', 'utilisation'] as const;
/** The Dashboard figure whose work the board is narrowed to. */
export type Focus = (typeof FOCUSES)[number];

export interface BoardFilter {
  search: string;
  status: TaskStatus | null;
  activity: Activity | null;
  level: string | null;
  focus: Focus | null;
  /** The units behind a focus on availability or utilisation. */
  unitIds: readonly string[];
}

export const NO_FILTER: BoardFilter = {
  search: '',
  status: null,
  activity: null,
  level: null,
  focus: null,
  unitIds: [],
};

const FOCUS_MINUTES: Partial<Record<Focus, keyof UnitTime>> = {
  availability: 'downMinutes',
  utilisation: 'inUseMinutes',
};

export function isUnitFocus(focus: Focus | null): boolean {
  return focus !== null && focus in FOCUS_MINUTES;
}

/** The units that were out of service, or in use, with the most minutes first. */
export function unitsInFocus(
  focus: Focus | null,
  times: Record<string, UnitTime>,
): { id: string; minutes: number }[] {
  const field = focus && FOCUS_MINUTES[focus];
  if (!field) return [];
  return Object.entries(times)
    .filter(([, time]) => time[field] > 0)
    .map(([id, time]) => ({ id, minutes: Math.floor(time[field]) }))
    .sort((a, b) => b.minutes - a.minutes);
}

/**
 * Gives a place's tasks that the filter keeps, or null if it hides the place. A place that is found by its
 * own name keeps all its tasks; one found by an operator or a unit keeps theirs.
 */
export function sieve(
  records: Records,
  scope: BoardScope,
  { search, status, activity, level, focus, unitIds }: BoardFilter,
): (place: WorkingPlace, tasks: Task[]) => Task[] | null {
  const shift = records.get('shift', scope.shiftId);
  const units = new Set<string | null>(unitIds);
  const usedUnit = (task: Task): boolean => task.holds.some((hold) => units.has(hold.equipmentId));
  const inFocus: Record<Focus, (task: Task) => boolean> = {
    tonnes: (task) => task.shiftId === shift?.id && movesTonnes(task),
    metres: (task) => task.shiftId === shift?.id && advancesMetres(task),
    tasks: (task) => task.shiftId === shift?.id && isPlanned(task, shift),
    availability: (task) => units.has(task.equipmentId) || usedUnit(task),
    utilisation: usedUnit,
  };
  const fits = (task: Task): boolean =>
    (!status || task.status === status) &&
    (!activity || task.activity === activity) &&
    (!focus || inFocus[focus](task));
  const isFound = (place: WorkingPlace, task?: Task): boolean =>
    matchesSearch(
      search,
      place.name,
      records.get('user', task?.operatorId)?.displayName,
      records.get('equipment', task?.equipmentId)?.code,
      task && label(task.activity),
    );

  return (place, tasks) => {
    if (level !== null && place.level !== level) return null;
    const named = isFound(place);
    const kept = tasks.filter((task) => fits(task) && (named || isFound(place, task)));
    const standsAlone = named && !place.archived && !status && !activity && !focus;
    return kept.length > 0 || standsAlone ? kept : null;
  };
}
