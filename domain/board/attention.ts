import type { Task } from '../records';
import type { Records } from '../RecordStore';
import { compareInstants, type Instant } from '../time';
import { isFinished } from '../vocabulary';
import { FLAG_KINDS, type Flag, type Watch } from './flag';
import { absentOperators, idleOperators, undeliveredOrders } from './peopleFlags';
import { boardTasks, isClosed, type BoardScope } from './scope';
import {
  carriedButDone,
  longPauses,
  tasksWithNoOperator,
  twoPeople,
  uncountedReports,
  unpublishedPlan,
} from './taskFlags';
import { openReports, unitsDown, unitsRestarted } from './unitFlags';

const WATCHERS: readonly ((watch: Watch) => Flag[])[] = [
  unitsDown,
  undeliveredOrders,
  unpublishedPlan,
  unitsRestarted,
  twoPeople,
  longPauses,
  tasksWithNoOperator,
  absentOperators,
  carriedButDone,
  uncountedReports,
  openReports,
  idleOperators,
];

/** The board's tasks that can still be worked on. */
function remainingTasks(records: Records, scope: BoardScope, now: Instant): Task[] {
  return boardTasks(records, scope).filter(
    (task) => !isFinished(task.status) && !isClosed(records, task.shiftId, now),
  );
}

/** What needs a supervisor, the most pressing kind first and, within a kind, what has waited longest. */
export function needsAttention(board: Omit<Watch, 'remaining'>): Flag[] {
  const watch = { ...board, remaining: remainingTasks(board.records, board.scope, board.now) };
  return WATCHERS.flatMap((watcher) => watcher(watch)).sort(
    (a, b) =>
      FLAG_KINDS.indexOf(a.kind) - FLAG_KINDS.indexOf(b.kind) ||
      compareInstants(a.since ?? '', b.since ?? '') ||
      (a.key < b.key ? -1 : 1),
  );
}
