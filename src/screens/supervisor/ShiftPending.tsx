import type { ReactElement } from 'react';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import type { ShiftRead } from '../../hooks/useShift';

/** Stands in for an older shift until it has come from the server. */
export function ShiftPending({
  chosen: { shift, error, refetch },
}: {
  chosen: ShiftRead;
}): ReactElement | null {
  if (shift) return null;
  if (!error) return <LoadingState label="Loading the shift…" />;
  return <ErrorState title="That shift cannot be shown" message={error} onRetry={refetch} />;
}
