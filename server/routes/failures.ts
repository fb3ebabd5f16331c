import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import * as v from 'valibot';
import { DatabaseUnavailable } from '../db/database';
import { Problem } from '../problems';
import { bodyTooLarge } from './jsonBody';

/** How Express and its body parser mark a request that they refuse. */
const refusal = v.object({ status: v.pipe(v.number(), v.minValue(400), v.maxValue(499)) });

function problemOf(err: unknown, log: Logger): Problem {
  if (err instanceof Problem) return err;
  if (v.is(refusal, err)) {
    if (err.status === 413) return bodyTooLarge();
    return new Problem(err.status === 404 ? 'not_found' : 'invalid');
  }
  log.error({ err }, 'A request failed');
  return new Problem(err instanceof DatabaseUnavailable ? 'unavailable' : 'server_error');
}

export function notFound(): never {
  throw new Problem('not_found');
}

export function answerFailures(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, body } = problemOf(error, log.child({ method: request.method, path: request.path }));
    // A file that fails late has already set its own type, and perhaps a year's caching.
    response.status(status).type('json').set('Cache-Control', 'no-store').json(body);
  };
}
