import type { ReactElement } from 'react';
import { mineMoment } from '../../../../domain/mineTime';
import type { Instant } from '../../../../domain/time';
import { AppText } from '../../../components/AppText';
import { VStack } from '../../../components/layout/VStack';
import { useClock } from '../../../hooks/useClock';
import { useMine } from '../../../hooks/useMine';

interface ChangeLinesProps {
  change: { summary: string; createdAt: Instant };
}

/** What a change did, when it was tapped, and what was typed into it. */
export function ChangeLines({ change }: ChangeLinesProps): ReactElement {
  const mine = useMine();
  const now = useClock();
  const [heading, ...typed] = change.summary.split('\n');
  return (
    <VStack gap={4}>
      <AppText variant="strong">{heading}</AppText>
      <AppText>{[mineMoment(mine, change.createdAt, now()), ...typed].join(' · ')}</AppText>
    </VStack>
  );
}
