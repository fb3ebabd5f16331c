import { stageHistory } from '../figures/stageHistory';
import { groupBy } from '../groupBy';
import type { Task, WorkingPlace } from '../records';
import type { Records } from '../RecordStore';
import { later, type Instant } from '../time';
import type { Activity, CycleStage } from '../vocabulary';
import { compareNames } from '../words';
import { sieve, type BoardFilter } from './filter';
import type { Queued } from './orders';
import { boardTasks, tasksAt, type BoardScope } from './scope';
import { taskLine, type TaskLine } from './taskLine';

interface LevelRows {
  level: string;
  placeIds: string[];
}

export interface PlaceStage {
  stage: CycleStage;
  /** Null on the board of a shift that is over, where time in the stage would mean nothing. */
  since: Instant | null;
  /** What was last done at a place that is now idle. */
  lastDone: Activity | null;
}

export interface PlaceRow extends PlaceStage {
  name: string;
  tasks: TaskLine[];
  updatedAt: Instant | null;
}

export function levelsOf(places: readonly WorkingPlace[]): string[] {
  return Array.from(new Set(places.map(({ level }) => level))).sort(
    (a, b) => Number(!a) - Number(!b) || compareNames(a, b),
  );
}

/**
 * The places that pass the filter, by level. Those with tasks come first, and otherwise the order is by name,
 * so that no row jumps from under a finger when a report arrives.
 */
export function rowsByLevel(records: Records, scope: BoardScope, filter: BoardFilter): LevelRows[] {
  const tasks = groupBy(boardTasks(records, scope), (task) => task.placeId);
  const keep = sieve(records, scope, filter);
  const places = records.all('place').filter((place) => keep(place, tasks.get(place.id) ?? []));
  const onLevel = groupBy(places, ({ level }) => level);
  return levelsOf(places).map((level) => ({
    level,
    placeIds: (onLevel.get(level) ?? [])
      .sort((a, b) => Number(tasks.has(b.id)) - Number(tasks.has(a.id)) || compareNames(a.name, b.name))
      .map(({ id }) => id),
  }));
}

function lastStarted(tasks: readonly Task[]): Activity | undefined {
  let last: Task | undefined;
  for (const task of tasks) if ((task.startedAt ?? '') > (last?.startedAt ?? '')) last = task;
  return last?.activity;
}

/** A place's stage now or, for a shift that is over, the stage that the shift took it to. */
export function placeStage(
  records: Records,
  scope: BoardScope,
  place: WorkingPlace,
  tasks: readonly Task[],
): PlaceStage {
  if (scope.when === 'past') return { stage: lastStarted(tasks) ?? 'idle', since: null, lastDone: null };
  const lastDone = place.cycleStage === 'idle' ? (place.lastWork?.activity ?? null) : null;
  // A truck that joins a loader at work does not start the stage anew.
  const spell = stageHistory(records.where('task', 'placeId', place.id), place.stageSince).find(
    (each) =>
      each.activity === place.cycleStage && each.tasks.some((task) => task.startedAt === place.stageSince),
  );
  return { stage: place.cycleStage, since: spell?.from ?? place.stageSince, lastDone };
}

/** Reads only the place's own records, so that a row costs the same in a mine of any size. */
export function placeRow(
  records: Records,
  placeId: string,
  { scope, filter, queued }: { scope: BoardScope; filter: BoardFilter; queued: Queued },
): PlaceRow | null {
  const place = records.get('place', placeId);
  if (!place) return null;
  const tasks = tasksAt(records, scope, placeId);
  const stage = placeStage(records, scope, place, tasks);
  return {
    name: place.name,
    ...stage,
    tasks: (sieve(records, scope, filter)(place, tasks) ?? []).map((task) =>
      taskLine(records, scope, task, queued),
    ),
    updatedAt: tasks.reduce((at, task) => later(task.updatedAt, at), stage.since),
  };
}
