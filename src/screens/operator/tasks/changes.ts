import type { Step } from '../../../../domain/payloads';
import type { Task } from '../../../../domain/records';
import type { Change } from '../../../services/sync/changes';
import { onTask } from '../../shared/onTask';

/** A step names the unit on screen: a swap that has not reached the device must not reweigh its loads. */
export function stepOn(task: Pick<Task, 'id' | 'equipmentId'>, step: Step): Change {
  return onTask(task, { ...step, equipmentId: task.equipmentId });
}

export function clockOutOf(attendanceId: string): Change {
  return { entity: 'attendance', op: 'update', recordId: attendanceId, payload: { action: 'clockOut' } };
}

export function acknowledge(noticeId: string): Change {
  return { entity: 'notice', op: 'update', recordId: noticeId, payload: { action: 'acknowledged' } };
}
