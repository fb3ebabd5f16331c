import { createContext, use, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Records } from '../../domain/RecordStore';
import { Observable } from '../services/Observable';
import { useWorkspace } from './useDevice';

const ShownContext = createContext<Observable<Records> | null>(null);
export const InViewContext = createContext(new Observable(true));

/** A screen that is out of view hears of no changes and no ticks until it is back, and so costs nothing. */
export function ScreenActivity({
  focused,
  children,
}: {
  focused: boolean;
  children: ReactNode;
}): ReactElement {
  const { records } = useWorkspace().view;
  const [shown] = useState(() => new Observable(records.get()));
  const [inView] = useState(() => new Observable(focused));
  useLayoutEffect(() => {
    inView.set(focused);
    if (!focused) return;
    const follow = (): void => shown.set(records.get());
    follow();
    return records.subscribe(follow);
  }, [focused, inView, records, shown]);
  return (
    <InViewContext value={inView}>
      <ShownContext value={shown}>{children}</ShownContext>
    </InViewContext>
  );
}

export function useShownRecords(): Observable<Records> {
  const { records } = useWorkspace().view;
  return use(ShownContext) ?? records;
}
