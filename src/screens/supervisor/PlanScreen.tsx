import { useState, type ReactElement } from 'react';
import { currentShift } from '../../../domain/board/scope';
import { ErrorState } from '../../components/ErrorState';
import { Hero } from '../../components/Hero';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { ShiftChooser } from './board/ShiftChooser';
import { ShiftPlan, type PlanSheet } from './plan/ShiftPlan';
import { useShift } from './plan/useShift';

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>): ReactElement {
  const now = useNow();
  const currentId = useRecords((records) => currentShift(records, now)?.id);
  // With no shift chosen the screen follows the clock, but not from under an open sheet.
  const [open, setOpen] = useState<{ shiftId: string; sheet: PlanSheet }>();
  const { shift, from, error, refetch } = useShift(open?.shiftId ?? route.params?.shiftId ?? currentId);
  const chooser = <ShiftChooser shift={shift} onChoose={(shiftId) => navigation.setParams({ shiftId })} />;

  if (!shift) {
    return (
      <Screen width="wide" hero={<Hero title="Plan">{chooser}</Hero>}>
        {error ? (
          <ErrorState title="That shift cannot be shown" message={error} onRetry={refetch} />
        ) : (
          <LoadingState label="Loading the shift" />
        )}
      </Screen>
    );
  }
  return (
    <ShiftPlan
      shift={shift}
      from={from}
      chooser={chooser}
      sheet={open?.sheet}
      onSheet={(sheet) => setOpen(sheet && { shiftId: shift.id, sheet })}
    />
  );
}
