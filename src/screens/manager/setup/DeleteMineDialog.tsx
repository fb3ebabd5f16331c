import { useState, type ReactElement } from 'react';
import { Callout } from '../../../components/feedback/Callout';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { useAuth } from '../../../hooks/useAuth';

export function DeleteMineDialog({ name, onCancel }: { name: string; onCancel: () => void }): ReactElement {
  const { deleteOrganization } = useAuth();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function deleteMine(): Promise<void> {
    setBusy(true);
    const result = await deleteOrganization();
    setBusy(false);
    if (!result.ok) setFailure(result.message);
  }

  return (
    <ConfirmDialog
      title={`Delete ${name}?`}
      message="Its places, units, crews and people go with it, and everyone is signed out. This cannot be undone."
      tone="brick"
      confirmLabel="Delete mine"
      busy={busy}
      onConfirm={deleteMine}
      onCancel={onCancel}
    >
      {!!failure && <Callout tone="brick" title="Not deleted" message={failure} />}
    </ConfirmDialog>
  );
}
