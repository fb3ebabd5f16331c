import type { ReactElement } from 'react';
import type { Instant } from '../../../../domain/time';
import { StatusHistory } from './StatusHistory';
import { UnitReports } from './UnitReports';

export function UnitHistory(props: { unitId: string; now: Instant }): ReactElement {
  return (
    <>
      <StatusHistory {...props} />
      <UnitReports {...props} />
    </>
  );
}
