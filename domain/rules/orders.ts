import type { TaskOrder } from '../payloads';
import type { Shift, Task } from '../records';
import { taskTitle } from '../taskWords';
import { later, type Instant } from '../time';
import { isFinished } from '../vocabulary';
import type { Verdict } from '../wire';
import { appendEntry, unitThen } from './entries';
import { notify } from './notices';
import { APPLIED, conflict, refuse, requireManager, type Tap } from './tap';

/** An order never rewrites work that is already in the log, however long it waited in an Outbox. */
export function orderTime({ draft, item }: Tap, task: Task): Instant {
  return draft
    .where('taskEntry', 'taskId', task.id)
    .reduce((at, entry) => later(at, entry.at), item.createdAt);
}

/** The verdict on an order that finds its task finished. */
export function tooLate({ status }: Task): Verdict | null {
  if (status === 'done') return conflict('task_done', 'That task was already done, so nothing changed');
  return status === 'cancelled'
    ? conflict('task_cancelled', 'That task was already cancelled, so nothing changed')
    : null;
}

export function cancel(tap: Tap, shift: Shift, task: Task, { action, note }: TaskOrder<'cancel'>): Verdict {
  const finished = tooLate(task);
  if (finished) return finished;
  appendEntry(
    tap,
    shift,
    task,
    { action, at: orderTime(tap, task), note: note || null },
    { status: 'cancelled' },
  );
  const text = `${taskTitle(tap.draft, task)} was cancelled${note ? `: ${note}` : ''}`;
  notify(tap, shift, task.operatorId, { kind: 'cancelled', text, taskId: task.id });
  return APPLIED;
}

export function correct(tap: Tap, shift: Shift, task: Task, order: TaskOrder<'correct'>): Verdict {
  if (!isFinished(task.status)) {
    if (shift.state !== 'closed')
      refuse('invalid', 'A task can be corrected once it is done or cancelled, or its shift is closed');
    requireManager(tap);
  }
  const at = orderTime(tap, task);
  const unit = unitThen(tap.draft.get('equipment', task.equipmentId));
  appendEntry(tap, shift, task, { ...order, at, ...unit }, { correctedAt: at });
  return APPLIED;
}
