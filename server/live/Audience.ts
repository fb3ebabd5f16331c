import type { WebSocket } from 'ws';
import { liveEvents, outgoingTo, splitForOperators, type News } from '../../domain/outgoing';
import type { Records } from '../../domain/RecordStore';
import type { Role } from '../../domain/vocabulary';
import { isMember } from '../auth/sessions';
import { idsOf } from '../db/records';
import type { Session } from '../db/sessions';

export const CLOSE = {
  stopping: 1001,
  tryAgain: 1013,
  badHello: 4400,
  signedOut: 4401,
  roleChanged: 4409,
} as const;

/** A socket this far behind is not being read. Its device catches up by pulling. */
const MOST_UNSENT_BYTES = 2 * 1024 * 1024;

export interface Subscriber extends Session {
  role: Role;
  tokenHash: Buffer;
  socket: WebSocket;
  missedPings: number;
}

export function sendFrame({ socket }: Subscriber, frame: string | Buffer): void {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

/** A viewer's events as JSON without the brackets, so that two lists join without being serialised again. */
function eventsFor(
  { userId, role }: Pick<Subscriber, 'userId' | 'role'>,
  news: News | undefined,
  records: Records,
): string {
  return news ? JSON.stringify(liveEvents(outgoingTo({ id: userId, role }, news, records))).slice(1, -1) : '';
}

function tellSupervisors(supervisors: Subscriber[], news: News, records: Records): void {
  const events = supervisors[0] && eventsFor(supervisors[0], news, records);
  if (!events) return;
  const frame = Buffer.from(`[${events}]`);
  for (const supervisor of supervisors) sendFrame(supervisor, frame);
}

function tellOperators(operators: Subscriber[], news: News, records: Records): void {
  if (operators.length === 0) return;
  const { common, own } = splitForOperators(news, records);
  // The common part differs only for someone whose own user record, with its email, is in it.
  const named = new Set(idsOf(common.changes.user));
  const forAnyone = eventsFor({ userId: '', role: 'operator' }, common, records);
  const frame = Buffer.from(`[${forAnyone}]`);
  for (const operator of operators) {
    const shared = named.has(operator.userId) ? eventsFor(operator, common, records) : forAnyone;
    const theirs = eventsFor(operator, own.get(operator.userId), records);
    if (theirs || shared !== forAnyone) sendFrame(operator, `[${[shared, theirs].filter(Boolean).join()}]`);
    else if (shared) sendFrame(operator, frame);
  }
}

/** The signed-in sockets of this process, by organization. */
export class Audience {
  private readonly byOrg = new Map<string, Set<Subscriber>>();

  orgIds(): string[] {
    return Array.from(this.byOrg.keys());
  }

  of(orgId: string): Subscriber[] {
    return Array.from(this.byOrg.get(orgId) ?? []);
  }

  add(subscriber: Subscriber): void {
    const { orgId, socket } = subscriber;
    this.byOrg.set(orgId, (this.byOrg.get(orgId) ?? new Set<Subscriber>()).add(subscriber));
    socket.once('close', () => this.remove(subscriber));
  }

  dismiss(orgId: string, code: number, which: (subscriber: Subscriber) => boolean = () => true): void {
    for (const subscriber of this.of(orgId).filter(which)) {
      this.remove(subscriber);
      subscriber.socket.close(code);
    }
  }

  tell(orgId: string, news: News, records: Records): void {
    if (news.changes.user ?? news.removed.user) {
      this.dismiss(orgId, CLOSE.signedOut, ({ userId }) => !isMember(records.get('user', userId)));
      this.dismiss(
        orgId,
        CLOSE.roleChanged,
        ({ userId, role }) => records.get('user', userId)?.role !== role,
      );
    }
    const subscribers = this.of(orgId);
    tellSupervisors(
      subscribers.filter(({ role }) => role !== 'operator'),
      news,
      records,
    );
    tellOperators(
      subscribers.filter(({ role }) => role === 'operator'),
      news,
      records,
    );
  }

  private remove(subscriber: Subscriber): void {
    const subscribers = this.byOrg.get(subscriber.orgId);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.byOrg.delete(subscriber.orgId);
  }
}
