import type { ReactElement } from 'react';
import { Badge } from '../Badge';

/** Marks a record whose last change has not reached the server. */
export function QueuedBadge(): ReactElement {
  return <Badge label="Queued" tone="ochre" icon="cloud-upload" />;
}
