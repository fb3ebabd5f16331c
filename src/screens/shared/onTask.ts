import type * as v from 'valibot';
import type { taskUpdate } from '../../../domain/payloads';
import type { Task } from '../../../domain/records';
import type { Change } from '../../services/sync/changes';

export function onTask(task: Pick<Task, 'id'>, payload: v.InferInput<typeof taskUpdate>): Change {
  return { entity: 'task', op: 'update', recordId: task.id, payload };
}
