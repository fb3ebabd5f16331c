import type { Task } from '../records';
import type { Records } from '../RecordStore';
import { compareInstants, type Instant } from '../time';
import { isFinished } from '../vocabulary';
import { carriedButDone, carriedTooMuch } from './carryFlags';
import { FLAG_KINDS, type Flag, type FlagKind, type Watch } from './flag';
import { absentOperators, idleOperators, undeliveredOrders } from './peopleFlags';
import { boardTasks, isClosed, type BoardScope } from './scope';
import { longPauses, tasksWithNoOperator, twoPeople, uncountedReports, unpublishedPlan } from './taskFlags';
import { openReports, reportsLeftOpen, unitsDown, unitsRestarted } from './unitFlags';

const WATCHERS: Record<FlagKind, (watch: Watch) => Flag[]> = {
  unit_down: unitsDown,
  undelivered: undeliveredOrders,
  unpublished: unpublishedPlan,
  unit_restarted: unitsRestarted,
  two_people: twoPeople,
  long_pause: longPauses,
  carried_done: carriedButDone,
  carried_too_much: carriedTooMuch,
  no_operator: tasksWithNoOperator,
  absent_operator: absentOperators,
  uncounted_note: uncountedReports,
  open_report: openReports,
  report_left_open: reportsLeftOpen,
  idle_operator: idleOperators,
};

/** The board's tasks that can still be worked on. */
function remainingTasks(records: Records, scope: BoardScope, now: Instant): Task[] {
  return boardTasks(records, scope).filter(
    (task) => !isFinished(task.status) && !isClosed(records, task.shiftId, now),
  );
}

/** What needs a supervisor, a kind at a time: the most pressing first and, within each, what has waited longest. */
export function* needsAttention(board: Omit<Watch, 'remaining'>): Generator<Flag[]> {
  const watch = { ...board, remaining: remainingTasks(board.records, board.scope, board.now) };
  for (const kind of FLAG_KINDS) {
    yield WATCHERS[kind](watch).sort(
      (a, b) => compareInstants(a.since ?? '', b.since ?? '') || (a.key < b.key ? -1 : 1),
    );
  }
}
