import { useState, type ReactElement } from 'react';
import { shiftToPlan } from '../../../domain/plan/shiftToPlan';
import { currentShift } from '../../../domain/shifts';
import { Hero } from '../../components/layout/Hero';
import { Screen } from '../../components/layout/Screen';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useShift } from '../../hooks/useShift';
import type { ScreenProps } from '../../navigation/routes';
import { ShiftPlan, type PlanSheet } from './plan/ShiftPlan';
import { ShiftChooser } from './ShiftChooser';
import { ShiftPending } from './ShiftPending';

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>): ReactElement {
  const now = useNow();
  const currentId = useRecords((records) => currentShift(records, now)?.id);
  const usualId = useRecords((records) => shiftToPlan(records, now)?.id);
  // With no shift chosen the screen follows the clock, but not from under an open sheet.
  const [open, setOpen] = useState<{ shiftId: string; sheet: PlanSheet }>();
  const chosen = useShift(open?.shiftId ?? route.params?.shiftId ?? usualId);
  const { shift, from } = chosen;

  function choose(shiftId = currentId): void {
    // A sheet goes unclosed if a new shift pattern deletes the shift under it.
    setOpen(undefined);
    navigation.setParams({ shiftId: shiftId === usualId ? undefined : shiftId });
  }

  const chooser = <ShiftChooser shift={shift} onChoose={choose} />;

  if (!shift) {
    return (
      <Screen width="full" hero={<Hero title="Plan" action={chooser} />}>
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
