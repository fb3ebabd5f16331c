import { memo, use, useCallback, useState, type ReactElement } from 'react';
import { needsAttention } from '../../../../domain/board/attention';
import type { Flag } from '../../../../domain/board/flag';
import type { Records } from '../../../../domain/RecordStore';
import { formatNumber } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { HStack } from '../../../components/layout/HStack';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { VStack } from '../../../components/layout/VStack';
import type { Steps } from '../../../hooks/overview';
import { useClock } from '../../../hooks/useClock';
import { useOverviewInSteps } from '../../../hooks/useOverview';
import { useRememberedIds } from '../../../hooks/useRememberedIds';
import { useUser } from '../../../hooks/useUser';
import { Refusals } from '../Refusals';
import { NowContext, useBoard } from './BoardContext';
import { FlagRow } from './FlagRow';

interface AttentionProps {
  /** How many lines show until more are asked for. */
  atFirst: number;
  large: boolean;
  onOpenPlace: (placeId: string) => void;
}

const PAGE = 20;
const MOST_REMEMBERED = 500;

export const Attention = memo(function Attention({
  atFirst,
  large,
  onOpenPlace,
}: AttentionProps): ReactElement {
  const { scope, from, queued } = useBoard();
  const { role } = useUser();
  const clock = useClock();
  const [wavedOff, setWavedOff] = useRememberedIds('wavedOffFlags');
  const [more, setMore] = useState(0);
  const shown = atFirst + more;
  const { flags, count } = useOverviewInSteps(
    useCallback(
      function* (records: Records): Steps<{ flags: Flag[]; count: number }> {
        const hidden = new Set(wavedOff);
        let all: Flag[] = [];
        for (const ofKind of needsAttention({ records, scope, role, queued, now: clock() })) {
          yield;
          all = all.concat(ofKind.filter(({ key }) => !hidden.has(key)));
        }
        return { flags: all.slice(0, shown), count: all.length };
      },
      [scope, role, queued, clock, wavedOff, shown],
    ),
    use(NowContext),
    from,
  );
  const waveOff = useCallback(
    (key: string) => setWavedOff([...wavedOff, key].slice(-MOST_REMEMBERED)),
    [wavedOff, setWavedOff],
  );
  const unseen = count - shown;

  return (
    <VStack role="region" aria-label="Needs attention" gap={8}>
      <SectionHeading
        title="Needs attention"
        count={count || undefined}
        tone={count > 0 ? 'brick' : 'moss'}
      />
      <Refusals entity="task" />
      <RowGroup>
        {count === 0 && (
          <ListRow
            icon="checkmark-circle"
            tone="moss"
            title="Nothing needs you"
            description="Breakdowns, long pauses and undelivered orders show here."
          />
        )}
        {flags.map((flag) => (
          <FlagRow key={flag.key} flag={flag} large={large} onOpenPlace={onOpenPlace} onWaveOff={waveOff} />
        ))}
        {(unseen > 0 || (more > 0 && count > atFirst)) && (
          <HStack>
            {unseen > 0 && (
              <Button
                grow
                kind="plain"
                icon="chevron-down"
                label={unseen === count ? 'Show' : `${formatNumber(unseen)} more`}
                onPress={() => setMore(more + PAGE)}
              />
            )}
            {more > 0 && (
              <Button grow kind="plain" icon="chevron-up" label="Fewer" onPress={() => setMore(0)} />
            )}
          </HStack>
        )}
      </RowGroup>
    </VStack>
  );
});
