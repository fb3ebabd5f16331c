import * as v from 'valibot';
import { shiftUpdate } from '../../../../domain/payloads';
import { useWaitingFor } from '../../../hooks/useWaiting';

/** The device shows a shift as published at once, but no operator knows until the server does. */
export function usePublishQueued(shiftId: string): boolean {
  return useWaitingFor(shiftId).some(
    ({ payload }) => v.is(shiftUpdate, payload) && payload.action === 'publish',
  );
}
