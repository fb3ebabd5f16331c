import { remainingQty } from '../carryOver';
import { editsOf } from '../taskLog';
import { taskTitle } from '../taskWords';
import { formatQuantity } from '../words';
import { flag, type Flag, type Watch } from './flag';

export function carriedButDone({ records, remaining }: Watch): Flag[] {
  return remaining
    .filter((task) => task.carried?.done)
    .map((task) =>
      flag('carried_done', task.id, {
        text: `${taskTitle(records, task)} was carried over, but the original was completed`,
        placeId: task.placeId,
        remedy: { label: 'Cancel task', action: 'cancel', taskId: task.id },
        waveOff: 'Keep',
      }),
    );
}

/** Work that was done or synced after the carry-over leaves less than the carried task asks for. */
export function carriedTooMuch({ records, remaining }: Watch): Flag[] {
  return remaining.flatMap((task) => {
    const original = records.get('task', task.carriedFromId);
    if (!original || original.status === 'in_progress' || task.carried?.done) return [];
    const left = remainingQty(original);
    if (left >= task.targetQty || editsOf(records, task.id).some(({ changes }) => changes?.targetQty))
      return [];
    return flag('carried_too_much', `${task.id}/${left}`, {
      text: `${taskTitle(records, task)} has only ${formatQuantity(left, task.unit)} left`,
      detail: `More work was reported after ${formatQuantity(task.targetQty, task.unit)} was carried over`,
      placeId: task.placeId,
      remedy: { label: 'Change target', action: 'edit', taskId: task.id },
      waveOff: 'Keep',
    });
  });
}
