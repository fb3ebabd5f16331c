import type { ReactElement } from 'react';
import { label as wordFor } from '../../../domain/words';
import { Badge } from '../Badge';
import { statusLook, type Status } from './statusLooks';

export function StatusTag({
  status,
  label = wordFor(status),
}: {
  status: Status;
  label?: string;
}): ReactElement {
  return <Badge label={label} {...statusLook(status)} />;
}
