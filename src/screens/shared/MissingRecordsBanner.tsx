import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** After a restart with no signal, on a device that had no room for everything. */
export function MissingRecordsBanner(): ReactElement | null {
  const { partial, lastError } = useSyncStatus();
  if (!partial || !lastError) return null;
  return (
    <Callout
      flush
      tone="ochre"
      title="Some records are missing"
      message="Lists and totals may be short until the next sync."
    />
  );
}
