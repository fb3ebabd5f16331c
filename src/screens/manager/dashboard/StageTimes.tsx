import type { ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import type { StageAverage } from '../../../../domain/figures/dashboard';
import { percent } from '../../../../domain/figures/unitTime';
import { formatDuration, formatNumber, label } from '../../../../domain/words';
import { stageIcon } from '../../../components/icons';
import { BarRow } from './BarRow';
import { Breakdown } from './Breakdown';

const waitOf = (stage: StageAverage): number => stage.averageWaitMinutes ?? 0;
const wholeOf = (stage: StageAverage): number => waitOf(stage) + (stage.averageMinutes ?? 0);

export function StageTimes({ stages }: { stages: StageAverage[] }): ReactElement {
  const longest = Math.max(...stages.map(wholeOf));
  const [slowest] = stages.filter((stage) => waitOf(stage) >= 1).sort((a, b) => waitOf(b) - waitOf(a));
  const finding = slowest ? `The longest wait is before ${label(slowest.activity)}. ` : '';
  return (
    <Breakdown
      title="Average time in each stage"
      summary={`${finding}The pale bar is the wait.`}
      whenEmpty="Averages appear once a task has been started and completed."
    >
      {stages.map((stage) => (
        <BarRow
          key={stage.activity}
          icon={stageIcon(stage.activity)}
          title={label(stage.activity)}
          detail={dotted(
            stage.averageWaitMinutes !== null && `Wait ${formatDuration(stage.averageWaitMinutes)}`,
            `${formatNumber(stage.count)} done`,
          )}
          value={stage.averageMinutes === null ? '–' : formatDuration(stage.averageMinutes)}
          tone="teal"
          bars={[
            { to: percent(waitOf(stage), longest), pale: true },
            { to: percent(wholeOf(stage), longest) },
          ]}
        />
      ))}
    </Breakdown>
  );
}
