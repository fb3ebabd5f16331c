import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { useSpoken } from './useSpoken';

export interface FieldFrame {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldProps extends FieldFrame {
  hideLabel?: boolean;
  /** Lets the control name the error or hint as its description. */
  messageId?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, hideLabel, messageId, children }: FieldProps): ReactElement {
  useSpoken(error);
  return (
    <Stack gap={8}>
      {!hideLabel && (
        <AppText variant="caps" soft>
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <Row id={messageId} role="alert" aria-live="assertive" gap={4} align="flex-start">
          <Icon name="alert-circle" tone="brick" />
          <AppText variant="strong" tone="brick">
            {error}
          </AppText>
        </Row>
      ) : (
        !!hint && (
          <AppText id={messageId} variant="small" soft>
            {hint}
          </AppText>
        )
      )}
    </Stack>
  );
}
