import type { ReactElement } from 'react';
import { addDays, formatDate, mineDate, mineTime } from '../../../domain/mineTime';
import type { Mine } from '../../../domain/records';
import { minutesBetween, type Instant } from '../../../domain/time';
import { formatDuration } from '../../../domain/words';
import { AppText } from '../AppText';
import { VStack } from '../layout/VStack';
import { ChipGroup } from './ChipGroup';
import type { FieldFrame } from './LabelledField';
import { Stepper } from './Stepper';
import { TextField } from './TextField';
import { NOW, readWhen, type When } from './when';

interface WhenFieldProps extends Omit<FieldFrame, 'hint'> {
  value: When;
  onChange: (when: When) => void;
  mine: Pick<Mine, 'utcOffsets'>;
  now: Instant;
  withDate?: boolean;
}

type Shortcut = 'now' | 'typed' | number;

const SHORTCUTS: { value: Shortcut; label: string }[] = [
  { value: 'now', label: 'Now' },
  { value: 10, label: '10 min ago' },
  { value: 'typed', label: 'At a time' },
];

/** Spelt out, so that a time that fell on the wrong day is seen before it is saved. */
function spellOut(mine: WhenFieldProps['mine'], at: Instant, now: Instant): string {
  const distance =
    at > now
      ? `in ${formatDuration(minutesBetween(now, at))}`
      : `${formatDuration(minutesBetween(at, now))} ago`;
  return `${formatDate(mineDate(mine, at))}, ${mineTime(mine, at)} at the mine · ${distance}`;
}

export function WhenField({
  label,
  error,
  value,
  onChange,
  mine,
  now,
  withDate,
}: WhenFieldProps): ReactElement {
  const at = readWhen(value, mine, now);
  const messages = { error, hint: at && value.kind !== 'now' ? spellOut(mine, at, now) : undefined };
  const typed = value.kind === 'typed' ? value : null;
  const date = typed?.date ?? mineDate(mine, at ?? now);

  function choose(shortcut: Shortcut): void {
    if (shortcut === 'now') onChange(NOW);
    else if (shortcut === 'typed') onChange(typed ?? { kind: 'typed', time: '', date: null });
    else onChange({ kind: 'ago', minutes: shortcut });
  }

  return (
    <VStack>
      <ChipGroup
        label={label}
        options={SHORTCUTS}
        value={value.kind === 'ago' ? value.minutes : value.kind}
        onChange={choose}
        {...(!typed && messages)}
      />
      {typed && (
        <TextField
          label="Time"
          aria-label={`${label}: time`}
          placeholder="Like 0630 or 18:45"
          inputMode="decimal"
          value={typed.time}
          onChangeText={(time) => onChange({ ...typed, time })}
          {...messages}
        />
      )}
      {typed && withDate && (
        <Stepper
          noun="day"
          previous={addDays(date, -1)}
          next={date < mineDate(mine, now) ? addDays(date, 1) : undefined}
          onChange={(day) => onChange({ ...typed, date: day })}
        >
          <AppText variant="strong" center>
            {formatDate(date)}
          </AppText>
        </Stepper>
      )}
    </VStack>
  );
}
