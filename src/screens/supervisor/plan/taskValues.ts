import * as v from 'valibot';
import { assignmentFields } from '../../../../domain/payloads';
import { nextActivity, usualTarget } from '../../../../domain/plan/suggestions';
import type { Shift, Task } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import type { Instant } from '../../../../domain/time';
import { asTyped, typedQuantity } from '../../../../domain/typedNumber';
import type { Activity } from '../../../../domain/vocabulary';

export const taskSchema = v.object({
  ...assignmentFields.entries,
  placeId: v.pipe(v.nullable(v.string()), v.string('Choose a place')),
  targetQty: typedQuantity('Target'),
});

export type TaskValues = v.InferInput<typeof taskSchema>;
type Suggestion = Pick<TaskValues, 'activity' | 'unit' | 'targetQty' | 'countsAsAdvance'>;

export const BLANK_TASK: TaskValues = {
  placeId: null,
  activity: 'drill',
  unit: 'holes',
  targetQty: '',
  countsAsAdvance: false,
  operatorId: null,
  equipmentId: null,
  priority: 3,
};

export function valuesOf(task: Task): TaskValues {
  const { placeId, activity, unit, countsAsAdvance, operatorId, equipmentId, priority } = task;
  const targetQty = asTyped(task.targetQty);
  return { placeId, activity, unit, targetQty, countsAsAdvance, operatorId, equipmentId, priority };
}

/** What to fill in for a place: its next stage, unless one was chosen, and the usual target for it. */
export function suggestionFor(
  records: Records,
  { shift, now, placeId, chosen }: { shift: Shift; now: Instant; placeId: string | null; chosen?: Activity },
): Suggestion {
  const place = records.get('place', placeId);
  const activity = chosen ?? (place ? nextActivity(records, place, shift, now) : BLANK_TASK.activity);
  const { targetQty, ...usual } = usualTarget(records, place, activity);
  return { ...usual, activity, targetQty: targetQty === null ? '' : asTyped(targetQty) };
}
