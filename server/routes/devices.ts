import { Router } from 'express';
import * as v from 'valibot';
import type { PresenceReply } from '../../domain/wire';
import { setPushToken } from '../db/noticePushes';
import { parse } from '../problems';
import { anyMember, supervisorOrManager, type Backend } from './callers';

const TOKEN_RULE = 'A device token must be 1 to 2,048 characters of ASCII, with no spaces';
const pushTokenBody = v.object(
  {
    token: v.pipe(v.string(TOKEN_RULE), v.regex(/^[!-~]{1,2048}$/, TOKEN_RULE)),
    platform: v.picklist(['ios', 'android'], 'The platform must be ios or android'),
  },
  'Send a device token and its platform',
);

export function deviceRoutes(backend: Backend): Router {
  return Router()
    .put('/push-token', async (request, response) => {
      const { sessionId } = await anyMember(backend, request);
      await setPushToken(backend.db, sessionId, parse(pushTokenBody, request.body));
      response.status(204).end();
    })
    .get('/presence', async (request, response) => {
      const { orgId } = await supervisorOrManager(backend, request);
      const lastHeard = await backend.presence.of(orgId);
      response.json({ lastHeard, serverTime: backend.now() } satisfies PresenceReply);
    });
}
