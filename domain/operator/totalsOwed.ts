import type { TaskUpdate } from '../payloads';
import type { OwedTotal } from '../records';
import type { Records } from '../RecordStore';
import { shiftStateAt } from '../shifts';
import { logOf, owedTotal } from '../taskLog';
import { taskTitle } from '../taskWords';
import type { Instant } from '../time';
import type { PushItem } from '../wire';

/** A task on which "Report my total" is offered. */
export interface TotalOwed extends OwedTotal {
  taskId: string;
  title: string;
  because: 'moved' | 'done' | 'cancelled' | 'shift_ended' | 'shift_closed';
}

function onOwnTasks(records: Records, operatorId: string, now: Instant): TotalOwed[] {
  return records.where('task', 'operatorId', operatorId).flatMap((task): TotalOwed[] => {
    const shift = records.get('shift', task.shiftId);
    const finished = task.status === 'done' || task.status === 'cancelled' ? task.status : null;
    if (!shift || (!finished && now < shift.endAt)) return [];
    const owed = owedTotal(task, logOf(records, task.id), operatorId);
    const because = finished ?? (shiftStateAt(shift, now) === 'closed' ? 'shift_closed' : 'shift_ended');
    return owed ? [{ ...owed, taskId: task.id, title: taskTitle(records, task), because }] : [];
  });
}

/** A task that moved to someone else has left the device, so its notice speaks for it. */
function onMovedTasks(records: Records, operatorId: string): TotalOwed[] {
  return records
    .where('notice', 'userId', operatorId)
    .flatMap(({ taskId, owedTotal: owed }): TotalOwed[] =>
      taskId && owed ? [{ ...owed, taskId, title: taskTitle(records, owed), because: 'moved' }] : [],
    );
}

/** The tasks that were taken out of an operator's hands with their work on them not yet totalled. */
export function totalsOwed(records: Records, operatorId: string, now: Instant): TotalOwed[] {
  return [...onOwnTasks(records, operatorId, now), ...onMovedTasks(records, operatorId)].sort((a, b) =>
    a.taskId < b.taskId ? -1 : 1,
  );
}

/** Whether a waiting change gives a final total, which the notice of a moved task cannot show until it syncs. */
export function givesFinalTotal({ payload }: Pick<PushItem, 'payload'>): boolean {
  const step = payload as TaskUpdate;
  return step.action === 'complete' || (step.action === 'progress' && Boolean(step.totalOnly));
}
