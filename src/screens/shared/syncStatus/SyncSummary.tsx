import type { ReactElement } from 'react';
import { mineMoment } from '../../../../domain/mineTime';
import { minutesBetween, type Instant } from '../../../../domain/time';
import { formatDuration } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Callout } from '../../../components/feedback/Callout';
import { IconTile } from '../../../components/IconTile';
import { HStack } from '../../../components/layout/HStack';
import { useMine } from '../../../hooks/useMine';
import { useNow } from '../../../hooks/useNow';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { syncHeadline } from './syncHeadline';

function countdown(to: Instant, now: Instant): string {
  const minutes = minutesBetween(now, to);
  if (minutes === 0) return 'Now';
  return `In ${minutes < 1 ? `${Math.ceil(minutes * 60)} s` : formatDuration(Math.round(minutes))}`;
}

function Fact({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <HStack accessible wrap spread>
      <AppText soft>{name}</AppText>
      <AppText variant="strong">{value}</AppText>
    </HStack>
  );
}

export function SyncSummary(): ReactElement {
  const mine = useMine();
  const now = useNow(1000);
  const status = useSyncStatus();
  const { lastSyncAt, nextTryAt, lastError, signInBy } = status;
  const { title, advice, tone, icon } = syncHeadline(status);
  return (
    <Card label="Sync">
      <HStack gap={12}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
      </HStack>
      <AppText>{advice}</AppText>
      {!!signInBy && (
        <Callout
          tone="ochre"
          title={`Find signal by ${mineMoment(mine, signInBy, now)}`}
          message="After that you must sign in again to go on. Your changes are kept either way."
        />
      )}
      <Button size="glove" icon="sync" label="Sync now" busy={status.busy} onPress={status.syncNow} />
      <Fact name="Last good sync" value={lastSyncAt ? mineMoment(mine, lastSyncAt, now) : 'Not yet'} />
      {!!nextTryAt && <Fact name="Next try" value={countdown(nextTryAt, now)} />}
      {!!lastError && <Fact name="Last error" value={lastError} />}
    </Card>
  );
}
