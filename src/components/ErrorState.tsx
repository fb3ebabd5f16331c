import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => unknown;
}

export function ErrorState({
  title = 'This could not be loaded',
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle"
      tone="brick"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
