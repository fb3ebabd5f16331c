import type { ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import type { DelayTotal } from '../../../../domain/figures/shiftFigures';
import { sumOf } from '../../../../domain/figures/sums';
import { percent } from '../../../../domain/figures/unitTime';
import { counted, formatNumber, formatPercent, label } from '../../../../domain/words';
import { delayIcon } from '../../../components/icons';
import { BarRow } from './BarRow';
import { Breakdown } from './Breakdown';

function minutesOf(delays: readonly DelayTotal[]): number {
  return sumOf(delays, ({ minutes }) => minutes);
}

function formatMinutes(minutes: number): string {
  return minutes < 1 ? 'under 1 min' : `${formatNumber(minutes, 0)} min`;
}

export function DelayPareto({ pareto }: { pareto: DelayTotal[] }): ReactElement {
  const total = minutesOf(pareto);
  const delays = counted(
    sumOf(pareto, ({ count }) => count),
    'delay',
  );
  return (
    <Breakdown
      title="Delay Pareto"
      summary={`${delays} took ${total < 120 ? formatMinutes(total) : `${formatNumber(total / 60, 1)} h`}. The pale bar is the cumulative share.`}
      whenEmpty="No delays were reported in these shifts."
    >
      {pareto.map(({ category, minutes, count }, rank) => {
        const cumulative = percent(minutesOf(pareto.slice(0, rank + 1)), total);
        return (
          <BarRow
            key={category}
            icon={delayIcon(category)}
            title={label(category)}
            detail={dotted(
              counted(count, 'delay'),
              cumulative !== null && `${formatPercent(cumulative)} cumulative`,
            )}
            value={formatMinutes(minutes)}
            tone="brick"
            bars={[{ to: percent(minutes, total) }, { to: cumulative, pale: true }]}
          />
        );
      })}
    </Breakdown>
  );
}
