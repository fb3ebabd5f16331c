import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate, shiftName, shiftTimes } from '../../../domain/mineTime';
import type { Mine, Shift } from '../../../domain/records';
import { inShiftOrder, shiftStateAt } from '../../../domain/shifts';
import type { Instant } from '../../../domain/time';
import { label } from '../../../domain/words';
import { space } from '../../theme/theme';
import { AppText } from '../AppText';
import { Chooser, type Choice } from '../form/Chooser';
import { Stepper } from '../form/Stepper';
import { Icon } from '../Icon';
import { HStack } from '../layout/HStack';
import { Sheet } from '../sheets/Sheet';
import { Tappable } from '../Tappable';
import { statusLook } from './statusLooks';

interface ShiftPickerProps {
  shifts: readonly Shift[];
  mine: Mine;
  value: string | undefined;
  onChange: (shiftId: string) => void;
  now: Instant;
  /** Goes under the list, to fetch older shifts. */
  listFooter?: ReactNode;
}

function titleOf(mine: Mine, shift: Shift): string {
  return `${shiftName(mine, shift)} · ${formatDate(shift.date)}`;
}

function timesOf(mine: Mine, shift: Shift, now: Instant): string {
  return `${shiftTimes(mine, shift)}${shift.startAt <= now && now < shift.endAt ? ' · now' : ''}`;
}

export function shiftChoice(mine: Mine, shift: Shift, now: Instant): Choice {
  const state = shiftStateAt(shift, now);
  return {
    id: shift.id,
    title: titleOf(mine, shift),
    reason: `${timesOf(mine, shift, now)} · ${label(state)}`,
    ...statusLook(state),
  };
}

export function ShiftPicker({
  shifts,
  mine,
  value,
  onChange,
  now,
  listFooter,
}: ShiftPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const inOrder = inShiftOrder(shifts);
  const index = inOrder.findIndex((shift) => shift.id === value);
  const shift = inOrder[index];
  const title = shift ? titleOf(mine, shift) : 'Choose a shift';

  function choose(shiftId: string): void {
    setOpen(false);
    onChange(shiftId);
  }

  return (
    <Stepper noun="shift" previous={inOrder[index - 1]?.id} next={inOrder[index + 1]?.id} onChange={onChange}>
      <Tappable
        label={`Shift: ${title}`}
        expanded={open}
        onPress={() => setOpen(true)}
        style={styles.current}
      >
        <AppText variant="strong" center>
          {title}
        </AppText>
        <HStack gap={4}>
          {shift && (
            <AppText variant="small" soft center>
              {timesOf(mine, shift, now)}
            </AppText>
          )}
          <Icon name="chevron-down" size={14} soft />
        </HStack>
      </Tappable>
      {open && (
        <Sheet title="Choose a shift" footer={listFooter} onClose={() => setOpen(false)}>
          <Chooser
            label="Shifts"
            choices={inOrder.map((each) => shiftChoice(mine, each, now))}
            value={value ?? null}
            emptyText="There are no shifts yet."
            onChoose={choose}
          />
        </Sheet>
      )}
    </Stepper>
  );
}

const styles = StyleSheet.create({
  current: { alignItems: 'center', justifyContent: 'center', padding: space[4] },
});
