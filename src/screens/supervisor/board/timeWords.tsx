import { use, type ReactElement } from 'react';
import { minutesBetween, type Instant } from '../../../../domain/time';
import { formatDuration } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { NowContext, PresenceContext } from './BoardContext';

// Each of these goes inside an AppText, and keeps itself up to date.

/** "18 min". */
export function Elapsed({ since }: { since: Instant }): string {
  return formatDuration(minutesBetween(since, use(NowContext)));
}

/** "just now", "18 min ago". */
export function Ago({ at }: { at: Instant }): string {
  const minutes = minutesBetween(at, use(NowContext));
  return minutes < 1 ? 'just now' : `${formatDuration(minutes)} ago`;
}

const QUIET_MINUTES = 30;

/** When a person's device last reached the server. Nothing is claimed until the server has said. */
export function LastHeard({ userId }: { userId: string }): ReactElement | null {
  const now = use(NowContext);
  const at = use(PresenceContext)?.[userId];
  if (!at) return null;
  return (
    <AppText variant="small" soft tone={minutesBetween(at, now) >= QUIET_MINUTES ? 'ochre' : undefined}>
      last heard <Ago at={at} />
    </AppText>
  );
}
