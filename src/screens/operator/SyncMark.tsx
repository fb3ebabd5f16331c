import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { HStack } from '../../components/layout/HStack';
import { useOutcomes } from '../../hooks/useOutcomes';
import { useWaitingFor } from '../../hooks/useWaiting';

const MARKS = {
  waiting: { words: 'Not sent yet', icon: 'cloud-upload-outline', tone: 'ochre' },
  refused: { words: 'Refused', icon: 'alert-circle', tone: 'brick' },
  sent: { words: 'Sent', icon: 'cloud-done', tone: 'moss' },
} as const;

/** Whether the last change to a record has reached the server. */
export function SyncMark({ recordId }: { recordId: string }): ReactElement {
  const waiting = useWaitingFor(recordId).length > 0;
  const refused = useOutcomes().outcomes.some(
    (outcome) => outcome.recordId === recordId && outcome.status === 'rejected',
  );
  const { words, icon, tone } = MARKS[refused ? 'refused' : waiting ? 'waiting' : 'sent'];
  return (
    <HStack gap={4}>
      <Icon name={icon} tone={tone} />
      <AppText variant="strong" tone={tone}>
        {words}
      </AppText>
    </HStack>
  );
}
