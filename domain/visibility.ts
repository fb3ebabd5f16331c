import type { Entity, RecordTypes, Task, User } from './records';
import type { Records } from './RecordStore';

export type Viewer = Pick<User, 'id' | 'role'>;

function isTheirs(task: Task | undefined, operatorId: string, records: Records): boolean {
  return task?.operatorId === operatorId && Boolean(records.get('shift', task.shiftId)?.publishedAt);
}

const everyone = (): boolean => true;

const OPERATOR_SEES: {
  [E in Entity]: (record: RecordTypes[E], operatorId: string, records: Records) => boolean;
} = {
  organization: everyone,
  mine: everyone,
  crew: everyone,
  user: everyone,
  place: everyone,
  equipment: everyone,
  shift: everyone,
  equipmentEvent: () => false,
  task: isTheirs,
  taskEntry: (entry, id, records) => isTheirs(records.get('task', entry.taskId), id, records),
  delay: (delay, id, records) =>
    delay.reportedBy === id || isTheirs(records.get('task', delay.taskId), id, records),
  attendance: (attendance, id) => attendance.userId === id,
  notice: (notice, id) => notice.userId === id,
};

/** The record as a member of its organization may see it, or null. Pull, push and live all ask here. */
export function visibleTo<E extends Entity>(
  viewer: Viewer,
  entity: E,
  record: RecordTypes[E],
  records: Records,
): RecordTypes[E] | null {
  if (viewer.role !== 'operator') return record;
  if (!OPERATOR_SEES[entity](record, viewer.id, records)) return null;
  return entity === 'user' && record.id !== viewer.id ? { ...record, email: null } : record;
}
