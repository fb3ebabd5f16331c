import * as v from 'valibot';
import { idField, instantField } from './fields';
import type { AnyRecord, Entity, User } from './records';
import type { Writes } from './RecordStore';
import type { Instant } from './time';

export const pushItemSchema = v.object(
  {
    id: idField,
    entity: v.string('An item must name its entity'),
    recordId: idField,
    op: v.picklist(['create', 'update', 'delete'], 'An item must create, update or delete'),
    payload: v.nullish(v.unknown(), {}),
    baseVersion: v.nullish(v.number('baseVersion must be a number'), 0),
    createdAt: instantField,
  },
  (issue) => `An item must be an object with ${issue.expected === 'Object' ? 'its fields' : issue.expected}`,
);

/** An Outbox item as it is pushed. `createdAt` is the tap time. */
export type PushItem = v.InferOutput<typeof pushItemSchema>;

export type ConflictCode =
  | 'assignment_changed'
  | 'task_reassigned'
  | 'task_cancelled'
  | 'task_done'
  | 'task_corrected'
  | 'shift_closed';

export type RejectionCode =
  | 'invalid'
  | 'forbidden'
  | 'not_found'
  | 'duplicate'
  | 'has_tasks'
  | 'shift_closed'
  | 'needs_confirmation'
  | 'limit';

export type Verdict =
  | { status: 'applied' }
  | { status: 'conflict'; code: ConflictCode; reason: string }
  | { status: 'rejected'; code: RejectionCode; reason: string };

export type PushResult = Verdict & { id: string; record?: AnyRecord | null };

export interface PushRequest {
  items: PushItem[];
  /** Leaves `record` out of the results, for a device that pulls straight afterwards. */
  verdictsOnly?: boolean;
}

export interface PushReply {
  results: PushResult[];
  serverTime: Instant;
}

export interface PullReply extends Writes {
  cursor: string;
  more: boolean;
  reset: boolean;
  serverTime: Instant;
}

export type LiveEvent =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: `${Entity}.changed`; record: AnyRecord }
  | { type: `${Entity}.removed`; id: string };

export interface VerifyRequest {
  email: string;
  code: string;
  timeZone?: string;
  useCookie?: boolean;
  /** Answers a `choose_organization` failure, with the same code. */
  orgId?: string;
}

export interface SessionReply {
  token: string;
  /** Null when it travels as a cookie. */
  refreshToken: string | null;
  expiresAt: Instant;
  user: User;
  serverTime: Instant;
}

export interface Failure {
  code: string;
  message: string;
  /** With `choose_organization` (409): the organizations that invited this email. */
  organizations?: { id: string; name: string }[];
}

/** `GET /presence`: when each person's device last reached the server, by user id. */
export interface PresenceReply {
  lastHeard: Record<string, Instant>;
  serverTime: Instant;
}
