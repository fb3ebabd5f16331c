import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardDialog } from '../../components/DiscardDialog';

/** Asks before its screen is closed with something typed and not saved. */
export function LeaveGuard({ dirty }: { dirty: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty, ({ data }) => setHeld(data.action));
  return held && <DiscardDialog onDiscard={() => navigation.dispatch(held)} onKeep={() => setHeld(null)} />;
}
