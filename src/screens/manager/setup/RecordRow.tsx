import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { QueuedBadge } from '../../../components/feedback/QueuedBadge';
import { Initials } from '../../../components/Initials';
import { ListRow } from '../../../components/layout/ListRow';
import { useWaitingFor } from '../../../hooks/useWaiting';
import type { Listed } from './listings';

interface RecordRowProps {
  item: Listed;
  onOpen: (item: Listed) => void;
}

const BADGES = {
  Invited: { tone: 'teal', icon: 'mail' },
  Archived: { icon: 'archive' },
  Deactivated: { icon: 'ban' },
} satisfies Record<string, Partial<ComponentProps<typeof Badge>>>;

export function RecordRow({ item, onOpen }: RecordRowProps): ReactElement {
  const { standing } = item;
  const queued = useWaitingFor(item.id).length > 0;
  return (
    <Card grow style={styles.card}>
      <ListRow
        title={item.title}
        description={item.description}
        icon={item.icon}
        tone={standing === 'Archived' ? 'neutral' : 'brand'}
        leading={<Initials name={item.title} size={44} />}
        trailing={queued ? <QueuedBadge /> : standing && <Badge label={standing} {...BADGES[standing]} />}
        onPress={() => onOpen(item)}
      >
        {!!item.email && (
          <AppText variant="small" soft numberOfLines={1}>
            {item.email}
          </AppText>
        )}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
