import { useSyncExternalStore } from 'react';
import type { Observable } from '../services/Observable';

export function useObservable<T>({ subscribe, get }: Pick<Observable<T>, 'subscribe' | 'get'>): T {
  return useSyncExternalStore(subscribe, get);
}
