import type { ChangeRequest, Step } from '../../../../domain/payloads';
import type { Task } from '../../../../domain/records';

export type Update = ChangeRequest & { recordId: string };

/** A step names the unit on screen: a swap that has not reached the device must not reweigh its loads. */
export function stepOn({ id, equipmentId }: Pick<Task, 'id' | 'equipmentId'>, step: Step): Update {
  return { entity: 'task', op: 'update', recordId: id, payload: { ...step, equipmentId } };
}

export function clockOutOf(attendanceId: string): Update {
  return { entity: 'attendance', op: 'update', recordId: attendanceId, payload: { action: 'clockOut' } };
}

export function acknowledge(noticeId: string): Update {
  return { entity: 'notice', op: 'update', recordId: noticeId, payload: { action: 'acknowledged' } };
}
