import { memo, use, type ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import { mineTime } from '../../../../domain/mineTime';
import { minutesBetween } from '../../../../domain/time';
import { formatDuration } from '../../../../domain/words';
import { Badge } from '../../../components/Badge';
import { useMine } from '../../../hooks/useMine';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { NowContext } from './BoardContext';

/** Says Live only while changes are streaming in; otherwise, how old the screen is. */
export const Freshness = memo(function Freshness(): ReactElement {
  const { live, asOf } = useSyncStatus();
  const mine = useMine();
  const now = use(NowContext);
  if (live) return <Badge label="Live" tone="moss" icon="radio" solid />;
  const age = asOf && minutesBetween(asOf, now);
  const words = asOf
    ? dotted(`As of ${mineTime(mine, asOf)}`, Number(age) >= 1 && `${formatDuration(Number(age))} old`)
    : 'Connecting…';
  return <Badge label={words} tone="ochre" icon="cloud-offline" solid />;
});
