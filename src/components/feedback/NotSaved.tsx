import type { ReactElement } from 'react';
import { Callout } from './Callout';

/** Why the last save failed, if it did. */
export function NotSaved({ reason }: { reason: string | undefined }): ReactElement | null {
  return reason ? <Callout tone="brick" title="Not saved" message={reason} /> : null;
}
