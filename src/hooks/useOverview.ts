import { useCallback } from 'react';
import type { Records } from '../../domain/RecordStore';
import { throttled } from '../services/scheduling';
import { useDevice, useWorkspace } from './useDevice';
import { useSelection } from './useSelection';

const REST_MS = 700;

/** `useRecords` for a selection that reads a whole shift: it answers a change at once, then rests before the next. */
export function useOverview<T>(select: (records: Records) => T, from?: Records): T {
  const { clock } = useDevice().context;
  const { records } = useWorkspace().view;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const rested = throttled(clock, REST_MS, onChange);
      const unsubscribe = records.subscribe(rested.ask);
      return () => {
        unsubscribe();
        rested.stop();
      };
    },
    [clock, records],
  );
  return useSelection({ subscribe, get: () => from ?? records.get() }, select);
}
