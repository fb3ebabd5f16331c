import * as v from 'valibot';
import type { Failure } from '../domain/wire';

const PROBLEMS = {
  invalid: [400, 'The request could not be read'],
  unauthorized: [401, 'Sign in to continue'],
  wrong_code: [401, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  session_ended: [401, 'Your session has ended. Sign in again.'],
  forbidden: [403, 'Only supervisors and managers can see this'],
  signup_closed: [403, 'This email has not been invited. Ask your manager for an invitation.'],
  not_found: [404, 'There is nothing at this address'],
  choose_organization: [409, 'More than one mine has invited you. Choose which to join.'],
  limit: [413, 'The request is too large'],
  too_many_codes: [429, 'Too many sign-in codes were asked for'],
  server_error: [500, 'Something went wrong on the server. Try again.'],
  mail_failed: [503, 'The mail with your code could not be sent. Try again in a few minutes.'],
  unavailable: [503, 'The server cannot reach its database. Try again shortly.'],
} as const;

/** A refusal that the caller is told about as it stands. */
export class Problem extends Error {
  readonly status: number;
  readonly body: Failure;

  constructor(code: keyof typeof PROBLEMS, details?: Partial<Omit<Failure, 'code'>>) {
    const [status, message] = PROBLEMS[code];
    super(details?.message ?? message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export function parse<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new Problem('invalid', { message: result.issues[0].message });
  return result.output;
}
