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
}

function orderOf(records: Records, notice: Notice, queued: Queued): Order {
  const { id, kind, userId, createdAt, deliveredAt, acknowledgedAt } = notice;
  const sent = queued.has(notice.orderId) ? 'queued' : 'not_delivered';
  return {
    id,
    kind,
    userId,
    to: personName(records, userId),
    state: acknowledgedAt ? 'acknowledged' : deliveredAt ? 'delivered' : sent,
    since: acknowledgedAt ?? deliveredAt ?? createdAt,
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
    .sort((a, b) => arrival(a) - arrival(b) || compareInstants(a.createdAt, b.createdAt));
  const latest = new Map((plan ? [plan, ...notices] : notices).map((notice) => [notice.userId, notice]));
  return Array.from(latest.values(), (notice) => orderOf(records, notice, queued)).sort(
    (a, b) =>
      ORDER_STATES.indexOf(a.state) - ORDER_STATES.indexOf(b.state) ||
      Number(b.userId === task.operatorId) - Number(a.userId === task.operatorId),
  );
}

export function hasArrived({ state }: Order): boolean {
  return state === 'delivered' || state === 'acknowledged';
}
