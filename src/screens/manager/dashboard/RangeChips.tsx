import { useState, type ReactElement } from 'react';
import type { DateRange } from '../../../../domain/figures/dateRange';
import { ChipGroup } from '../../../components/ChipGroup';
import { PRESETS, type RangeChoice } from './ranges';
import { RangeSheet } from './RangeSheet';

interface RangeChipsProps {
  choice: RangeChoice;
  /** The dates on screen, which the calendar opens on. */
  shown: DateRange;
  onChoose: (choice: RangeChoice) => void;
}

const OPTIONS = [...PRESETS, { value: 'dates', label: 'Choose dates', icon: 'calendar-outline' }] as const;

export function RangeChips({ choice, shown, onChoose }: RangeChipsProps): ReactElement {
  const [editing, setEditing] = useState<DateRange>();
  return (
    <>
      <ChipGroup
        label="Date range"
        hideLabel
        options={OPTIONS}
        value={typeof choice === 'object' ? 'dates' : choice}
        onChange={(value) => (value === 'dates' ? setEditing(shown) : onChoose(value))}
      />
      {editing && <RangeSheet range={editing} onChoose={onChoose} onClose={() => setEditing(undefined)} />}
    </>
  );
}
