import type { Failure } from '../../../domain/wire';

const UNREACHED = {
  no_signal: 'No signal: the server could not be reached',
  timeout: 'The server did not answer within 15 seconds',
  intercepted: 'The network answered instead of the server; it may need a Wi-Fi sign-in',
} as const;

/** A call that failed, with a message that can be shown. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly failure: Failure,
    /** Null when the call never reached the server. */
    readonly status: number | null,
  ) {
    super(failure.message);
  }
}

export function unreached(code: keyof typeof UNREACHED): ApiError {
  return new ApiError({ code, message: UNREACHED[code] }, null);
}

export function isNoSignal(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function failureOf(error: unknown): Failure {
  if (error instanceof ApiError) return error.failure;
  return { code: 'device_error', message: 'Something went wrong on this device; check its free storage' };
}
