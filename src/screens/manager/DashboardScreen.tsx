import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Focus } from '../../../domain/board/filter';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { useDashboard } from '../../hooks/useHistory';
import { useMine } from '../../hooks/useMine';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { DashboardHero } from './dashboard/DashboardHero';
import { Figures } from './dashboard/Figures';
import { rangeOf, workingDate, type RangeChoice } from './dashboard/ranges';
import { StaleNotice } from './dashboard/StaleNotice';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactElement {
  const mine = useMine();
  const now = useNow();
  const today = useRecords((records) => workingDate(records, mine, now));
  const [choice, setChoice] = useState<RangeChoice>('week');
  const asked = rangeOf(choice, today);
  const read = useDashboard(asked, useIsFocused());
  const { data, error, noSignal, refetch } = read;
  const range = data ? { from: data.from, to: data.to } : asked;

  function openBoard(focus: Focus): void {
    navigation.navigate('ShiftBoard', { ...range, shiftId: data?.shifts.at(-1)?.shiftId, focus });
  }

  const hero = <DashboardHero choice={choice} range={range} today={today} onChoose={setChoice} />;

  return (
    <Screen width="full" hero={hero} onRefresh={refetch}>
      {!data && !error && <LoadingState label="Adding up the shifts…" />}
      {!data && !!error && (
        <ErrorState
          noSignal={noSignal}
          title={noSignal ? 'No signal' : 'The figures could not be loaded'}
          message={
            noSignal
              ? 'These dates have not been opened on this device. They load when signal returns.'
              : error
          }
          onRetry={refetch}
        />
      )}
      <StaleNotice read={read} now={now} />
      {data?.shifts.length === 0 && (
        <EmptyState
          icon="stats-chart"
          title="No completed shifts yet"
          message="A shift shows here once it is published and has begun, or something is recorded in it. Plan one, or choose other dates."
          action={{ label: 'Plan a shift', onPress: () => navigation.navigate('Plan') }}
        />
      )}
      {data && data.shifts.length > 0 && <Figures reply={data} onOpenBoard={openBoard} />}
    </Screen>
  );
}
