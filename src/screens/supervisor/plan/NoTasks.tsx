import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useUser } from '../../../hooks/useUser';
import type { Navigation } from '../../../navigation/routes';

export function NoTasks({ closed, hasPlace }: { closed: boolean; hasPlace: boolean }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const isManager = useUser().role === 'manager';
  if (closed) {
    return <EmptyState icon="calendar" title="Nothing was planned" message="Choose a later shift to plan." />;
  }
  if (hasPlace) {
    return (
      <EmptyState
        icon="calendar"
        title="No tasks yet"
        message="Add this shift’s tasks. Operators see them once you publish."
      />
    );
  }
  return (
    <EmptyState
      icon="location"
      title="No working places yet"
      message={`Every task needs one. ${isManager ? 'Add them' : 'Ask a Manager to add them'} in Mine Setup.`}
      action={
        isManager ? { label: 'Open Mine Setup', onPress: () => navigation.navigate('MineSetup') } : undefined
      }
    />
  );
}
