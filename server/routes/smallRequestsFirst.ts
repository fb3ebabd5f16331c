import type { NextFunction, RequestHandler } from 'express';

/** A handful of taps. */
const SMALL_BYTES = 2048;
const LARGE_A_TURN = 3;

/** Takes large bodies a few to each turn of the event loop, so that a live tap overtakes a shift-end surge. */
export function smallRequestsFirst(): RequestHandler {
  const waiting: NextFunction[] = [];

  function admit(): void {
    const admitted = waiting.splice(0, LARGE_A_TURN);
    if (waiting.length > 0) setImmediate(admit);
    for (const next of admitted) next();
  }

  return ({ headers }, _response, next) => {
    if (Number(headers['content-length'] ?? 0) <= SMALL_BYTES) next();
    else if (waiting.push(next) === 1) setImmediate(admit);
  };
}
