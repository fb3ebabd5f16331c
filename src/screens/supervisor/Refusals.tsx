import type { ReactElement } from 'react';
import type { Entity } from '../../../domain/records';
import { useOutcomes } from '../../hooks/useOutcomes';
import { OutcomeCard } from '../shared/syncStatus/OutcomeCard';

const MOST_SHOWN = 3;

/** Changes that the server did not take, shown where they were made. Dismissing one shows the next. */
export function Refusals({ entity, recordId }: { entity: Entity; recordId?: string }): ReactElement[] {
  const { outcomes } = useOutcomes();
  return outcomes
    .filter((outcome) => outcome.entity === entity && (!recordId || outcome.recordId === recordId))
    .slice(0, MOST_SHOWN)
    .map((outcome) => <OutcomeCard key={outcome.id} outcome={outcome} />);
}
