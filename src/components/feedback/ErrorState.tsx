import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  /** The cause is a lack of signal, which is no fault. */
  noSignal?: boolean;
  onRetry?: () => unknown;
}

export function ErrorState({
  title = 'This could not be loaded',
  message,
  noSignal,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={noSignal ? 'cloud-offline' : 'alert-circle'}
      tone={noSignal ? 'ochre' : 'brick'}
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
