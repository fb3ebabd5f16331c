import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

export function NothingToDo({ anyFinished }: { anyFinished: boolean }): ReactElement {
  const { state } = useSyncStatus();
  const outOfTouch = state === 'noSignal' || state === 'serverError';
  return (
    <EmptyState
      icon={anyFinished ? 'checkmark-done' : 'clipboard-outline'}
      title={anyFinished ? 'Nothing left to do' : 'No tasks yet'}
      message={
        outOfTouch
          ? 'New tasks cannot reach this device just now. Ask your supervisor by radio.'
          : 'New tasks appear here as soon as your supervisor gives them to you.'
      }
    />
  );
}
