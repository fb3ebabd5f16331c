import type { ReactElement, ReactNode } from 'react';
import type { ShiftState } from '../../../../domain/vocabulary';
import { formatNumber } from '../../../../domain/words';
import { Badge } from '../../../components/Badge';
import { Hero } from '../../../components/layout/Hero';
import { HStack } from '../../../components/layout/HStack';
import { StatusTag } from '../../../components/mine/StatusTag';
import { usePublishQueued } from './usePublishQueued';

interface PlanHeroProps {
  shiftId: string;
  state: ShiftState;
  totals: { tasks: number; tonnes: number; metres: number; warnings: number };
  children: ReactNode;
}

export function PlanHero({ shiftId, state, totals, children }: PlanHeroProps): ReactElement {
  const queued = usePublishQueued(shiftId);
  return (
    <Hero
      title="Plan"
      action={children}
      badge={
        <HStack role="status" aria-live="polite">
          {queued ? (
            <Badge label="Publish queued" tone="ochre" icon="cloud-upload" />
          ) : (
            <StatusTag status={state} />
          )}
        </HStack>
      }
      stats={[
        { label: 'Tasks', value: formatNumber(totals.tasks) },
        { label: 'Tonnes', value: formatNumber(totals.tonnes, 0) },
        { label: 'Metres', value: formatNumber(totals.metres, 1) },
        {
          label: totals.warnings === 1 ? 'Warning' : 'Warnings',
          value: formatNumber(totals.warnings),
          tone: totals.warnings > 0 ? 'ochre' : undefined,
        },
      ]}
    />
  );
}
