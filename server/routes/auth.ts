import { parse as parseCookies } from 'cookie';
import { Router, type CookieOptions, type Request, type Response } from 'express';
import * as v from 'valibot';
import type { SessionReply } from '../../domain/wire';
import { hashToken } from '../auth/secrets';
import { REFRESH_LIFE, renewSession } from '../auth/sessions';
import { endSession, sessionIdOf } from '../db/sessions';
import { parse, Problem } from '../problems';
import { bearerOf, type Backend } from './callers';

const COOKIE = 'caplamp_refresh';
const LONGEST_ADDRESS = 64;

const startBody = v.object({ email: v.unknown() }, 'Enter an email address');
const verifyBody = v.object(
  { useCookie: v.nullish(v.boolean('useCookie must be true or false')) },
  'Send an email address and its code',
);
const sessionBody = v.nullish(
  v.object({
    refreshToken: v.nullish(v.string('A refresh token must be text')),
    userId: v.nullish(v.string('userId must be text')),
  }),
  {},
);

function cookieOf(request: Request): string | undefined {
  return parseCookies(request.headers.cookie ?? '')[COOKIE];
}

export function authRoutes(backend: Backend, isHttps: boolean): Router {
  const cookieOptions = (request: Request): CookieOptions => ({
    httpOnly: true,
    sameSite: 'strict',
    secure: isHttps || request.secure,
    path: '/auth',
  });

  function sendSession(response: Response, session: SessionReply, asCookie: boolean): void {
    if (asCookie)
      response.cookie(COOKIE, session.refreshToken, { ...cookieOptions(response.req), maxAge: REFRESH_LIFE });
    response.json(asCookie ? { ...session, refreshToken: null } : session);
  }

  return Router()
    .post('/auth/start', async (request, response) => {
      const address = (request.ip ?? '').slice(0, LONGEST_ADDRESS);
      await backend.signIn.start(parse(startBody, request.body).email, address);
      response.status(202).json({});
    })
    .post('/auth/verify', async (request, response) => {
      const { useCookie } = parse(verifyBody, request.body);
      sendSession(response, await backend.signIn.verify(request.body), useCookie ?? false);
    })
    .post('/auth/refresh', async (request, response) => {
      const { refreshToken, userId } = parse(sessionBody, request.body);
      const secret = refreshToken ?? cookieOf(request);
      if (!secret) throw new Problem('session_ended');
      sendSession(response, await renewSession(backend, secret, userId), !refreshToken);
    })
    .post('/auth/sign-out', async (request, response) => {
      const cookie = cookieOf(request);
      const secret = parse(sessionBody, request.body).refreshToken ?? bearerOf(request) ?? cookie;
      if (!secret) throw new Problem('unauthorized');
      const sessionId = await sessionIdOf(backend.db, hashToken(secret));
      if (sessionId) await endSession(backend.db, sessionId);
      // A sign-out made offline may arrive after someone else has signed in to the same browser.
      const isAnothers = cookie && (await sessionIdOf(backend.db, hashToken(cookie)));
      if (!isAnothers) response.clearCookie(COOKIE, cookieOptions(request));
      response.status(204).end();
    });
}
