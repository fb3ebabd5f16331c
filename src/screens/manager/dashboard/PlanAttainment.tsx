import type { ReactElement } from 'react';
import type { Attainment } from '../../../../domain/figures/shiftFigures';
import { percent } from '../../../../domain/figures/unitTime';
import { formatPercent, label } from '../../../../domain/words';
import { BarRow } from './BarRow';
import { Breakdown } from './Breakdown';
import { formatTotal } from './kpis';

export function PlanAttainment({ attainment }: { attainment: Attainment[] }): ReactElement {
  return (
    <Breakdown
      title="Plan attainment"
      summary="Actual against target. Every published task counts in its own measure, so these can differ from the tiles."
      whenEmpty="No published task in these shifts has a target."
    >
      {attainment.map(({ unit, actual, target }) => {
        const attained = percent(actual, target);
        return (
          <BarRow
            key={unit}
            title={label(unit)}
            detail={`${formatTotal(actual)} of ${formatTotal(target)}`}
            value={formatPercent(attained)}
            tone="moss"
            bars={[{ to: attained }]}
          />
        );
      })}
    </Breakdown>
  );
}
