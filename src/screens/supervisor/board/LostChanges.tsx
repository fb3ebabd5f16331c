import type { ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import { useOutcomes } from '../../../hooks/useOutcomes';

const MOST_SHOWN = 3;

/** Orders from this device that the server did not take: on one task, or on any. Dismissing one shows the next. */
export function LostChanges({ taskId }: { taskId?: string }): ReactElement[] {
  const { outcomes, dismiss } = useOutcomes();
  return outcomes
    .filter(({ entity, recordId }) => entity === 'task' && (!taskId || recordId === taskId))
    .slice(0, MOST_SHOWN)
    .map((outcome) => (
      <Callout
        key={outcome.id}
        tone={outcome.status === 'rejected' ? 'brick' : 'ochre'}
        title={outcome.reason}
        message={`Your change: ${outcome.items.map(({ summary }) => summary).join('\n')}`}
        onDismiss={() => dismiss(outcome)}
      />
    ));
}
