import type { Shift, Task } from '../records';
import type { Records } from '../RecordStore';
import { compareInstants } from '../time';
import { compareNames } from '../words';
import type { PlanWarning } from './warnings';

export interface PlanRow {
  id: string;
  task: Task;
  place: string;
  operator: string | null;
  unitCode: string | null;
  warnings: Omit<PlanWarning, 'taskIds'>[];
}

/** A shift's tasks with their names and warnings, in no set order. */
export function planRows(records: Records, shift: Shift, warnings: readonly PlanWarning[]): PlanRow[] {
  const rows = new Map<string, PlanRow>();
  for (const task of records.where('task', 'shiftId', shift.id)) {
    rows.set(task.id, {
      id: task.id,
      task,
      place: records.get('place', task.placeId)?.name ?? '',
      operator: records.get('user', task.operatorId)?.displayName ?? null,
      unitCode: records.get('equipment', task.equipmentId)?.code ?? null,
      warnings: [],
    });
  }
  for (const { taskIds, ...warning } of warnings)
    for (const id of taskIds) rows.get(id)?.warnings.push(warning);
  return Array.from(rows.values());
}

/** Place by place, each in the order in which it was planned. Cancelled tasks come last. */
export function inPlanOrder(rows: readonly PlanRow[]): PlanRow[] {
  const cancelled = ({ task }: PlanRow): number => Number(task.status === 'cancelled');
  return [...rows].sort(
    (a, b) =>
      cancelled(a) - cancelled(b) ||
      compareNames(a.place, b.place) ||
      compareInstants(a.task.createdAt, b.task.createdAt),
  );
}
