import { canCarryOver } from '../carryOver';
import type { Shift, Task } from '../records';
import type { Records } from '../RecordStore';
import { inShiftOrder } from '../shifts';
import { compareInstants, type Instant } from '../time';
import { isFinished } from '../vocabulary';
import type { Holder } from './flag';
import { inBoardOrder, isOnBoard, type BoardScope } from './scope';

/** Everything that a task's operator or unit still has to do in its shift, that task included. */
export function workloadWith(records: Records, task: Task, holder: Holder): Task[] {
  const id = task[holder];
  const held = id ? records.where('task', holder, id) : [task];
  return inBoardOrder(held.filter(({ shiftId, status }) => shiftId === task.shiftId && !isFinished(status)));
}

/** The tasks that an idle operator could take: those with no operator first, then by priority. */
export function workToGive(records: Records, shiftId: string): Task[] {
  return records
    .where('task', 'shiftId', shiftId)
    .filter(({ status }) => status === 'planned' || status === 'paused')
    .sort(
      (a, b) =>
        Number(a.operatorId !== null) - Number(b.operatorId !== null) ||
        a.priority - b.priority ||
        compareInstants(a.createdAt, b.createdAt),
    );
}

export function hasWorkToCarry(records: Records, task: Task, now: Instant): boolean {
  const shift = records.get('shift', task.shiftId);
  return Boolean(shift?.publishedAt && shift.startAt <= now) && canCarryOver(records, task);
}

/** The shifts that a task can be carried into, soonest first. */
export function laterShifts(records: Records, task: Task, now: Instant): Shift[] {
  const from = records.get('shift', task.shiftId)?.startAt ?? now;
  return inShiftOrder(records.all('shift').filter(({ startAt, endAt }) => startAt > from && endAt > now));
}

/** Work at a place that earlier shifts left, and that nobody has carried over. */
export function leftOver(records: Records, scope: BoardScope, placeId: string, now: Instant): Task[] {
  if (scope.when !== 'current') return [];
  return inBoardOrder(
    records
      .where('task', 'placeId', placeId)
      .filter((task) => !isOnBoard(records, scope, task) && hasWorkToCarry(records, task, now)),
  );
}
