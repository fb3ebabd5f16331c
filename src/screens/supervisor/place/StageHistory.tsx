import { memo, use, type ReactElement } from 'react';
import { isInHistory } from '../../../../domain/board/scope';
import { stageHistory } from '../../../../domain/figures/stageHistory';
import { mineTime } from '../../../../domain/mineTime';
import { formatDuration, label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { stageIcon } from '../../../components/icons';
import { ListRow } from '../../../components/layout/ListRow';
import { PagedRows } from '../../../components/layout/PagedRows';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';
import { NowContext, useBoard } from '../board/BoardContext';
import { timeInShift } from './timeInShift';

export const StageHistory = memo(function StageHistory({ placeId }: { placeId: string }): ReactElement {
  const { scope, shift, from } = useBoard();
  const mine = useMine();
  const now = use(NowContext);
  const tasks = useRecords(
    (records) =>
      records.where('task', 'placeId', placeId).filter(({ shiftId }) => isInHistory(scope, shiftId)),
    from,
  );
  const spells = stageHistory(tasks, now).reverse();
  if (spells.length === 0) {
    return (
      <>
        <SectionHeading title="Stage history" />
        <AppText soft>A stage shows here once its work starts.</AppText>
      </>
    );
  }

  return (
    <PagedRows title="Stage history" items={spells}>
      {({ activity, tasks: [first], from: start, to, minutes, waitMinutes }) => (
        <ListRow
          key={first?.id}
          icon={stageIcon(activity)}
          tone={to ? 'neutral' : 'teal'}
          title={label(activity)}
          description={`${timeInShift(mine, shift, start)}–${to ? mineTime(mine, to) : 'now'}`}
          trailing={<AppText variant="strong">{formatDuration(minutes)}</AppText>}
        >
          {waitMinutes !== null && waitMinutes >= 1 && (
            <AppText variant="smallStrong" tone="ochre">
              After a wait of {formatDuration(waitMinutes)}
            </AppText>
          )}
        </ListRow>
      )}
    </PagedRows>
  );
});
