import type { Notice, Task } from '../records';
import type { Records } from '../RecordStore';
import { personName } from '../taskWords';
import { compareInstants, type Instant } from '../time';
import { isFinished, type NoticeKind } from '../vocabulary';

const ORDER_STATES = ['queued', 'not_delivered', 'delivered', 'acknowledged'] as const;
export type OrderState = (typeof ORDER_STATES)[number];

/** The ids of the changes that are still in this device's Outbox. */
export type Queued = Pick<ReadonlySet<string>, 'has'>;

/** How far the latest word on a task has got towards one operator. */
export interface Order {
  id: string;
  kind: NoticeKind;
  userId: string;
  to: string;
  state: OrderState;
  /** When it reached that state. */
  since: Instant;
  /** It takes the task from someone who shows no sign of being at work. */
  toAbsentee: boolean;
}

/** No clock-in, no work, and no order of the shift has reached their device. */
export function isUnheardOf(records: Records, userId: string, shiftId: string): boolean {
  const inShift = (record: { shiftId: string }): boolean => record.shiftId === shiftId;
  return !(
    records.where('notice', 'userId', userId).some((notice) => inShift(notice) && notice.deliveredAt) ||
    records.where('attendance', 'userId', userId).some(inShift) ||
    records.where('task', 'workedBy', userId).some(inShift)
  );
}

/** It only tells an operator's device what they themselves called in by radio. */
export function echoesRadioCall(records: Records, { kind, orderId, userId }: Notice): boolean {
  return kind === 'completed' && records.get('taskEntry', orderId)?.operatorId === userId;
}

function orderOf(records: Records, task: Task, notice: Notice, queued: Queued): Order {
  const { id, kind, userId, createdAt, deliveredAt, acknowledgedAt } = notice;
  const sent = queued.has(notice.orderId) ? 'queued' : 'not_delivered';
  return {
    id,
    kind,
    userId,
    to: personName(records, userId),
    state: acknowledgedAt ? 'acknowledged' : deliveredAt ? 'delivered' : sent,
    since: acknowledgedAt ?? deliveredAt ?? createdAt,
    toAbsentee: userId !== task.operatorId && isUnheardOf(records, userId, task.shiftId),
  };
}

/** A task that nobody has changed reached its operator with the published plan. */
function planNotice(records: Records, task: Task): Notice | undefined {
  if (!task.operatorId || task.startedAt || isFinished(task.status)) return undefined;
  return records
    .where('notice', 'userId', task.operatorId)
    .find(({ kind, shiftId }) => kind === 'published' && shiftId === task.shiftId);
}

/** The latest order on a task to each operator that it concerned, the least far along first. */
export function ordersOn(records: Records, task: Task, queued: Queued): Order[] {
  const plan = planNotice(records, task);
  const arrival = (notice: Notice): number => records.get('taskEntry', notice.orderId)?.taskVersion ?? 0;
  const notices = records
    .where('notice', 'taskId', task.id)
    .filter((notice) => !echoesRadioCall(records, notice))
    .sort((a, b) => arrival(a) - arrival(b) || compareInstants(a.createdAt, b.createdAt));
  const latest = new Map((plan ? [plan, ...notices] : notices).map((notice) => [notice.userId, notice]));
  return Array.from(latest.values(), (notice) => orderOf(records, task, notice, queued)).sort(
    (a, b) =>
      ORDER_STATES.indexOf(a.state) - ORDER_STATES.indexOf(b.state) ||
      Number(b.userId === task.operatorId) - Number(a.userId === task.operatorId),
  );
}

export function hasArrived({ state }: Order): boolean {
  return state === 'delivered' || state === 'acknowledged';
}
