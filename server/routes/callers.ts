import type { Request } from 'express';
import { authenticate, type Caller } from '../auth/sessions';
import type { SignIn } from '../auth/signIn';
import type { Presence } from '../live/Presence';
import { Problem } from '../problems';
import type { Context } from '../services';
import type { Lanes } from '../sync/Lanes';

/** What routes delegate to. */
export interface Backend extends Context {
  lanes: Lanes;
  presence: Presence;
  signIn: SignIn;
}

export function bearerOf(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export async function anyMember(backend: Backend, request: Request): Promise<Caller> {
  const caller = await authenticate(backend, bearerOf(request));
  backend.presence.note(caller);
  return caller;
}

export async function supervisorOrManager(backend: Backend, request: Request): Promise<Caller> {
  const caller = await anyMember(backend, request);
  if (caller.role === 'operator') throw new Problem('forbidden');
  return caller;
}
