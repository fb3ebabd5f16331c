import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { UnsavedContext } from '../components/form/useUnsaved';
import { DiscardDialog } from '../components/sheets/DiscardDialog';

/** Asks before its screen is closed, by a tab or any Back button, with something typed and not saved. */
export function LeaveGuard({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const [unsaved, setUnsaved] = useState(0);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved > 0, ({ data }) => setHeld(data.action));

  const count = useCallback(() => {
    setUnsaved((forms) => forms + 1);
    return () => setUnsaved((forms) => forms - 1);
  }, []);

  return (
    <UnsavedContext value={count}>
      {children}
      {held && <DiscardDialog onDiscard={() => navigation.dispatch(held)} onKeep={() => setHeld(null)} />}
    </UnsavedContext>
  );
}
