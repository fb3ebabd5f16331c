import type { Instant } from './time';
import type {
  Activity,
  CycleStage,
  DelayCategory,
  EquipmentKind,
  EquipmentStatus,
  Measure,
  NoticeKind,
  PlaceType,
  Role,
  ShiftState,
  TaskAction,
  TaskStatus,
} from './vocabulary';

interface Versioned {
  id: string;
  version: number;
}

/** `to` is null while the span is open. */
export interface Span {
  from: Instant;
  to: Instant | null;
}

export interface Organization extends Versioned {
  name: string;
  createdAt: Instant;
}

export interface User extends Versioned {
  orgId: string;
  /** Null in an operator's copy of someone else. */
  email: string | null;
  displayName: string;
  role: Role;
  crewId: string | null;
  active: boolean;
  /** True until the email signs in to this organization; again after reactivation or a change of email. */
  invited: boolean;
  /** The first sign-in ever. */
  joinedAt: Instant | null;
}

export interface Crew extends Versioned {
  orgId: string;
  name: string;
}

export interface Mine extends Versioned {
  orgId: string;
  name: string;
  timeZone: string;
  shiftStarts: string[];
  shiftHours: number;
  /** The zone's offsets in time order, worked out by the server because a phone may lack zone data. */
  utcOffsets: { from: Instant; minutes: number }[];
}

/** The task most recently started at a place, remembered after its shift leaves the device. */
export interface LastWork {
  /** Its `createdAt`, which tells it from the place's other tasks without giving its id to every operator. */
  plannedAt: Instant;
  activity: Activity;
  startedAt: Instant;
  doneAt: Instant | null;
}

export interface WorkingPlace extends Versioned {
  mineId: string;
  name: string;
  level: string;
  type: PlaceType;
  archived: boolean;
  cycleStage: CycleStage;
  stageSince: Instant;
  lastWork: LastWork | null;
  /** Which of drill and blast counted the last round's metres, as of the last closed shift. */
  advanceCountedBy: Activity | null;
}

export interface Equipment extends Versioned {
  mineId: string;
  code: string;
  kind: EquipmentKind;
  capacityT: number | null;
  archived: boolean;
  status: EquipmentStatus;
  statusReason: string | null;
  statusSince: Instant;
  /** The event that gives the status, if one does. */
  statusEventId: string | null;
  /** When it was added, or its earliest event if that is earlier. */
  inFleetFrom: Instant;
  archivedSpans: Span[];
}

export interface EquipmentEvent extends Versioned {
  equipmentId: string;
  status: EquipmentStatus;
  reason: string | null;
  at: Instant;
  /** Order of arrival among this unit's events with the same `at`. */
  turn: number;
  recordedBy: string;
  /** Whose fault report set the unit down; null when the status was set from Fleet. */
  reportedBy: string | null;
  /** Derived: when a reported breakdown or a Fleet "in use" lapsed without a further event. */
  lapsedAt: Instant | null;
  /** Derived: the operator who started the unit although it was reported down. */
  restartedBy: string | null;
}

export interface Shift extends Versioned {
  mineId: string;
  /** The local date of its start, `YYYY-MM-DD`. */
  date: string;
  startAt: Instant;
  endAt: Instant;
  state: ShiftState;
  crewId: string | null;
  publishedAt: Instant | null;
}

export interface Assignment {
  placeId: string;
  activity: Activity;
  targetQty: number;
  unit: Measure;
  operatorId: string | null;
  equipmentId: string | null;
  priority: number;
  countsAsAdvance: boolean;
}

/** A Start or Resume that counts. */
export interface WorkStart {
  at: Instant;
  turn: number;
  equipmentId: string | null;
}

/** One operator's share of a task. */
export interface Credit {
  operatorId: string;
  qty: number;
  /** Finished spells of work; see `Task.runningSince` for the one under way. */
  minutes: number;
  starts: WorkStart[];
}

export interface UnitHold extends Span {
  equipmentId: string;
}

/** Everything about a task that is settled from its log. */
export interface Settlement {
  status: TaskStatus;
  actualQty: number | null;
  startedAt: Instant | null;
  finishedAt: Instant | null;
  /** Finished spells of work; add the time since `runningSince` for a running task. */
  activeMinutes: number;
  runningSince: Instant | null;
  /** When anyone last stopped working on it. */
  stoppedAt: Instant | null;
  /** Why a paused task is paused. Only 'delay' has an open DelayEvent. */
  pausedBy: 'delay' | 'handover' | 'other_task' | 'shift_end' | null;
  credits: Credit[];
  holds: UnitHold[];
  /** A muck task's rock by what carried it, and the loads that no capacity converts. */
  haul: { truckT: number; otherT: number; bareLoads: number } | null;
  correctedAt: Instant | null;
}

export interface Task extends Versioned, Assignment, Settlement {
  shiftId: string;
  /** Who had it earlier in a published shift, and so may still report on it. */
  formerOperatorIds: string[];
  carriedFromId: string | null;
  /** The original's state, for an operator who cannot see it. */
  carried: { countedQty: number; done: boolean } | null;
  createdAt: Instant;
  updatedAt: Instant;
  updatedBy: string;
}

export type AssignmentChanges = { [F in keyof Assignment]?: { from: Assignment[F]; to: Assignment[F] } };

/** One line of a task's log. Its id is that of the Outbox item that made it. */
export interface TaskEntry extends Versioned {
  taskId: string;
  action: TaskAction;
  at: Instant;
  /** The task's version once this entry arrived, and so the order of arrival. */
  taskVersion: number;
  /** Order of arrival among this operator's starts with the same `at`, on any task. */
  turn: number;
  /** Who did the work. It differs from `recordedBy` in a radio entry. */
  operatorId: string | null;
  equipmentId: string | null;
  equipmentKind: EquipmentKind | null;
  capacityT: number | null;
  qty: number | null;
  totalOnly: boolean;
  category: DelayCategory | null;
  note: string | null;
  changes: AssignmentChanges | null;
  /** The author knew that the unit was out of service. */
  confirmed: boolean;
  recordedBy: string;
  late: boolean;
  keptAsNote: boolean;
}

export interface DelayEvent extends Versioned {
  shiftId: string;
  /** Set, with `entryId`, for a task's pause; null for a free-standing report. */
  taskId: string | null;
  entryId: string | null;
  equipmentId: string | null;
  placeId: string | null;
  category: DelayCategory;
  note: string;
  startAt: Instant;
  endAt: Instant | null;
  reportedBy: string;
}

export interface Attendance extends Versioned {
  userId: string;
  shiftId: string;
  clockIn: Instant;
  clockOut: Instant | null;
  autoClosed: boolean;
  /** Its own clock-in and those that joined it, in time order. Each device clocks out under its own id. */
  clockIns: { id: string; at: Instant }[];
}

/** What "Report my total" needs once the task itself has left the operator's device. */
export interface OwedTotal extends Pick<Assignment, 'placeId' | 'activity' | 'unit' | 'targetQty'> {
  qty: number;
  equipmentId: string | null;
}

export interface Notice extends Versioned {
  userId: string;
  shiftId: string;
  kind: NoticeKind;
  text: string;
  taskId: string | null;
  /** The Outbox item that gave the order; for an edit, also its entry's id. */
  orderId: string;
  createdAt: Instant;
  deliveredAt: Instant | null;
  acknowledgedAt: Instant | null;
  owedTotal: OwedTotal | null;
}

export interface RecordTypes {
  organization: Organization;
  mine: Mine;
  crew: Crew;
  user: User;
  place: WorkingPlace;
  equipment: Equipment;
  equipmentEvent: EquipmentEvent;
  shift: Shift;
  task: Task;
  taskEntry: TaskEntry;
  delay: DelayEvent;
  attendance: Attendance;
  notice: Notice;
}

export type Entity = keyof RecordTypes;
export type AnyRecord = RecordTypes[Entity];
export type RecordSet = { [E in Entity]?: RecordTypes[E][] };
export type IdSet = Partial<Record<Entity, string[]>>;

/** Each entity comes after those that it refers to. */
export const ENTITIES: readonly Entity[] = [
  'organization',
  'mine',
  'crew',
  'user',
  'place',
  'equipment',
  'equipmentEvent',
  'shift',
  'task',
  'taskEntry',
  'delay',
  'attendance',
  'notice',
];

export function isEntity(name: string): name is Entity {
  return ENTITIES.includes(name as Entity);
}
