import * as v from 'valibot';
import {
  capacityField,
  emailField,
  idField,
  instantField,
  levelField,
  nameField,
  noteField,
  priorityField,
  quantityField,
  shiftHoursField,
  shiftStartsField,
  timeZoneField,
} from './fields';
import {
  ACTIVITIES,
  DELAY_CATEGORIES,
  EQUIPMENT_KINDS,
  EQUIPMENT_STATUSES,
  MEASURES,
  PLACE_TYPES,
  ROLES,
} from './vocabulary';

// `v.object` drops keys that it does not list, so no payload can set `orgId`, `version` or a settled field.

const option = v.nullish(v.boolean('A switch must be true or false'));
/** A switch that a record stores. Null is the wire's word for absent, so it must not be stored. */
const flag = v.optional(
  v.pipe(
    option,
    v.transform((on) => on ?? undefined),
  ),
);
const reference = v.nullish(idField);
const note = v.nullish(noteField);
const at = v.nullish(instantField);
const category = v.picklist(DELAY_CATEGORIES, 'Choose a reason');

export const mineFields = v.object({
  name: nameField('Name'),
  timeZone: timeZoneField,
  shiftStarts: shiftStartsField,
  shiftHours: shiftHoursField,
});

export const placeFields = v.object({
  name: nameField('Name'),
  level: levelField,
  type: v.picklist(PLACE_TYPES, 'Choose a type of place'),
  archived: flag,
});

export const equipmentFields = v.object({
  code: nameField('Code'),
  kind: v.picklist(EQUIPMENT_KINDS, 'Choose a kind of unit'),
  capacityT: v.nullish(capacityField),
  archived: flag,
});

export const crewFields = v.object({ name: nameField('Name') });

export const userFields = v.object({
  email: emailField,
  displayName: nameField('Name'),
  role: v.picklist(ROLES, 'Choose a role'),
  crewId: reference,
  active: flag,
});

export const shiftUpdate = v.object({
  action: v.optional(v.literal('publish', 'A shift can only be published')),
  confirmed: option,
  crewId: reference,
});

export const assignmentFields = v.object({
  placeId: idField,
  activity: v.picklist(ACTIVITIES, 'Choose an activity'),
  targetQty: quantityField('Target'),
  unit: v.picklist(MEASURES, 'Choose a unit of measure'),
  priority: priorityField,
  operatorId: reference,
  equipmentId: reference,
  countsAsAdvance: flag,
});

export const taskCreate = v.object({
  ...assignmentFields.entries,
  shiftId: idField,
  carriedFromId: reference,
  confirmed: option,
});

const step = { operatorId: reference, equipmentId: reference, at };
const totalFields = v.object({ qty: quantityField('Quantity'), note });
export const correctionReason = v.pipe(noteField, v.nonEmpty('Give the reason for the correction'));

export const taskUpdate = v.variant(
  'action',
  [
    v.object({ action: v.literal('progress'), ...totalFields.entries, totalOnly: option, ...step }),
    v.object({ action: v.picklist(['start', 'resume']), ...step }),
    v.object({ action: v.literal('pause'), category, note, unitDown: option, ...step }),
    v.object({ action: v.literal('complete'), ...totalFields.entries, ...step }),
    v.object({ action: v.literal('assign'), ...v.partial(assignmentFields).entries, confirmed: option }),
    v.object({ action: v.literal('cancel'), note }),
    v.object({
      action: v.literal('correct'),
      qty: quantityField('Quantity'),
      note: correctionReason,
    }),
  ],
  'That is not something a task can do',
);

export const delayCreate = v.object({
  category,
  note,
  placeId: reference,
  equipmentId: reference,
  unitDown: option,
  at,
});
export const delayUpdate = v.object({ action: v.literal('end', 'A delay can only be ended'), at });

export const equipmentEventCreate = v.object({
  equipmentId: idField,
  status: v.picklist(EQUIPMENT_STATUSES, 'Choose a status'),
  reason: note,
  at,
});

export const attendanceUpdate = v.object({
  action: v.literal('clockOut', 'An attendance can only be clocked out'),
});

export const noticeUpdate = v.object({
  action: v.picklist(['delivered', 'acknowledged'], 'A notice can only be delivered or acknowledged'),
});

export type TaskUpdate = v.InferOutput<typeof taskUpdate>;
export type TaskOrder<A> = Extract<TaskUpdate, { action: A }>;
export type Step = Exclude<TaskUpdate, { action: 'assign' | 'cancel' | 'correct' }>;

type Write<E, Op, S extends v.GenericSchema> = { entity: E; op: Op; payload: v.InferInput<S> };
type Bare<E, Op> = { entity: E; op: Op; payload: Record<string, never> };
type Edit<E, S extends v.GenericSchema> = { entity: E; op: 'update'; payload: Partial<v.InferInput<S>> };
type SetUp<E, S extends v.GenericSchema> = Write<E, 'create', S> | Edit<E, S> | Bare<E, 'delete'>;

/** Every change that a device can ask for. */
export type ChangeRequest =
  | Edit<'mine', typeof mineFields>
  | Bare<'mine', 'delete'>
  | SetUp<'place', typeof placeFields>
  | SetUp<'equipment', typeof equipmentFields>
  | SetUp<'crew', typeof crewFields>
  | SetUp<'user', typeof userFields>
  | Write<'shift', 'update', typeof shiftUpdate>
  | Write<'task', 'create', typeof taskCreate>
  | Write<'task', 'update', typeof taskUpdate>
  | Bare<'task', 'delete'>
  | Write<'delay', 'create', typeof delayCreate>
  | Write<'delay', 'update', typeof delayUpdate>
  | Write<'equipmentEvent', 'create', typeof equipmentEventCreate>
  | Bare<'attendance', 'create'>
  | Write<'attendance', 'update', typeof attendanceUpdate>
  | Write<'notice', 'update', typeof noticeUpdate>;
