import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space, type Tone, type touch } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HStack } from '../layout/HStack';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  size?: keyof typeof touch;
  busy?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
  children?: ReactNode;
}

/** Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  tone,
  size,
  busy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Overlay label={title} placement="center" maxWidth={440} onDismiss={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        {!!message && <AppText soft>{message}</AppText>}
        {children}
        <HStack wrap style={styles.answers}>
          <Button grow kind="outline" tone="neutral" size={size} label={cancelLabel} onPress={onCancel} />
          <Button grow tone={tone} size={size} busy={busy} label={confirmLabel} onPress={onConfirm} />
        </HStack>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  body: { gap: space[12], padding: space[20] },
  answers: { marginTop: space[8] },
});
