import type { Task } from '../records';
import type { Records } from '../RecordStore';
import { currentShift, shiftStateAt, unclosedShifts } from '../shifts';
import { compareInstants, type Instant } from '../time';
import { isFinished, isUnderWay, type Role, type TaskStatus } from '../vocabulary';

/** What a board is showing. The current shift's board also shows work under way in any other. */
export interface BoardScope {
  shiftId: string;
  when: 'past' | 'current' | 'future';
}

/** The board of a chosen shift; with none chosen it follows the clock from one shift to the next. */
export function scopeOf(records: Records, chosenId: string | undefined, now: Instant): BoardScope | null {
  const current = currentShift(records, now);
  if (!chosenId || chosenId === current?.id) return current ? { shiftId: current.id, when: 'current' } : null;
  const startAt = records.get('shift', chosenId)?.startAt;
  return { shiftId: chosenId, when: startAt && startAt > now ? 'future' : 'past' };
}

export function isClosed(records: Records, shiftId: string, now: Instant): boolean {
  const shift = records.get('shift', shiftId);
  return !shift || shiftStateAt(shift, now) === 'closed';
}

/** A closed shift is read-only, except that a Manager can correct any of its tasks. */
export function mayCorrect(records: Records, task: Task, role: Role, now: Instant): boolean {
  return isClosed(records, task.shiftId, now) ? role === 'manager' : isFinished(task.status);
}

export function isOnBoard(records: Records, scope: BoardScope, task: Task): boolean {
  if (task.shiftId === scope.shiftId) return true;
  return (
    scope.when === 'current' &&
    isUnderWay(task.status) &&
    records.get('shift', task.shiftId)?.state !== 'closed'
  );
}

/** The current board tells a place's story as far back as the device holds it; any other, that shift's part. */
export function isInHistory(scope: BoardScope, shiftId: string): boolean {
  return scope.when === 'current' || shiftId === scope.shiftId;
}

export function boardTasks(records: Records, scope: BoardScope): Task[] {
  const others = scope.when === 'current' ? unclosedShifts(records).map(({ id }) => id) : [];
  return Array.from(new Set([scope.shiftId, ...others]))
    .flatMap((shiftId) => records.where('task', 'shiftId', shiftId))
    .filter((task) => isOnBoard(records, scope, task));
}

const STATUS_ORDER: readonly TaskStatus[] = ['paused', 'in_progress', 'planned', 'done', 'cancelled'];

/** Held up first, then under way, waiting and finished; each by priority. */
export function inBoardOrder(tasks: Task[]): Task[] {
  return tasks.sort(
    (a, b) =>
      STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
      a.priority - b.priority ||
      compareInstants(a.createdAt, b.createdAt) ||
      (a.id < b.id ? -1 : 1),
  );
}

export function tasksAt(records: Records, scope: BoardScope, placeId: string): Task[] {
  return inBoardOrder(
    records.where('task', 'placeId', placeId).filter((task) => isOnBoard(records, scope, task)),
  );
}
