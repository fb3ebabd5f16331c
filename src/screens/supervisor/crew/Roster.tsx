import type { ReactElement, ReactNode } from 'react';
import { inShiftOrder } from '../../../../domain/shifts';
import { AppText } from '../../../components/AppText';
import { CardList } from '../../../components/layout/CardList';
import { useNow } from '../../../hooks/useNow';
import { useRecords } from '../../../hooks/useRecords';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { NotSetUp } from '../NotSetUp';
import { Refusals } from '../Refusals';
import { RosterRow } from './RosterRow';

export function Roster({ top }: { top: ReactNode }): ReactElement {
  const now = useNow();
  const syncNow = useSyncNow();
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
        <NotSetUp
          icon="people"
          title="No crews yet"
          toManager="Add crews and their people in Mine Setup. Each shift can then be given one."
          toSupervisor="Ask a Manager to add crews and their people in Mine Setup. Each shift can then be given one."
        />
      )}
    </CardList>
  );
}
