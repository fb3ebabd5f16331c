import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Records } from '../../domain/RecordStore';
import { Observable } from '../services/Observable';
import { overviewOf, type Steps } from './overview';
import { useShownRecords } from './ScreenActivity';
import { useDevice } from './useDevice';
import { useSelection } from './useSelection';

const whole = <T>(selected: T): T => selected;

/** `useOverview` for a selection that is too long for one task, and runs again when `tick` changes. */
export function useOverviewInSteps<T>(
  select: (records: Records) => Steps<T>,
  tick: unknown,
  from?: Records,
): T {
  const { clock } = useDevice().context;
  const records = useShownRecords();
  const [ticks] = useState(() => new Observable(tick));
  useEffect(() => ticks.set(tick), [ticks, tick]);
  const overview = useMemo(
    () => overviewOf(clock, [records, ticks], () => select(from ?? records.get())),
    [clock, records, ticks, select, from],
  );
  return useSelection<T, T>(overview, whole);
}

/**
 * `useRecords` for a selection that reads a whole shift: it runs in a task of its own, and rests between runs.
 * A new `select` runs at once, so wrap it in `useCallback`.
 */
export function useOverview<T>(select: (records: Records) => T, from?: Records): T {
  const thenDraw = useCallback(
    function* (records: Records): Steps<T> {
      const selected = select(records);
      yield;
      return selected;
    },
    [select],
  );
  return useOverviewInSteps(thenDraw, null, from);
}
