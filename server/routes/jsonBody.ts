import express, { type RequestHandler } from 'express';
import { LIMITS } from '../../domain/limits';
import { Problem } from '../problems';

export function bodyTooLarge(): Problem {
  return new Problem('limit', { message: `A request can be at most ${LIMITS.bodyBytes / 2 ** 20} MB` });
}

/** The parser would refuse it too, but only after the whole of it had arrived. */
const refuseByLength: RequestHandler = ({ headers }, _response, next) =>
  next(Number(headers['content-length']) > LIMITS.bodyBytes ? bodyTooLarge() : undefined);

export const jsonBody = [refuseByLength, express.json({ limit: LIMITS.bodyBytes })];
