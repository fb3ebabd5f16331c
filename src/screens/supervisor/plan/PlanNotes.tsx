import type { ReactElement } from 'react';
import { Callout } from '../../../components/feedback/Callout';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { Refusals } from '../Refusals';
import { usePublishQueued } from './usePublishQueued';

interface PlanNotesProps {
  shiftId: string;
  closed: boolean;
  editable: boolean;
}

/** What stands between this plan and its operators. */
export function PlanNotes({ shiftId, closed, editable }: PlanNotesProps): ReactElement {
  const queued = usePublishQueued(shiftId);
  const { state } = useSyncStatus();
  return (
    <>
      <Refusals entity="shift" />
      <Refusals entity="task" />
      {queued && state !== 'syncing' && state !== 'synced' && (
        <Callout
          tone="ochre"
          icon="cloud-upload"
          title="Operators have not been told yet"
          message="The plan goes out by itself when this device reaches the server. Until then, use the radio."
        />
      )}
      {closed && (
        <Callout
          tone={editable ? 'ochre' : 'neutral'}
          icon="lock-closed"
          title="This shift is closed"
          message={editable ? 'What you change here changes its figures.' : 'Only a Manager can change it.'}
        />
      )}
    </>
  );
}
