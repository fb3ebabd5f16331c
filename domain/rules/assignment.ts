import type { Assignment, Shift, Task } from '../records';
import type { Records } from '../RecordStore';
import { isOutOfService } from '../vocabulary';
import { existing, refuse, type Tap } from './tap';

/** "LH-03 is down", or null for a unit that can work. */
export function outageOf(records: Records, unitId: string | null | undefined): string | null {
  const unit = records.get('equipment', unitId);
  if (!unit || !isOutOfService(unit.status)) return null;
  return `${unit.code} is ${unit.status === 'down' ? 'down' : 'in maintenance'}`;
}

/** Whether it is too late to change a task's place, activity or unit of measure. */
export function isWorkFixed(shift: Shift, task: Task): boolean {
  return Boolean(shift.publishedAt || task.credits.length > 0 || task.correctedAt);
}

/** Checks what a task is being given. Returns whether that took the planner's confirmation. */
export function checkAssignment(
  tap: Tap,
  shift: Shift,
  fields: Partial<Assignment>,
  confirmed: boolean | null | undefined,
): boolean {
  const place = fields.placeId && existing(tap, 'place', fields.placeId);
  const unit = fields.equipmentId && existing(tap, 'equipment', fields.equipmentId);
  const person = fields.operatorId && existing(tap, 'user', fields.operatorId);
  if (place && place.archived) refuse('invalid', `${place.name} is archived`);
  if (unit && unit.archived) refuse('invalid', `${unit.code} is archived`);
  if (person && !(person.active && person.role === 'operator'))
    refuse('invalid', `${person.displayName} is not an active operator`);

  const outage = shift.publishedAt && shift.state !== 'closed' && outageOf(tap.draft, fields.equipmentId);
  if (outage && !confirmed)
    refuse('needs_confirmation', `${outage}. Choose another unit or confirm this one`);
  return Boolean(outage);
}
