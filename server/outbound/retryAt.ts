import { plus, type Instant } from '../../domain/time';

/** Five seconds after the first failure, doubling up to a longest wait. */
export function retryAt(now: Instant, tries: number, longestMs: number): Instant {
  return plus(now, Math.min(5000 * 2 ** (tries - 1), longestMs));
}
