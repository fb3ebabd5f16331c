import * as v from 'valibot';
import { emailField } from '../../domain/fields';
import type { Instant } from '../../domain/time';
import type { HttpReply, HttpRequest } from '../../src/services/Services';
import { FakeFailure, parsed } from './FakeFailure';
import { FAKE_CODE, type FakeSignIn, type Member } from './FakeSignIn';
import { dashboard, shiftsIn, wholeShift, withContents, type Query } from './history';
import { push } from './push';

interface Call extends HttpRequest {
  query: Query;
  now: Instant;
  conflict: boolean;
}

const startRequest = v.object({ email: emailField });
const verifyRequest = v.object({
  email: emailField,
  code: v.string(),
  timeZone: v.optional(v.string(), 'UTC'),
});
const tokenRequest = v.optional(v.object({ refreshToken: v.optional(v.string()) }), {});

const NO_CONTENT = { status: 204, body: '' };
const ok = (body: unknown): HttpReply => ({ status: 200, body });

function authRoute(signIn: FakeSignIn, { path, body, token, now }: Call): HttpReply | undefined {
  switch (path) {
    case '/health':
      return NO_CONTENT;
    case '/auth/start':
      parsed(startRequest, body);
      return { status: 202, body: {} };
    case '/auth/verify': {
      const { email, code, timeZone } = parsed(verifyRequest, body);
      if (code !== FAKE_CODE)
        throw new FakeFailure(401, 'wrong_code', `The fake server's code is ${FAKE_CODE}`);
      return ok(signIn.session(signIn.admit(email, timeZone, now).user, now));
    }
    case '/auth/refresh': {
      const { refreshToken } = parsed(tokenRequest, body);
      const member = signIn.holderOf(refreshToken);
      if (!member) throw new FakeFailure(401, 'session_ended', 'Sign in again');
      return ok(signIn.session(member.user, now, refreshToken));
    }
    case '/auth/sign-out':
      signIn.signOut(token ?? parsed(tokenRequest, body).refreshToken);
      return NO_CONTENT;
    default:
      return undefined;
  }
}

function historyRoute({ organization: { records }, user }: Member, { path, query, now }: Call): unknown {
  if (user.role === 'operator')
    throw new FakeFailure(403, 'forbidden', 'That is for supervisors and managers');
  if (path === '/history/dashboard') return dashboard(records, query, now);
  if (path === '/history/shifts') return { changes: { shift: shiftsIn(records, query) } };
  if (path === '/history/records')
    return { changes: withContents(records, shiftsIn(records, query)), next: null };
  return wholeShift(records, path.replace('/history/shifts/', ''), now);
}

function memberRoute(member: Member | undefined, call: Call): HttpReply {
  if (!member) throw new FakeFailure(401, 'unauthorized', 'Sign in first');
  const { organization, user } = member;
  const { path, query, now } = call;
  organization.passTime(now);
  organization.lastHeard[user.id] = now;
  if (path === '/sync/push') return ok(push(member, call.body, now, call.conflict));
  if (path === '/sync/pull') return ok(organization.pull(user, query.since, now));
  if (path === '/presence') return ok({ lastHeard: organization.lastHeard, serverTime: now });
  if (path === '/push-token') return NO_CONTENT;
  if (path.startsWith('/history/')) return ok(historyRoute(member, call));
  throw new FakeFailure(404, 'not_found', 'There is no such route');
}

export function answer(signIn: FakeSignIn, request: HttpRequest, now: Instant, conflict: boolean): HttpReply {
  const [path = '', search] = request.path.split('?');
  const call = { ...request, path, query: Object.fromEntries(new URLSearchParams(search)), now, conflict };
  try {
    return authRoute(signIn, call) ?? memberRoute(signIn.holderOf(request.token), call);
  } catch (error) {
    if (!(error instanceof FakeFailure)) throw error;
    return { status: error.status, body: { code: error.code, message: error.message } };
  }
}
