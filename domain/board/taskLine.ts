import type { DelayEvent, Task } from '../records';
import type { Records } from '../RecordStore';
import { personName } from '../taskWords';
import type { Instant } from '../time';
import { isFinished, isOutOfService, type EquipmentStatus } from '../vocabulary';
import { label } from '../words';
import { unitCode } from './names';
import { ordersOn, type Order, type Queued } from './orders';

type Shown = 'id' | 'shiftId' | 'activity' | 'status' | 'priority' | 'targetQty' | 'unit' | 'operatorId';

/** A task as the board shows it, in plain values, so that a row can tell whether anything changed. */
export interface TaskLine extends Pick<Task, Shown> {
  actualQty: number;
  operator: string | null;
  unitCode: string | null;
  /** Set while unfinished work is waiting on a unit that is out of service. */
  unitTrouble: EquipmentStatus | null;
  /** Why a paused task is paused, and since when. */
  pause: { reason: string; since: Instant | null } | null;
  orders: Order[];
  updatedAt: Instant;
}

const PAUSE_REASONS: Record<NonNullable<Task['pausedBy']>, string> = {
  delay: 'Delay',
  handover: 'Handed over',
  other_task: 'On another task',
  shift_end: 'Unfinished at shift end',
};

export function openPause(records: Records, task: Task): DelayEvent | undefined {
  if (task.status !== 'paused' || task.pausedBy !== 'delay') return undefined;
  return records.where('delay', 'taskId', task.id).find(({ endAt }) => !endAt);
}

function pauseOf(records: Records, task: Task): TaskLine['pause'] {
  if (task.status !== 'paused') return null;
  const delay = openPause(records, task);
  if (delay) return { reason: label(delay.category), since: delay.startAt };
  const since = task.pausedBy === 'shift_end' ? null : task.stoppedAt;
  return { reason: PAUSE_REASONS[task.pausedBy ?? 'delay'], since };
}

export function taskLine(records: Records, task: Task, queued: Queued): TaskLine {
  const { id, shiftId, activity, status, priority, targetQty, unit, operatorId, equipmentId, updatedAt } =
    task;
  const unitStatus = records.get('equipment', equipmentId)?.status;
  return {
    id,
    shiftId,
    activity,
    status,
    priority,
    targetQty,
    unit,
    operatorId,
    updatedAt,
    actualQty: task.actualQty ?? 0,
    operator: operatorId && personName(records, operatorId),
    unitCode: equipmentId && unitCode(records, equipmentId),
    unitTrouble: unitStatus && isOutOfService(unitStatus) && !isFinished(status) ? unitStatus : null,
    pause: pauseOf(records, task),
    orders: ordersOn(records, task, queued),
  };
}
