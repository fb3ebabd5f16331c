import { useState, type ReactElement } from 'react';
import { counted } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/layout/Divider';
import { useOutcomes } from '../../../hooks/useOutcomes';
import type { Outcome } from '../../../services/sync/Outcomes';
import { ChangeLines } from './ChangeLines';

const AT_FIRST = 3;
const PAGE = 50;

/** A refusal or a conflict, said once, with the changes that met it, latest first. */
export function OutcomeCard({ outcome }: { outcome: Outcome }): ReactElement {
  const { dismiss } = useOutcomes();
  const [shown, setShown] = useState(AT_FIRST);
  const refused = outcome.status === 'rejected';
  const tone = refused ? 'brick' : 'ochre';
  const word = refused ? 'Refused' : 'Met another change';
  const earlier = outcome.items.length - shown;
  return (
    <Card edge={tone} label={word}>
      <Badge tone={tone} icon={refused ? 'alert-circle' : 'git-merge'} label={word} />
      <AppText variant="strong" tone={tone}>
        {outcome.reason}
      </AppText>
      <Divider />
      {outcome.items
        .slice(-shown)
        .reverse()
        .map((item) => (
          <ChangeLines key={item.id} change={item} />
        ))}
      {earlier > 0 && (
        <Button
          kind="plain"
          label={`Show ${counted(Math.min(earlier, PAGE), 'earlier change')}`}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      <Button kind="outline" tone="neutral" label="Dismiss" onPress={() => dismiss(outcome)} />
    </Card>
  );
}
