import type { Instant } from '../../domain/time';
import { useDevice } from './useDevice';

/** Reads the corrected time, for a handler. `useNow` is for drawing. */
export function useClock(): () => Instant {
  return useDevice().context.time.now;
}
