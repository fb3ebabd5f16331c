import { groupBy } from '../groupBy';
import { shiftName } from '../mineTime';
import type { DelayEvent, Task } from '../records';
import type { Records } from '../RecordStore';
import { personName, unitCode } from '../taskWords';
import type { Instant } from '../time';
import { isFinished, isOutOfService, type EquipmentStatus } from '../vocabulary';
import { label } from '../words';
import { ordersOn, type Order, type Queued } from './orders';
import type { BoardScope } from './scope';

type Shown = 'id' | 'activity' | 'status' | 'targetQty' | 'unit' | 'operatorId';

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
  closed: boolean;
  /** The name of its shift, when that is not the one on screen. */
  otherShift: string | null;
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

export function taskLine(records: Records, scope: BoardScope, task: Task, queued: Queued): TaskLine {
  const { id, activity, status, targetQty, unit, operatorId, equipmentId } = task;
  const [mine] = records.all('mine');
  const shift = records.get('shift', task.shiftId);
  const closed = !shift || shift.state === 'closed';
  const unitStatus = closed || isFinished(status) ? undefined : records.get('equipment', equipmentId)?.status;
  return {
    id,
    activity,
    status,
    targetQty,
    unit,
    operatorId,
    closed,
    otherShift: mine && shift && shift.id !== scope.shiftId ? shiftName(mine, shift) : null,
    actualQty: task.actualQty ?? 0,
    operator: operatorId && personName(records, operatorId),
    unitCode: equipmentId && unitCode(records, equipmentId),
    unitTrouble: unitStatus && isOutOfService(unitStatus) ? unitStatus : null,
    pause: pauseOf(records, task),
    orders: ordersOn(records, task, queued),
  };
}

const USUAL_LINES = 3;
const MOST_LINES = 8;

/** At a busy place, finished tasks give way to a count: "and 4 more done". The lines come in board order. */
export function foldLines(all: readonly TaskLine[]): { lines: TaskLine[]; others: string | null } {
  const open = all.filter(({ status, closed }) => !closed && !isFinished(status)).length;
  const room = open === 0 ? MOST_LINES : Math.min(MOST_LINES, Math.max(USUAL_LINES, open));
  if (all.length <= room + 1) return { lines: [...all], others: null };
  const counts = Array.from(
    groupBy(all.slice(room), ({ status }) => status).values(),
    (group) => `${group.length} more ${label(group[0].status).toLowerCase()}`,
  );
  return { lines: all.slice(0, room), others: `and ${counts.join(', ')}` };
}
