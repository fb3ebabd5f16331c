import { createContext, use, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Records } from '../../domain/RecordStore';
import { Observable } from '../services/Observable';
import { useWorkspace } from './useDevice';

const ShownContext = createContext<Observable<Records> | null>(null);

/** A screen that is out of view is told of no changes until it is back, so that it costs nothing meanwhile. */
export function RecordsInView({ inView, children }: { inView: boolean; children: ReactNode }): ReactElement {
  const { records } = useWorkspace().view;
  const [shown] = useState(() => new Observable(records.get()));
  useLayoutEffect(() => {
    if (!inView) return;
    const follow = (): void => shown.set(records.get());
    follow();
    return records.subscribe(follow);
  }, [inView, records, shown]);
  return <ShownContext value={shown}>{children}</ShownContext>;
}

export function useShownRecords(): Observable<Records> {
  const { records } = useWorkspace().view;
  return use(ShownContext) ?? records;
}
