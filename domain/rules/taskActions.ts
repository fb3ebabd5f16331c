import { taskUpdate } from '../payloads';
import type { Verdict } from '../wire';
import { cancel, correct } from './orders';
import { reassign } from './reassign';
import { recordStep } from './steps';
import { existing, payloadOf, requireSupervisor, type Tap } from './tap';
import { requireOpen } from './tapTime';

export function actOnTask(tap: Tap): Verdict {
  // Values first: a device queues a step on a task that it no longer holds, but never a bad one.
  const update = payloadOf(tap, taskUpdate);
  const task = existing(tap, 'task', tap.item.recordId);
  const shift = existing(tap, 'shift', task.shiftId);
  if (update.action !== 'assign' && update.action !== 'cancel' && update.action !== 'correct') {
    return recordStep(tap, shift, task, update);
  }
  requireSupervisor(tap);
  requireOpen(tap, shift);
  if (update.action === 'assign') return reassign(tap, shift, task, update);
  return update.action === 'cancel' ? cancel(tap, shift, task, update) : correct(tap, shift, task, update);
}
