import type { Step } from '../payloads';
import type { Shift, Task } from '../records';
import { assignedAt, editsOf, isStart } from '../taskLog';
import { personName, taskTitle } from '../taskWords';
import { DAY, earlier, later, MINUTE, plus, type Instant } from '../time';
import type { Verdict } from '../wire';
import { CANCELLED_MESSAGE } from '../words';
import { appendEntry, unitThen } from './entries';
import { notify } from './notices';
import { APPLIED, conflict, existing, refuse, type Tap } from './tap';
import { happenedAt, requireOpen, requireRecent, tappedAfterClose } from './tapTime';
import { reportFault } from './unitStatus';

/** The most that a clock can be out by once it has been corrected from the server's. */
const CLOCK_ERROR = 3 * MINUTE;

/** Whose work the step is, provided that the author may report it. */
function workerOf(tap: Tap, shift: Shift, task: Task, step: Step): string {
  const { author } = tap;
  if (step.operatorId && step.operatorId !== author.id) {
    if (author.role === 'operator')
      refuse('forbidden', 'Only a supervisor or Manager can report for someone else');
    requireOpen(tap, shift);
    return existing(tap, 'user', step.operatorId).id;
  }
  const theirs = task.operatorId === author.id || task.formerOperatorIds.includes(author.id);
  if (!theirs || !shift.publishedAt) refuse('forbidden', 'That task is not yours');
  requireRecent(tap, shift);
  return author.id;
}

function timeOf(tap: Tap, shift: Shift, task: Task, step: Step, operatorId: string): Instant {
  const { draft, item, author } = tap;
  let at = happenedAt(tap, step.at);
  if (at < shift.startAt) {
    const soonest = earlier(plus(shift.startAt, -DAY), shift.publishedAt);
    if (step.at && at < soonest) refuse('invalid', 'That time is more than a day before the shift');
    at = later(at, earlier(soonest, draft.now));
  }
  if (step.at) return at;
  // A slow clock must not put a Resume before the hand-back that the operator was looking at.
  if (task.formerOperatorIds.includes(operatorId)) {
    const seen = editsOf(draft, task.id).filter((edit) => edit.taskVersion <= item.baseVersion);
    const lost = seen.findIndex((edit) => edit.changes?.operatorId?.from === operatorId);
    const back = seen
      .filter((edit, i) => lost >= 0 && i > lost && edit.changes?.operatorId?.to === operatorId)
      .at(-1);
    if (back && back.at <= plus(at, CLOCK_ERROR)) at = later(at, back.at);
  }
  // Nor may moving a fast clock's times back put them before the author's earlier push.
  if (tap.movedBy !== 0) {
    for (const entry of draft.where('taskEntry', 'taskId', task.id)) {
      if (entry.recordedBy === author.id) at = later(at, entry.at);
    }
  }
  return at;
}

/** The verdict on a step that is logged but not counted, or null for one that counts. */
function keptAsNote(tap: Tap, shift: Shift, task: Task, step: Step): Verdict | null {
  if (task.status === 'cancelled') return conflict('task_cancelled', CANCELLED_MESSAGE);
  if (tappedAfterClose(tap, shift) && tap.author.role !== 'manager') {
    return conflict(
      'shift_closed',
      'That shift had closed; your report was kept as a note for a Manager to count',
    );
  }
  if (task.correctedAt && 'qty' in step) {
    return conflict('task_corrected', 'The quantity had been corrected; your report was kept as a note');
  }
  return null;
}

/** Logs an operator's step. What it does to the task is worked out when the task is settled. */
export function recordStep(tap: Tap, shift: Shift, task: Task, step: Step): Verdict {
  const { draft, author } = tap;
  const operatorId = workerOf(tap, shift, task, step);
  const at = timeOf(tap, shift, task, step, operatorId);
  const noted = keptAsNote(tap, shift, task, step);
  const unit = unitThen(
    draft.get('equipment', step.equipmentId ?? assignedAt(task, editsOf(draft, task.id), 'equipmentId', at)),
  );
  const finishes = step.action === 'complete' && !noted && task.status !== 'done';
  const entry = {
    action: step.action,
    at,
    turn: isStart(step) ? draft.where('taskEntry', 'startedByAt', operatorId + at).length : 0,
    operatorId,
    ...unit,
    qty: 'qty' in step ? step.qty : null,
    totalOnly: step.action === 'progress' && Boolean(step.totalOnly),
    category: step.action === 'pause' ? step.category : null,
    note: ('note' in step && step.note) || null,
    keptAsNote: noted !== null,
  };
  appendEntry(tap, shift, task, entry, finishes ? { status: 'done' } : undefined);

  if (step.action === 'pause') reportFault(tap, step, unit.equipmentId, operatorId, at);
  if (finishes && task.operatorId !== author.id) {
    const by = personName(draft, operatorId === task.operatorId ? author.id : operatorId);
    notify(tap, shift, task.operatorId, {
      kind: 'completed',
      text: `${taskTitle(draft, task)} was completed by ${by}`,
      taskId: task.id,
    });
  }
  if (noted || operatorId === task.operatorId) return noted ?? APPLIED;
  const now = task.operatorId ? `is now with ${personName(draft, task.operatorId)}` : 'now has no operator';
  return conflict('task_reassigned', `${taskTitle(draft, task)} ${now}; your report still counts`);
}
