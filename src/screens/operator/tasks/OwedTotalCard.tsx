import { memo, type ReactElement } from 'react';
import type { TotalOwed } from '../../../../domain/operator/totalsOwed';
import { formatQuantity } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { TaskActions } from './useTaskActions';

interface OwedTotalCardProps {
  owed: TotalOwed;
  highlighted: boolean;
  actions: TaskActions;
}

const WHY: Record<TotalOwed['because'], string> = {
  moved: 'This task was taken off your list.',
  done: 'Someone else completed this task.',
  cancelled: 'This task was cancelled.',
  shift_ended: 'Its shift has ended.',
  shift_closed: 'Its shift has closed, so a Manager will count what you add.',
};

export const OwedTotalCard = memo(function OwedTotalCard({
  owed,
  highlighted,
  actions,
}: OwedTotalCardProps): ReactElement {
  return (
    <Card edge="ochre" title={owed.title} label={`Your total for ${owed.title}`} selected={highlighted}>
      <AppText soft>
        {WHY[owed.because]} You have reported{' '}
        <AppText variant="strong">{formatQuantity(owed.qty, owed.unit)}</AppText> so far.
      </AppText>
      <Button
        size="glove"
        kind="outline"
        icon="keypad"
        label="Report my total"
        onPress={() => actions.ask({ kind: 'owed', owed })}
      />
    </Card>
  );
});
