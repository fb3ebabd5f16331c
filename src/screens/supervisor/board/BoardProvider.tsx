import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import * as v from 'valibot';
import { scopeOf } from '../../../../domain/board/scope';
import { idField } from '../../../../domain/fields';
import type { Records } from '../../../../domain/RecordStore';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { Screen } from '../../../components/layout/Screen';
import { useOlderShift, type Read } from '../../../hooks/useHistory';
import { useNow } from '../../../hooks/useNow';
import { usePresence } from '../../../hooks/usePresence';
import { useRecords } from '../../../hooks/useRecords';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { useWaitingIds } from '../../../hooks/useWaiting';
import { CommandSheet } from '../place/CommandSheet';
import { BoardContext, NowContext, PresenceContext, type Command } from './BoardContext';

interface BoardProviderProps {
  /** Left out, the board follows the running shift. */
  shiftId: string | undefined;
  onFollowClock: () => void;
  children: ReactNode;
}

const TICK_MS = 10_000;

/** Finds the shift for the board or a place. Sheets open here, above anything that a change could unmount. */
export function BoardProvider({ shiftId, onFollowClock, children }: BoardProviderProps): ReactElement {
  const now = useNow(TICK_MS);
  const presence = usePresence();
  const queued = useWaitingIds();
  const scope = useRecords((records) => scopeOf(records, shiftId, now));
  const held = useRecords((records) => records.get('shift', scope?.shiftId));
  const older = useOlderShift(!held && v.is(idField, shiftId) ? shiftId : null);
  const { data: from, unitTimes: olderUnitTimes } = older;
  const shift = held ?? from?.get('shift', shiftId);
  const [sheet, setSheet] = useState<{ command: Command; shiftId: string }>();

  // A link may name the running shift; a screen left open on it must still move on with the shift change.
  const pinnedToNow = shiftId !== undefined && scope?.when === 'current';
  useEffect(() => {
    if (pinnedToNow) onFollowClock();
  }, [pinnedToNow, onFollowClock]);

  const board = useMemo(() => {
    if (!scope || !shift) return null;
    const open = (command: Command): void => setSheet({ command, shiftId: shift.id });
    return { scope, shift, from, olderUnitTimes, queued, open };
  }, [scope, shift, from, olderUnitTimes, queued]);

  return (
    <NowContext value={now}>
      <PresenceContext value={presence}>
        {board ? (
          <BoardContext value={board}>{children}</BoardContext>
        ) : (
          <NoShift read={older} onLeave={shiftId ? onFollowClock : undefined} />
        )}
        {sheet && (
          <CommandSheet
            {...sheet}
            from={from}
            onSwitch={(command) => setSheet({ ...sheet, command })}
            onClose={() => setSheet(undefined)}
          />
        )}
      </PresenceContext>
    </NowContext>
  );
}

function NoShift({ read, onLeave }: { read: Read<Records>; onLeave?: () => void }): ReactElement {
  const syncNow = useSyncNow();
  if (!onLeave) {
    return (
      <Screen>
        <EmptyState
          icon="calendar"
          title="No shifts on this device"
          message="They arrive with the next sync."
          action={{ label: 'Sync now', onPress: syncNow }}
        />
      </Screen>
    );
  }
  const failure = read.noSignal
    ? 'Older shifts are kept on the server. Try again where there is signal.'
    : read.error;
  return (
    <Screen>
      {read.loading ? (
        <LoadingState label="Loading the shift…" />
      ) : (
        <ErrorState
          noSignal={read.noSignal}
          title="This shift could not be loaded"
          message={failure ?? 'The mine has no such shift.'}
          onRetry={read.refetch}
        />
      )}
      <Button kind="outline" label="Back to the running shift" onPress={onLeave} />
    </Screen>
  );
}
