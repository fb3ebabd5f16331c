import type { ReactElement } from 'react';
import { formatDate, mineDate, mineTime } from '../../../../domain/mineTime';
import { minutesBetween, type Instant } from '../../../../domain/time';
import { formatDuration } from '../../../../domain/words';
import { Callout } from '../../../components/feedback/Callout';
import type { Read } from '../../../hooks/useHistory';
import { useMine } from '../../../hooks/useMine';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

/** Several refreshes have been missed by then. */
const STALE_MINUTES = 2;

/** Says how old the figures on screen are, unless they are current. */
export function StaleNotice({ read, now }: { read: Read<unknown>; now: Instant }): ReactElement | null {
  const mine = useMine();
  const noSignal = useSyncStatus().state === 'noSignal' || read.noSignal;
  const { asOf, error, refetch } = read;
  if (!asOf) return null;
  const age = minutesBetween(asOf, now);
  if (!noSignal && !error && age < STALE_MINUTES) return null;

  const when = `${mineTime(mine, asOf)} on ${formatDate(mineDate(mine, asOf))}`;
  const cause = noSignal ? 'They update when signal returns.' : (error ?? 'They are being updated.');
  return (
    <Callout
      tone="ochre"
      icon={noSignal ? 'cloud-offline' : 'time'}
      title={`These figures are ${age < 1 ? 'under a minute' : formatDuration(age)} old`}
      message={`As of ${when}. ${cause}`}
      action={error && !noSignal ? { label: 'Try again', onPress: refetch } : undefined}
    />
  );
}
