import { dotted } from '../../../../domain/descriptions';
import { counted, formatNumber } from '../../../../domain/words';
import type { IconName } from '../../../components/Icon';
import type { SyncStatus } from '../../../hooks/useSyncStatus';
import type { Tone } from '../../../theme/theme';

interface Look {
  title: string;
  /** What it means, and what to do. */
  advice: string;
  tone: Tone;
  icon: IconName;
  /** Nothing is wrong, so the strip does not call attention to itself. */
  calm?: boolean;
}

const LOOKS: Record<SyncStatus['state'], Look> = {
  synced: {
    title: 'All synced',
    advice: 'Everything you did has reached the server.',
    tone: 'moss',
    icon: 'cloud-done',
    calm: true,
  },
  syncing: {
    title: 'Syncing',
    advice: 'You can keep working meanwhile.',
    tone: 'teal',
    icon: 'sync',
    calm: true,
  },
  noSignal: {
    title: 'No signal',
    advice: 'Keep working. Your changes are safe on this device and go by themselves when signal returns.',
    tone: 'ochre',
    icon: 'cloud-offline',
  },
  serverError: {
    title: 'Sync failed',
    advice: 'Keep working. Your changes are safe on this device and will be sent again.',
    tone: 'ochre',
    icon: 'warning',
  },
  refused: {
    title: 'Change refused',
    advice: 'The server did not take everything. See why below, and enter it again or tell your supervisor.',
    tone: 'brick',
    icon: 'alert-circle',
  },
};

/** "No signal" and "3 unsynced changes". A refusal is never hidden by another state. */
export function syncHeadline({
  state,
  unsynced,
  refused,
}: Pick<SyncStatus, 'state' | 'unsynced' | 'refused'>): Look & { waiting: string | null } {
  const look = LOOKS[state];
  const waiting = unsynced > 0 ? counted(unsynced, 'unsynced change') : null;
  if (refused === 0) return { ...look, waiting };
  const title =
    state === 'refused'
      ? `${counted(refused, 'change')} refused`
      : dotted(look.title, `${formatNumber(refused)} refused`);
  return { ...look, title, waiting, tone: 'brick', calm: false };
}
