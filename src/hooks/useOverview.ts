import { useMemo } from 'react';
import type { Records } from '../../domain/RecordStore';
import type { Observable } from '../services/Observable';
import { Timer } from '../services/scheduling';
import type { Clock } from '../services/Services';
import { useShownRecords } from './ScreenActivity';
import { useDevice } from './useDevice';
import { useSelection } from './useSelection';

type Source<T> = Pick<Observable<T>, 'subscribe' | 'get'>;

const REST_MS = 700;

function resting<T>(clock: Clock, records: Source<Records>, select: (records: Records) => T): Source<T> {
  let seen = records.get();
  let selected = select(seen);
  let restedAt = 0;
  return {
    get: () => selected,
    subscribe(onChange) {
      const timer = new Timer(clock);
      function catchUp(): void {
        if (timer.isSet || seen === records.get()) return;
        timer.set(Math.max(0, restedAt - clock.uptime()), () => {
          restedAt = clock.uptime() + REST_MS;
          seen = records.get();
          selected = select(seen);
          onChange();
        });
      }
      catchUp();
      const unsubscribe = records.subscribe(catchUp);
      return () => {
        unsubscribe();
        timer.clear();
      };
    },
  };
}

const whole = <T>(selected: T): T => selected;

/**
 * `useRecords` for a selection that reads a whole shift: it runs in a task of its own, and rests between runs.
 * A new `select` runs at once, so wrap it in `useCallback`.
 */
export function useOverview<T>(select: (records: Records) => T, from?: Records): T {
  const { clock } = useDevice().context;
  const records = useShownRecords();
  const overview = useMemo(
    () => resting(clock, records, (latest) => select(from ?? latest)),
    [clock, records, select, from],
  );
  return useSelection<T, T>(overview, whole);
}
