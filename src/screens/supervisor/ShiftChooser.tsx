import { memo, useState, type ReactElement } from 'react';
import type { DateRange } from '../../../domain/figures/dateRange';
import { addDays, mineDate } from '../../../domain/mineTime';
import type { Shift } from '../../../domain/records';
import { currentShift } from '../../../domain/shifts';
import { Button } from '../../components/Button';
import { Callout } from '../../components/feedback/Callout';
import { HStack } from '../../components/layout/HStack';
import { ShiftPicker } from '../../components/mine/ShiftPicker';
import { useOlderShifts } from '../../hooks/useHistory';
import { useMine } from '../../hooks/useMine';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';

interface ShiftChooserProps {
  shift: Shift | undefined;
  /** Offers only the shifts of these dates. */
  range?: DateRange;
  /** The running shift comes as `undefined`, so that the screen goes on following the clock. */
  onChoose: (shiftId: string | undefined) => void;
}

const WEEK = 7;

/** Chooses a shift of any age: those that the device holds at once, and older ones from the server. */
export const ShiftChooser = memo(function ShiftChooser({
  shift,
  range,
  onChoose,
}: ShiftChooserProps): ReactElement {
  const mine = useMine();
  const now = useNow();
  const held = useRecords((records) => records.all('shift'));
  const currentId = useRecords((records) => currentShift(records, now)?.id);
  const [pagedTo, setPagedTo] = useState<string>();

  const isOldest = shift && !held.some(({ startAt }) => startAt < shift.startAt);
  const around = pagedTo ?? (isOldest ? shift.date : undefined);
  const older = useOlderShifts(
    range ?? (around ? { from: addDays(around, -WEEK), to: addDays(around, WEEK) } : null),
  );
  // Until an old shift's neighbours arrive, "Next shift" would leap to yesterday.
  const offered = isOldest && older.loading ? [] : held;
  const inRange = offered.filter(({ date }) => !range || (date >= range.from && date <= range.to));
  const shifts = new Map(
    [...(older.data ?? []), ...inRange, ...(shift ? [shift] : [])].map((each) => [each.id, each]),
  );

  function choose(shiftId: string): void {
    setPagedTo(undefined);
    onChoose(shiftId === currentId ? undefined : shiftId);
  }

  const pageBack = (days: number): void => setPagedTo(addDays(around ?? mineDate(mine, now), -days));
  const footer = (
    <>
      {!!older.error && (
        <Callout
          tone="ochre"
          message={older.noSignal ? 'Older shifts need signal.' : older.error}
          action={{ label: 'Try again', onPress: older.refetch }}
        />
      )}
      {!!pagedTo && older.data?.length === 0 && <Callout message="The mine has no shifts that far back." />}
      {!range && (
        <HStack wrap>
          <Button
            grow
            kind="outline"
            label="Older shifts"
            busy={older.loading}
            onPress={() => pageBack(WEEK)}
          />
          {!!around && <Button grow kind="outline" label="A month older" onPress={() => pageBack(30)} />}
        </HStack>
      )}
    </>
  );

  return (
    <ShiftPicker
      shifts={Array.from(shifts.values())}
      mine={mine}
      now={now}
      value={shift?.id}
      onChange={choose}
      listFooter={(!range || older.error) && footer}
    />
  );
});
