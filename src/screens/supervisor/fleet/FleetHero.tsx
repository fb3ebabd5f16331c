import type { ReactElement } from 'react';
import {
  availabilityPct,
  sumUnitTimes,
  utilisationPct,
  type UnitTime,
} from '../../../../domain/figures/unitTime';
import type { Equipment } from '../../../../domain/records';
import { isOutOfService } from '../../../../domain/vocabulary';
import { formatNumber, formatPercent } from '../../../../domain/words';
import { Hero } from '../../../components/layout/Hero';
import type { Stat } from '../../../components/layout/StatStrip';
import { ShiftChooser } from '../ShiftChooser';
import type { ChosenShift } from '../useChosenShift';

interface FleetHeroProps {
  chosen: ChosenShift;
  units: readonly Equipment[];
  times: Record<string, UnitTime> | undefined;
}

export function FleetHero({ chosen, units, times = {} }: FleetHeroProps): ReactElement {
  const total = sumUnitTimes(Object.values(times));
  const out = units.filter((unit) => !unit.archived && isOutOfService(unit.status)).length;
  const stats: Stat[] = [
    {
      label: 'Down now',
      value: formatNumber(out),
      detail: `/ ${formatNumber(units.length)}`,
      tone: out > 0 ? 'brick' : undefined,
    },
    { label: 'Availability', value: formatPercent(availabilityPct(total)) },
    { label: 'Utilisation', value: formatPercent(utilisationPct(total)) },
  ];
  return (
    <Hero
      title="Fleet"
      action={<ShiftChooser shift={chosen.shift} onChoose={chosen.choose} />}
      stats={units.length > 0 ? stats : undefined}
    />
  );
}
