import type { ReactElement } from 'react';
import { useOutcomes } from '../../../hooks/useOutcomes';
import { OutcomeCard } from '../../shared/syncStatus/OutcomeCard';

const MOST_SHOWN = 3;

/** Orders from this device that the server did not take: on one task, or on any. Dismissing one shows the next. */
export function LostChanges({ taskId }: { taskId?: string }): ReactElement[] {
  const { outcomes } = useOutcomes();
  return outcomes
    .filter(({ entity, recordId }) => entity === 'task' && (!taskId || recordId === taskId))
    .slice(0, MOST_SHOWN)
    .map((outcome) => <OutcomeCard key={outcome.id} outcome={outcome} />);
}
