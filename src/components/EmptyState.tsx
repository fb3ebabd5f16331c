import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../theme/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Stack gap={4} style={styles.words}>
        <AppText role="heading" aria-level={2} variant="heading" center>
          {title}
        </AppText>
        <AppText soft center>
          {message}
        </AppText>
      </Stack>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space[16], paddingVertical: space[32] },
  words: { width: '100%', maxWidth: 400 },
});
