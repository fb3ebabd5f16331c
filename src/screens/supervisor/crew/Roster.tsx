import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { inShiftOrder } from '../../../../domain/board/scope';
import { AppText } from '../../../components/AppText';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { useNow } from '../../../hooks/useNow';
import { useRecords } from '../../../hooks/useRecords';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { useUser } from '../../../hooks/useUser';
import type { Navigation } from '../../../navigation/routes';
import { Refusals } from '../Refusals';
import { RosterRow } from './RosterRow';

export function Roster({ top }: { top: ReactNode }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const now = useNow();
  const syncNow = useSyncNow();
  const isManager = useUser().role === 'manager';
  const hasCrews = useRecords((records) => records.all('crew').length > 0);
  const shifts = useRecords((records) =>
    inShiftOrder(records.all('shift').filter(({ endAt }) => endAt > now)),
  );
  return (
    <CardList
      narrowest={400}
      onRefresh={syncNow}
      items={hasCrews ? shifts : []}
      renderItem={(shift) => <RosterRow shift={shift} running={shift.startAt <= now} />}
    >
      {top}
      <Refusals entity="shift" />
      {hasCrews ? (
        <AppText soft>
          Give each coming shift its crew. Its people are then expected, and Plan offers them first.
        </AppText>
      ) : (
        <EmptyState
          icon="people"
          title="No crews yet"
          message={`${isManager ? 'Add' : 'Ask a Manager to add'} crews and their people in Mine Setup. Each shift can then be given one.`}
          action={
            isManager
              ? { label: 'Open Mine Setup', onPress: () => navigation.navigate('MineSetup') }
              : undefined
          }
        />
      )}
    </CardList>
  );
}
