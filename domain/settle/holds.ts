import type { Span, Task, TaskEntry, UnitHold } from '../records';
import { assignedAt } from '../taskLog';
import type { Instant } from '../time';

/** The units that a task held while it was under way: a swap releases one and holds the other. */
export function holdsOf(task: Task, log: readonly TaskEntry[], underWay: Span): UnitHold[] {
  const holds: UnitHold[] = [];
  let { from } = underWay;
  let equipmentId = assignedAt(task, log, 'equipmentId', from);

  function release(to: Instant | null): void {
    if (equipmentId && to !== from) holds.push({ equipmentId, from, to });
  }

  for (const { at, changes } of log) {
    if (!changes?.equipmentId || at <= underWay.from || (underWay.to && at >= underWay.to)) continue;
    release(at);
    from = at;
    equipmentId = changes.equipmentId.to;
  }
  release(underWay.to);
  return holds;
}
