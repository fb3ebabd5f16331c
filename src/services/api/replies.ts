import * as v from 'valibot';
import { instantField } from '../../../domain/fields';
import type { DashboardReply } from '../../../domain/figures/dashboard';
import type { UnitTime } from '../../../domain/figures/unitTime';
import { ENTITIES, type RecordSet } from '../../../domain/records';
import type { Failure, PresenceReply, PullReply, PushReply, SessionReply } from '../../../domain/wire';
import type { HttpReply } from '../Services';

// These check what the device relies on to keep work safe. Whatever a newer server adds passes untouched.

export type Expected<T> = (reply: HttpReply) => reply is HttpReply & { body: T };

function shaped<T>(schema: v.GenericSchema): Expected<T> {
  return (reply): reply is HttpReply & { body: T } => v.is(schema, reply.body);
}

/** For a reply with nothing in it. The exact status tells it from a portal's page. */
export function bare(status: number): Expected<unknown> {
  return (reply): reply is HttpReply => reply.status === status;
}

function byEntity(item: v.GenericSchema): v.GenericSchema {
  return v.object(v.entriesFromList([...ENTITIES], v.optional(v.array(item))));
}

export const recordSchema = v.object({ id: v.string(), version: v.number() });
const changes = byEntity(recordSchema);

export const failureReply = shaped<Failure>(v.object({ code: v.string(), message: v.string() }));

export const sessionReply = shaped<SessionReply>(
  v.object({ token: v.string(), expiresAt: instantField, user: recordSchema }),
);

export const pushReply = shaped<PushReply>(
  v.object({
    results: v.array(
      v.variant('status', [
        v.object({ id: v.string(), status: v.literal('applied') }),
        v.object({ id: v.string(), status: v.picklist(['conflict', 'rejected']), reason: v.string() }),
      ]),
    ),
  }),
);

export const pullReply = shaped<PullReply>(
  v.object({
    changes,
    removed: byEntity(v.string()),
    cursor: v.string(),
    more: v.boolean(),
    reset: v.boolean(),
    serverTime: instantField,
  }),
);

export interface HistoryReply {
  changes: RecordSet;
  /** With one shift. */
  unitTimes?: Record<string, UnitTime>;
  /** With a page of an export. */
  next?: string | null;
}

export const historyReply = shaped<HistoryReply>(v.object({ changes }));
export const presenceReply = shaped<PresenceReply>(v.object({ lastHeard: v.object({}) }));
export const dashboardReply = shaped<DashboardReply>(v.object({ totals: v.object({}) }));
export const timedReply = shaped<{ serverTime: string }>(v.object({ serverTime: instantField }));
