import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { IconName } from '../../components/Icon';
import { useUser } from '../../hooks/useUser';
import type { Navigation } from '../../navigation/routes';

interface NotSetUpProps {
  icon: IconName;
  title: string;
  toManager: string;
  toSupervisor: string;
}

/** Stands in for something that is added in Mine Setup, and takes a Manager there. */
export function NotSetUp({ toManager, toSupervisor, ...state }: NotSetUpProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { role } = useUser();
  if (role !== 'manager') return <EmptyState {...state} message={toSupervisor} />;
  return (
    <EmptyState
      {...state}
      message={toManager}
      action={{ label: 'Open Mine Setup', onPress: () => navigation.navigate('MineSetup') }}
    />
  );
}
