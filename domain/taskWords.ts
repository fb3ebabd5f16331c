import type { Assignment, AssignmentChanges } from './records';
import type { Records } from './RecordStore';
import { formatQuantity, label } from './words';

export function personName(records: Records, userId: string | null): string {
  return records.get('user', userId)?.displayName ?? (userId ? 'someone who has left' : 'nobody');
}

export function placeName(records: Records, placeId: string): string {
  return records.get('place', placeId)?.name ?? 'a deleted place';
}

/** A report can name a unit that has since been deleted. */
export function unitCode(records: Records, unitId: string): string {
  return records.get('equipment', unitId)?.code ?? 'a deleted unit';
}

/** "Muck at L4 Heading 12". */
export function taskTitle(records: Records, task: Pick<Assignment, 'activity' | 'placeId'>): string {
  return `${label(task.activity)} at ${placeName(records, task.placeId)}`;
}

/** What an edit changed things to: "unit to LH-07, priority to 1". */
export function describeChanges(
  records: Records,
  task: Pick<Assignment, 'unit'>,
  changes: AssignmentChanges,
): string {
  const { operatorId, equipmentId, priority, targetQty, placeId, activity, unit, countsAsAdvance } = changes;
  return [
    operatorId && `operator to ${personName(records, operatorId.to)}`,
    equipmentId && `unit to ${records.get('equipment', equipmentId.to)?.code ?? 'none'}`,
    priority && `priority to ${priority.to}`,
    targetQty && `target to ${formatQuantity(targetQty.to, task.unit)}`,
    placeId && `place to ${placeName(records, placeId.to)}`,
    activity && `activity to ${label(activity.to)}`,
    unit && `measure to ${label(unit.to).toLowerCase()}`,
    countsAsAdvance && `advance to ${countsAsAdvance.to ? 'counted' : 'not counted'}`,
  ]
    .filter(Boolean)
    .join(', ');
}
