import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dotted } from '../../../domain/descriptions';
import { counted } from '../../../domain/words';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Gutter } from '../../components/layout/Gutter';
import { LongList } from '../../components/layout/LongList';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { VStack } from '../../components/layout/VStack';
import { useOutcomes } from '../../hooks/useOutcomes';
import { useWaiting } from '../../hooks/useWaiting';
import type { WaitingItem } from '../../services/sync/changes';
import type { Outcome } from '../../services/sync/Outcomes';
import { space } from '../../theme/theme';
import { ChangeLines } from './syncStatus/ChangeLines';
import { OutcomeCard } from './syncStatus/OutcomeCard';
import { SyncSummary } from './syncStatus/SyncSummary';

type Line =
  | { kind: 'heading'; id: string; count: number }
  | { kind: 'outcome'; id: string; outcome: Outcome }
  | { kind: 'waiting'; id: string; change: WaitingItem };

function section(title: string, lines: Line[]): Line[] {
  return lines.length > 0 ? [{ kind: 'heading', id: title, count: lines.length }, ...lines] : [];
}

const WaitingCard = memo(function WaitingCard({ change }: { change: WaitingItem }): ReactElement {
  return (
    <Card>
      <VStack gap={4}>
        <ChangeLines change={change} />
        <AppText variant="small" soft>
          {change.tries === 0
            ? 'Not tried yet'
            : dotted(counted(change.tries, 'try', 'tries'), change.lastError)}
        </AppText>
      </VStack>
    </Card>
  );
});

function drawLine({ item: line }: { item: Line }): ReactElement {
  return (
    <Gutter style={styles.line}>
      {line.kind === 'heading' && <SectionHeading title={line.id} count={line.count} />}
      {line.kind === 'outcome' && <OutcomeCard key={line.id} outcome={line.outcome} />}
      {line.kind === 'waiting' && <WaitingCard change={line.change} />}
    </Gutter>
  );
}

export function SyncStatusScreen(): ReactElement {
  const answered = useOutcomes().outcomes.map((outcome): Line => ({
    kind: 'outcome',
    id: outcome.id,
    outcome,
  }));
  const waiting = useWaiting().map((change): Line => ({ kind: 'waiting', id: change.id, change }));
  return (
    <Screen scroll={false}>
      <LongList
        data={[...section('Needs a look', answered), ...section('Waiting to be sent', waiting)]}
        keyExtractor={({ kind, id }) => kind + id}
        getItemType={({ kind }) => kind}
        renderItem={drawLine}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Gutter style={styles.line}>
            <SyncSummary />
          </Gutter>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space[16], paddingBottom: space[24] },
  line: { paddingBottom: space[12] },
});
