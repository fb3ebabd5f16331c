import { useState, type ReactElement } from 'react';
import { counted } from '../../../domain/words';
import { Callout } from '../../components/feedback/Callout';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useAuth } from '../../hooks/useAuth';
import { useSyncStatus } from '../../hooks/useSyncStatus';

interface SignOutDialogProps {
  /** Also gives up the person's place in the organization. */
  leaving?: boolean;
  onCancel: () => void;
}

const SIGN_OUT = {
  title: 'Sign out?',
  message: 'To sign in again you need signal and a code from your email.',
  confirmLabel: 'Sign out',
  unsynced: 'Kept on this device, and sent the next time that you sign in here.',
};

const LEAVE = {
  title: 'Leave this organization?',
  message:
    'You are signed out and your email is free to join another. The work that you reported stays with the mine. Only a Manager can bring you back.',
  confirmLabel: 'Leave',
  unsynced: 'You can leave once everything has reached the server.',
};

export function SignOutDialog({ leaving, onCancel }: SignOutDialogProps): ReactElement {
  const auth = useAuth();
  const waiting = useSyncStatus().unsynced;
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const { unsynced, ...words } = leaving ? LEAVE : SIGN_OUT;

  async function confirm(): Promise<void> {
    setBusy(true);
    const result = await (leaving ? auth.leaveOrganization() : auth.signOut());
    setBusy(false);
    if (!result.ok) setFailure(result.message);
  }

  return (
    <ConfirmDialog
      {...words}
      tone={leaving ? 'brick' : 'brand'}
      busy={busy}
      onConfirm={confirm}
      onCancel={onCancel}
    >
      {waiting > 0 && (
        <Callout
          tone="ochre"
          icon="cloud-upload"
          title={`${counted(waiting, 'change is', 'changes are')} waiting`}
          message={unsynced}
        />
      )}
      {!!failure && <Callout tone="brick" message={failure} />}
    </ConfirmDialog>
  );
}
