import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button, type Action } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { HStack } from '../layout/HStack';
import { VStack } from '../layout/VStack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  tone?: Tone;
  action?: Action;
  /** Further buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} />
      <VStack gap={4} style={styles.words}>
        <AppText role="heading" aria-level={2} variant="heading" center>
          {title}
        </AppText>
        <AppText soft center>
          {message}
        </AppText>
      </VStack>
      {!!(action ?? children) && (
        <HStack wrap style={styles.buttons}>
          {action && <Button {...action} />}
          {children}
        </HStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space[16], paddingVertical: space[24] },
  words: { width: '100%', maxWidth: 400 },
  buttons: { justifyContent: 'center' },
});
