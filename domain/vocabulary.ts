export const ROLES = ['manager', 'supervisor', 'operator'] as const;
export const PLACE_TYPES = ['heading', 'stope', 'drawpoint', 'ramp', 'other'] as const;
/** The mine cycle, in order. */
export const ACTIVITIES = [
  'drill',
  'charge',
  'blast',
  'ventilate',
  'muck',
  'scale',
  'support',
  'survey',
] as const;
export const EQUIPMENT_KINDS = [
  'drill_jumbo',
  'loader',
  'truck',
  'bolter',
  'charger',
  'scaler',
  'utility',
] as const;
export const EQUIPMENT_STATUSES = ['available', 'in_use', 'down', 'maintenance'] as const;
export const TASK_STATUSES = ['planned', 'in_progress', 'paused', 'done', 'cancelled'] as const;
export const MEASURES = ['t', 'm', 'holes', 'bolts', 'loads'] as const;
export const DELAY_CATEGORIES = [
  'no_equipment',
  'breakdown',
  'waiting_blast',
  'ventilation',
  'ground_conditions',
  'no_services',
  'meal_break',
  'shift_change',
  'other',
] as const;
export const STEP_ACTIONS = ['start', 'pause', 'resume', 'progress', 'complete'] as const;

export type Role = (typeof ROLES)[number];
export type PlaceType = (typeof PLACE_TYPES)[number];
export type Activity = (typeof ACTIVITIES)[number];
export type CycleStage = Activity | 'idle';
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];
export type EquipmentStatus = (typeof EQUIPMENT_STATUSES)[number];
export type ShiftState = 'draft' | 'published' | 'active' | 'closed';
export type TaskStatus = (typeof TASK_STATUSES)[number];
/** A task's unit of measure. "Unit" alone means a machine. */
export type Measure = (typeof MEASURES)[number];
export type DelayCategory = (typeof DELAY_CATEGORIES)[number];
export type StepAction = (typeof STEP_ACTIONS)[number];
export type TaskAction = StepAction | 'assign' | 'cancel' | 'correct';
export type NoticeKind = 'published' | 'assigned' | 'changed' | 'moved' | 'cancelled' | 'completed';

export function isOutOfService(status: EquipmentStatus): boolean {
  return status === 'down' || status === 'maintenance';
}

export function isFinished(status: TaskStatus): boolean {
  return status === 'done' || status === 'cancelled';
}

export function isUnderWay(status: TaskStatus): boolean {
  return status === 'in_progress' || status === 'paused';
}
