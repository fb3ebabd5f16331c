import type { Span, Task, TaskEntry, UnitHold } from '../records';
import { assignedAt } from '../taskLog';
import { later, type Instant } from '../time';

/** A swap releases one unit and holds the other. */
function heldDuring(task: Task, swaps: readonly TaskEntry[], underWay: Span): UnitHold[] {
  const holds: UnitHold[] = [];
  let { from } = underWay;
  let equipmentId = assignedAt(task, swaps, 'equipmentId', from);

  function release(to: Instant | null): void {
    if (equipmentId && to !== from) holds.push({ equipmentId, from, to });
  }

  for (const { at, changes } of swaps) {
    if (!changes?.equipmentId || at <= underWay.from || (underWay.to && at >= underWay.to)) continue;
    release(at);
    from = at;
    equipmentId = changes.equipmentId.to;
  }
  release(underWay.to);
  return holds;
}

/** The units that a task held while it was under way and, after its end, only while someone worked on unaware. */
export function holdsOf(
  task: Task,
  log: readonly TaskEntry[],
  underWay: Span,
  spells: readonly Span[],
): UnitHold[] {
  const swaps = log.filter((entry) => entry.changes?.equipmentId);
  const afterwards = spells
    .filter(({ to }) => to && underWay.to && to > underWay.to)
    .map(({ from, to }) => ({ from: later(from, underWay.to), to }));
  return [underWay, ...afterwards].flatMap((span) => heldDuring(task, swaps, span));
}
