import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../AppText';
import { useSpoken } from '../feedback/useSpoken';
import { Icon } from '../Icon';
import { HStack } from '../layout/HStack';
import { VStack } from '../layout/VStack';

export interface FieldFrame {
  label: string;
  hint?: string;
  error?: string;
}

interface LabelledFieldProps extends FieldFrame {
  hideLabel?: boolean;
  /** Lets the control name the error or hint as its description. */
  messageId?: string;
  children: ReactNode;
}

export function LabelledField({
  label,
  hint,
  error,
  hideLabel,
  messageId,
  children,
}: LabelledFieldProps): ReactElement {
  useSpoken(error);
  return (
    <VStack gap={8}>
      {!hideLabel && (
        <AppText variant="caps" soft>
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <HStack id={messageId} role="alert" aria-live="assertive" gap={4} align="flex-start">
          <Icon name="alert-circle" tone="brick" />
          <AppText variant="strong" tone="brick">
            {error}
          </AppText>
        </HStack>
      ) : (
        !!hint && (
          <AppText id={messageId} variant="small" soft>
            {hint}
          </AppText>
        )
      )}
    </VStack>
  );
}
