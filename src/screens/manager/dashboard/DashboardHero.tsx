import { useState, type ReactElement } from 'react';
import { openingRange, type DateRange } from '../../../../domain/figures/dateRange';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/form/ChipGroup';
import { IconButton } from '../../../components/IconButton';
import { Hero } from '../../../components/layout/Hero';
import { HStack } from '../../../components/layout/HStack';
import { useWide } from '../../../theme/theme';
import { ExportSheet } from './ExportSheet';
import { formatRange, PRESETS, type RangeChoice } from './ranges';
import { RangeSheet } from './RangeSheet';

interface DashboardHeroProps {
  choice: RangeChoice;
  /** Null until the server has said which seven days the Dashboard opens on. */
  range: DateRange | null;
  today: string;
  onChoose: (choice: RangeChoice) => void;
}

export function DashboardHero({ choice, range, today, onChoose }: DashboardHeroProps): ReactElement {
  const wide = useWide();
  const [sheet, setSheet] = useState<'dates' | 'export'>();
  const close = (): void => setSheet(undefined);
  const dates = range ?? openingRange(today);
  const Action = wide ? Button : IconButton;
  const presets = (
    <ChipGroup
      label="Date range"
      hideLabel
      scroll={!wide}
      options={PRESETS}
      value={typeof choice === 'object' ? null : choice}
      onChange={onChoose}
    />
  );
  return (
    <Hero
      title="Dashboard"
      subtitle={range ? formatRange(range) : 'The last 7 days'}
      action={
        <HStack wrap>
          {wide && presets}
          <Action
            kind="outline"
            icon="calendar-outline"
            label="Choose dates"
            onPress={() => setSheet('dates')}
          />
          <Action kind="outline" icon="download-outline" label="Export" onPress={() => setSheet('export')} />
        </HStack>
      }
    >
      {!wide && presets}
      {sheet === 'dates' && <RangeSheet range={dates} onChoose={onChoose} onClose={close} />}
      {sheet === 'export' && <ExportSheet range={dates} onClose={close} />}
    </Hero>
  );
}
