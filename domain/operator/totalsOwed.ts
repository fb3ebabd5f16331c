import type { OwedTotal } from '../records';
import type { Records } from '../RecordStore';
import { shiftStateAt } from '../shifts';
import { logOf, owedTotal } from '../taskLog';
import { compareInstants, type Instant } from '../time';

/** A task on which "Report my total" is offered. */
export interface TotalOwed extends OwedTotal {
  taskId: string;
  because: 'moved' | 'done' | 'cancelled' | 'shift_ended' | 'shift_closed';
}

function onOwnTasks(records: Records, operatorId: string, now: Instant): TotalOwed[] {
  return records.where('task', 'operatorId', operatorId).flatMap((task): TotalOwed[] => {
    const shift = records.get('shift', task.shiftId);
    const finished = task.status === 'done' || task.status === 'cancelled' ? task.status : null;
    if (!shift || (!finished && now < shift.endAt)) return [];
    const owed = owedTotal(task, logOf(records, task.id), operatorId);
    const because = finished ?? (shiftStateAt(shift, now) === 'closed' ? 'shift_closed' : 'shift_ended');
    return owed ? [{ ...owed, taskId: task.id, because }] : [];
  });
}

/** A task that moved to someone else has left the device, so its latest notice speaks for it. */
function onMovedTasks(records: Records, operatorId: string): TotalOwed[] {
  const byTask = new Map<string, TotalOwed>();
  const notices = records
    .where('notice', 'userId', operatorId)
    .sort((a, b) => compareInstants(a.createdAt, b.createdAt));
  for (const { taskId, owedTotal: owed } of notices) {
    if (!taskId || !owed || records.get('task', taskId)?.operatorId === operatorId) continue;
    byTask.set(taskId, { ...owed, taskId, because: 'moved' });
  }
  return Array.from(byTask.values());
}

/** The tasks that were taken out of an operator's hands with their work on them not yet totalled. */
export function totalsOwed(records: Records, operatorId: string, now: Instant): TotalOwed[] {
  return [...onOwnTasks(records, operatorId, now), ...onMovedTasks(records, operatorId)].sort((a, b) =>
    a.taskId < b.taskId ? -1 : 1,
  );
}
