import type { Task } from '../records';
import type { Records } from '../RecordStore';
import type { Instant } from '../time';
import type { Role } from '../vocabulary';
import type { Queued } from './orders';
import type { BoardScope } from './scope';

/** Most pressing first. */
export const FLAG_KINDS = [
  'unit_down',
  'undelivered',
  'unpublished',
  'unit_restarted',
  'two_people',
  'long_pause',
  'carried_done',
  'carried_too_much',
  'no_operator',
  'absent_operator',
  'uncounted_note',
  'open_report',
  'report_left_open',
  'idle_operator',
] as const;
export type FlagKind = (typeof FLAG_KINDS)[number];

/** The assignment fields that a reassignment changes. */
export type Holder = 'operatorId' | 'equipmentId';

export type Remedy =
  | { action: 'reassign'; holder: Holder; taskIds: string[] }
  | { action: 'radio' | 'edit' | 'correct' | 'cancel'; taskId: string }
  | { action: 'giveWork'; operatorId: string }
  | { action: 'checkUnit'; eventId: string }
  | { action: 'endReport'; delayId: string }
  | { action: 'plan'; shiftId: string };

/** One line of "Needs attention". */
export interface Flag {
  /** Names the cause, so that a line that was waved off comes back only for a new one. */
  key: string;
  kind: FlagKind;
  text: string;
  detail: string | null;
  since: Instant | null;
  placeId: string | null;
  remedy: (Remedy & { label: string }) | null;
  /** The words for waving it off, where the answer may be something that the app cannot see. */
  waveOff: string | null;
}

/** What every kind of flag is worked out from. */
export interface Watch {
  records: Records;
  scope: BoardScope;
  role: Role;
  queued: Queued;
  now: Instant;
  /** The board's tasks that can still be worked on. */
  remaining: Task[];
}

export function flag(
  kind: FlagKind,
  cause: string,
  line: Pick<Flag, 'text'> & Partial<Omit<Flag, 'key' | 'kind'>>,
): Flag {
  const blank = { detail: null, since: null, placeId: null, remedy: null, waveOff: null };
  return { key: `${kind}/${cause}`, kind, ...blank, ...line };
}
