import type { ReactElement } from 'react';
import type { Entity } from '../../../domain/records';
import { useOutcomes } from '../../hooks/useOutcomes';
import { OutcomeCard } from '../shared/syncStatus/OutcomeCard';

/** Changes of one kind that the server turned down, shown where they were made until they are dismissed. */
export function Refusals({ entity }: { entity: Entity }): ReactElement[] {
  const refused = useOutcomes().outcomes.filter((outcome) => outcome.entity === entity);
  return refused.map((outcome) => <OutcomeCard key={outcome.id} outcome={outcome} />);
}
