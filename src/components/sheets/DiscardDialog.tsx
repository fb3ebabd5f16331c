import type { ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({
  onDiscard,
  onKeep,
}: {
  onDiscard: () => void;
  onKeep: () => void;
}): ReactElement {
  return (
    <ConfirmDialog
      title="Discard what you typed?"
      message="It has not been saved."
      tone="brick"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
