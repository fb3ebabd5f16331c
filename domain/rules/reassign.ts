import type { TaskOrder } from '../payloads';
import type { Assignment, AssignmentChanges, Shift, Task } from '../records';
import { editsOf } from '../taskLog';
import { describeChanges, personName, taskTitle } from '../taskWords';
import type { Verdict } from '../wire';
import { checkAssignment, isWorkFixed } from './assignment';
import { appendEntry } from './entries';
import { notify } from './notices';
import { orderTime, tooLate } from './orders';
import { APPLIED, conflict, refuse, type Tap } from './tap';

interface Merge {
  fields: Partial<Assignment>;
  changes: AssignmentChanges;
  /** Who had already changed what, for each field in which this edit gives way. */
  lost: string[];
}

/** A field gives way only to someone else's edit of it that the sender had not seen. */
function merge({ draft, item, author }: Tap, task: Task, wanted: Partial<Assignment>): Merge {
  const newestFirst = editsOf(draft, task.id).reverse();
  const merged: Merge = { fields: {}, changes: {}, lost: [] };
  for (const field of Object.keys(wanted) as (keyof Assignment)[]) {
    const to = wanted[field];
    if (to === undefined || to === task[field]) continue;
    const rival = newestFirst.find((edit) => edit.changes?.[field]);
    if (rival && rival.recordedBy !== author.id && rival.taskVersion > item.baseVersion) {
      const what = describeChanges(draft, task, { [field]: rival.changes?.[field] });
      merged.lost.push(`${personName(draft, rival.recordedBy)} had already changed the ${what}`);
    } else {
      Object.assign(merged.fields, { [field]: to });
      Object.assign(merged.changes, { [field]: { from: task[field], to } });
    }
  }
  return merged;
}

function announce(tap: Tap, shift: Shift, task: Task, changes: AssignmentChanges): void {
  const { draft } = tap;
  const { operatorId: move, equipmentId, priority, targetQty } = changes;
  const title = taskTitle(draft, task);
  if (move) {
    const where = move.to ? `moved to ${personName(draft, move.to)}` : 'was taken off your list';
    notify(tap, shift, move.from, { kind: 'moved', text: `${title} ${where}`, taskId: task.id });
    notify(tap, shift, move.to, { kind: 'assigned', text: `New task: ${title}`, taskId: task.id });
  } else if (equipmentId || priority || targetQty) {
    const what = describeChanges(draft, task, { equipmentId, priority, targetQty });
    notify(tap, shift, task.operatorId, {
      kind: 'changed',
      text: `${title} changed: ${what}`,
      taskId: task.id,
    });
  }
}

export function reassign(tap: Tap, shift: Shift, task: Task, order: TaskOrder<'assign'>): Verdict {
  const finished = tooLate(task);
  if (finished) return finished;
  const { action, confirmed, ...wanted } = order;
  const { fields, changes, lost } = merge(tap, task, wanted);
  const verdict = lost.length > 0 ? conflict('assignment_changed', lost.join('; ')) : APPLIED;
  if (Object.keys(changes).length === 0) return verdict;

  if (isWorkFixed(shift, task) && (changes.placeId || changes.activity || changes.unit)) {
    refuse(
      'invalid',
      'Place, activity and unit of measure are fixed once a shift is published or work is reported',
    );
  }
  const entry = {
    action,
    at: orderTime(tap, task),
    changes,
    confirmed: checkAssignment(tap, shift, fields, confirmed),
  };
  const loser = shift.publishedAt && changes.operatorId?.from;
  const formerOperatorIds = loser
    ? Array.from(new Set([...task.formerOperatorIds, loser]))
    : task.formerOperatorIds;
  announce(tap, shift, appendEntry(tap, shift, task, entry, { ...fields, formerOperatorIds }), changes);
  return verdict;
}
