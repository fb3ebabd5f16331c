import { useState, type ReactElement } from 'react';
import { currentShift } from '../../../domain/board/scope';
import { Hero } from '../../components/Hero';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useShift } from '../../hooks/useShift';
import type { ScreenProps } from '../../navigation/routes';
import { ShiftChooser } from './board/ShiftChooser';
import { ShiftPlan, type PlanSheet } from './plan/ShiftPlan';
import { ShiftPending } from './ShiftPending';

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>): ReactElement {
  const now = useNow();
  const currentId = useRecords((records) => currentShift(records, now)?.id);
  // With no shift chosen the screen follows the clock, but not from under an open sheet.
  const [open, setOpen] = useState<{ shiftId: string; sheet: PlanSheet }>();
  const chosen = useShift(open?.shiftId ?? route.params?.shiftId ?? currentId);
  const { shift, from } = chosen;
  const chooser = <ShiftChooser shift={shift} onChoose={(shiftId) => navigation.setParams({ shiftId })} />;

  if (!shift) {
    return (
      <Screen width="wide" hero={<Hero title="Plan">{chooser}</Hero>}>
        <ShiftPending chosen={chosen} />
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
