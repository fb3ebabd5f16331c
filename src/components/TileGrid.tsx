import type { ReactElement, ReactNode } from 'react';
import { Row } from './Row';

export function TileGrid({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row role="group" aria-label={label} wrap align="stretch">
      {children}
    </Row>
  );
}
