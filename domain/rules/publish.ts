import { derivedId } from '../ids';
import { formatDate, shiftName } from '../mineTime';
import { shiftUpdate } from '../payloads';
import type { Shift, Task } from '../records';
import { shiftStateAt } from '../shifts';
import { taskTitle } from '../taskWords';
import { isFinished } from '../vocabulary';
import type { Verdict } from '../wire';
import { counted } from '../words';
import { outageOf } from './assignment';
import { appendEntry } from './entries';
import { notify } from './notices';
import { APPLIED, existing, payloadOf, refuse, requireSupervisor, theMine, type Tap } from './tap';
import { requireOpen } from './tapTime';

function byOperator(tasks: readonly Task[]): Map<string | null, { first: Task; count: number }> {
  const lists = new Map<string | null, { first: Task; count: number }>();
  for (const task of tasks) {
    const { first = task, count = 0 } = lists.get(task.operatorId) ?? {};
    lists.set(task.operatorId, { first: task.priority < first.priority ? task : first, count: count + 1 });
  }
  return lists;
}

function publish(tap: Tap, draftShift: Shift, confirmed: boolean): Shift {
  const { draft, item } = tap;
  const name = `${shiftName(theMine(tap), draftShift)} on ${formatDate(draftShift.date)}`;
  const tasks = draft.where('task', 'shiftId', draftShift.id).filter((task) => !isFinished(task.status));
  const risky = tasks.filter((task) => outageOf(draft, task.equipmentId));
  if (risky.length > 0 && !confirmed) {
    const outages = new Set(risky.map((task) => outageOf(draft, task.equipmentId)));
    refuse('needs_confirmation', `${Array.from(outages).sort().join(', ')}. Change the plan or confirm it`);
  }

  const publishedAt = item.createdAt;
  const shift = draft.amend('shift', draftShift, {
    publishedAt,
    state: shiftStateAt({ ...draftShift, publishedAt }, draft.now),
  });
  for (const task of risky) {
    appendEntry(tap, shift, task, {
      id: derivedId('confirmed', item.id, task.id),
      action: 'assign',
      at: publishedAt,
      confirmed,
    });
  }
  byOperator(tasks).forEach(({ first, count }, operatorId) => {
    const text = `${name} is published. You have ${counted(count, 'task')}${count === 1 ? ':' : ', first'} ${taskTitle(draft, first)}`;
    notify(tap, shift, operatorId, { kind: 'published', text, taskId: null });
  });
  return shift;
}

export function editShift(tap: Tap): Verdict {
  requireSupervisor(tap);
  const shift = existing(tap, 'shift', tap.item.recordId);
  const { action, confirmed, crewId } = payloadOf(tap, shiftUpdate);
  requireOpen(tap, shift);
  if (crewId) existing(tap, 'crew', crewId);
  tap.draft.amend('shift', action && !shift.publishedAt ? publish(tap, shift, confirmed ?? false) : shift, {
    crewId,
  });
  return APPLIED;
}
