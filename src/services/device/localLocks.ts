import { createQueue, type Queue } from '../scheduling';
import type { Tabs } from '../Services';

/** Named locks within one process. */
export function createLocalLocks(): Tabs['exclusive'] {
  const queues = new Map<string, Queue>();
  return (name, job) => {
    const inTurn = queues.get(name) ?? createQueue();
    queues.set(name, inTurn);
    return inTurn(job);
  };
}
