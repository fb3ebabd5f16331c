import { useCallback } from 'react';
import type { Records } from '../../domain/RecordStore';
import { Timer } from '../services/scheduling';
import { useDevice, useWorkspace } from './useDevice';
import { useSelection } from './useSelection';

const REST_MS = 700;

/** `useRecords` for a selection that reads a whole shift: it runs in a task of its own, and rests between runs. */
export function useOverview<T>(select: (records: Records) => T, from?: Records): T {
  const { clock } = useDevice().context;
  const { records } = useWorkspace().view;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = new Timer(clock);
      let restedAt = 0;
      const unsubscribe = records.subscribe(() => {
        if (timer.isSet) return;
        timer.set(Math.max(0, restedAt - clock.uptime()), () => {
          restedAt = clock.uptime() + REST_MS;
          onChange();
        });
      });
      return () => {
        unsubscribe();
        timer.clear();
      };
    },
    [clock, records],
  );
  return useSelection({ subscribe, get: () => from ?? records.get() }, select);
}
