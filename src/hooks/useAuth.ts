import { useMemo } from 'react';
import type { Failure } from '../../domain/wire';
import { ApiError, failureOf } from '../services/api/ApiError';
import type { SignIn } from '../services/auth/Auth';
import { useDevice } from './useDevice';

export type AuthResult = { ok: true } | ({ ok: false } & Failure);

interface AuthActions {
  requestCode: (email: string) => Promise<AuthResult>;
  /** A `choose_organization` failure lists the invitations. Call again with one's `orgId`. */
  verify: (signIn: SignIn) => Promise<AuthResult>;
  signOut: () => Promise<AuthResult>;
  leaveOrganization: () => Promise<AuthResult>;
  deleteOrganization: () => Promise<AuthResult>;
}

export function useAuth(): AuthActions {
  const device = useDevice();
  return useMemo(() => {
    const resultOf = (action: Promise<void>): Promise<AuthResult> =>
      action.then(
        () => ({ ok: true }),
        (error: unknown) => {
          if (!(error instanceof ApiError)) device.context.crashReporter.report(error, 'Session');
          return { ...failureOf(error), ok: false };
        },
      );
    return {
      requestCode: (email) => resultOf(device.auth.requestCode(email)),
      verify: (signIn) => resultOf(device.auth.verify(signIn)),
      signOut: () => resultOf(device.auth.end('signedOut')),
      leaveOrganization: () => resultOf(device.depart('leave')),
      deleteOrganization: () => resultOf(device.depart('deleteOrganization')),
    };
  }, [device]);
}
