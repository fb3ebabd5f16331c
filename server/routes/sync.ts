import { Router } from 'express';
import * as v from 'valibot';
import { LIMITS } from '../../domain/limits';
import type { PushReply } from '../../domain/wire';
import { parse, Problem } from '../problems';
import { pull } from '../sync/pull';
import { anyMember, type Backend } from './callers';

const ITEMS_RULE = 'Send the changes as a list named items';
const pushBody = v.object(
  {
    items: v.array(v.unknown(), ITEMS_RULE),
    verdictsOnly: v.nullish(v.boolean('verdictsOnly must be true or false'), false),
  },
  ITEMS_RULE,
);

export function syncRoutes(backend: Backend): Router {
  return Router()
    .post('/sync/push', async (request, response) => {
      const { orgId, userId } = await anyMember(backend, request);
      const push = parse(pushBody, request.body);
      if (push.items.length > LIMITS.pushItems) {
        throw new Problem('limit', { message: `A push can hold at most ${LIMITS.pushItems} items` });
      }
      const results = await backend.lanes.of(orgId).push({ ...push, authorId: userId });
      response.json({ results, serverTime: backend.now() } satisfies PushReply);
    })
    .get('/sync/pull', async (request, response) => {
      const caller = await anyMember(backend, request);
      const replica = await backend.lanes.of(caller.orgId).read(caller.head);
      response.json(await pull(backend, replica, caller, request.query.since));
    });
}
