import { memo, useState, type ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import type { ShiftKpis } from '../../../../domain/figures/dashboard';
import { shiftName } from '../../../../domain/mineTime';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Stepper } from '../../../components/form/Stepper';
import { Grid } from '../../../components/layout/Grid';
import { HStack } from '../../../components/layout/HStack';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { VStack } from '../../../components/layout/VStack';
import { useMine } from '../../../hooks/useMine';
import { KPIS } from './kpis';
import { LineChart } from './LineChart';
import { shortDate, spansYears } from './ranges';

interface ShiftChartsProps {
  shifts: ShiftKpis[];
  /** How many of the shifts have ended. */
  ended: number;
}

/** A chart for each figure. They all spell out the same shift: the latest, until another is pointed at. */
export const ShiftCharts = memo(function ShiftCharts({
  shifts,
  ended,
}: ShiftChartsProps): ReactElement | null {
  const mine = useMine();
  const [chosenId, setChosenId] = useState<string>();
  const [first, last] = [shifts[0], shifts.at(-1)];
  if (!first || !last) return null;

  const marked = shifts.find(({ shiftId }) => shiftId === chosenId) ?? last;
  const index = shifts.indexOf(marked);
  const withYear = spansYears({ from: first.date, to: last.date });
  const name = dotted(shiftName(mine, marked), shortDate(marked.date, withYear));
  const mark = (shiftId: string | undefined): void =>
    setChosenId(shiftId === last.shiftId ? undefined : shiftId);

  const stepper = (
    <Stepper
      noun="shift"
      previous={shifts[index - 1]?.shiftId}
      next={shifts[index + 1]?.shiftId}
      onChange={mark}
    >
      <AppText variant="strong" center aria-live="polite">
        {name}
      </AppText>
    </Stepper>
  );
  return (
    <>
      <SectionHeading title="By shift" count={shifts.length} action={shifts.length > 1 && stepper} />
      <Grid narrowest={300}>
        {KPIS.map((kpi) => (
          <Card key={kpi.focus} grow label={`${kpi.title} by shift`}>
            <VStack gap={0}>
              <HStack wrap spread align="baseline">
                <AppText variant="strong">{kpi.title}</AppText>
                <AppText variant="heading" tone={kpi.tone}>
                  {kpi.format(marked)}
                </AppText>
              </HStack>
              <HStack wrap spread>
                <AppText variant="small" soft>
                  {dotted(name, index >= ended && 'so far')}
                </AppText>
                {!!kpi.planField && (
                  <AppText variant="small" soft>
                    Dashed: planned
                  </AppText>
                )}
              </HStack>
            </VStack>
            <LineChart
              kpi={kpi}
              shifts={shifts}
              ended={ended}
              marked={index}
              withYear={withYear}
              onMark={mark}
            />
          </Card>
        ))}
      </Grid>
    </>
  );
});
