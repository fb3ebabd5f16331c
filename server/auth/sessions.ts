import { randomUUID } from 'node:crypto';
import DataLoader from 'dataloader';
import type { User } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { DAY, HOUR, plus, type Instant } from '../../domain/time';
import type { Role } from '../../domain/vocabulary';
import type { SessionReply } from '../../domain/wire';
import type { Db } from '../db/database';
import { readRecords, withIds } from '../db/records';
import {
  addSession,
  addTokens,
  findBearers,
  redeemRefreshToken,
  type Bearer,
  type Session,
} from '../db/sessions';
import { Problem } from '../problems';
import type { Context } from '../services';
import type { SeenHead } from '../sync/Lane';
import { hashToken, newToken } from './secrets';

const TOKEN_LIFE = 12 * HOUR;
export const REFRESH_LIFE = 30 * DAY;

export interface Caller extends Session {
  role: Role;
  head: SeenHead;
}

async function issue(
  db: Db,
  sessionId: string,
  user: User,
  parent: Buffer | null,
  now: Instant,
): Promise<SessionReply> {
  const [token, refreshToken] = [newToken(), newToken()];
  const expiresAt = plus(now, TOKEN_LIFE);
  await addTokens(db, sessionId, {
    token: hashToken(token),
    expiresAt,
    refresh: hashToken(refreshToken),
    refreshExpiresAt: plus(now, REFRESH_LIFE),
    parent,
  });
  return { token, refreshToken, expiresAt, user, serverTime: now };
}

export function openSession(context: Context, user: User, email: string): Promise<SessionReply> {
  const sessionId = randomUUID();
  return context.db.transaction(async (db) => {
    await addSession(db, { sessionId, orgId: user.orgId, userId: user.id }, email);
    return issue(db, sessionId, user, null, context.now());
  });
}

/** With `userId`, a token of anyone else is refused and left as it was. */
export function renewSession(
  context: Context,
  refreshToken: string,
  userId?: string | null,
): Promise<SessionReply> {
  const hash = hashToken(refreshToken);
  return context.db.transaction(async (db) => {
    const session = await redeemRefreshToken(db, hash, context.now());
    const user =
      session && (await readRecords(db, session.orgId, withIds({ user: [session.userId] }))).user?.[0];
    if (!user || (userId && userId !== user.id)) throw new Problem('session_ended');
    return issue(db, session.sessionId, user, hash, context.now());
  });
}

/** Tokens that arrive together share one query, so that a surge does not queue everyone for the pool. */
export function bearerFinder({ db, now }: Pick<Context, 'db' | 'now'>): Context['findBearer'] {
  const loader = new DataLoader<Buffer, Bearer | undefined>((hashes) => findBearers(db, hashes, now()), {
    cache: false,
    batchScheduleFn: (send) => setImmediate(send),
  });
  return (token) => loader.load(hashToken(token));
}

/** Asks PostgreSQL every time, so a sign-out, deactivation or new role holds at once in every process. */
export async function authenticate({ findBearer }: Context, token: string | undefined): Promise<Caller> {
  const askedAt = performance.now();
  const bearer = token ? await findBearer(token) : undefined;
  if (!bearer) throw new Problem('unauthorized');
  const { seq, mark, ...caller } = bearer;
  return { ...caller, head: { seq, mark, askedAt } };
}

export function isMember(user: User | undefined): user is User {
  return user !== undefined && user.active && !user.invited;
}

/** The caller as these records know them, which may be more recent than their token's check. */
export function memberOf(records: Records, userId: string): User {
  const user = records.get('user', userId);
  if (!isMember(user)) throw new Problem('unauthorized');
  return user;
}
