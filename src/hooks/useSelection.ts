import { useState, useSyncExternalStore } from 'react';
import type { Observable } from '../services/Observable';
import { reuseEqual } from './reuseEqual';

type Select<S, T> = (source: S) => T;

function createSelection<S, T>(): (source: S, select: Select<S, T>) => T {
  let last: { source: S; select: Select<S, T>; result: T } | undefined;
  return (source, select) => {
    if (!last || last.source !== source || last.select !== select) {
      last = { source, select, result: reuseEqual(last?.result, select(source)) };
    }
    return last.result;
  };
}

/** Redraws its component only when what it selects changes in value. */
export function useSelection<S, T>(
  { subscribe, get }: Pick<Observable<S>, 'subscribe' | 'get'>,
  select: Select<S, T>,
): T {
  const [selection] = useState(createSelection<S, T>);
  return useSyncExternalStore(subscribe, () => selection(get(), select));
}
