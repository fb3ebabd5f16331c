import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/feedback/LoadingState';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Portal } from './signIn/Portal';
import { StepHeading } from './signIn/StepHeading';
import { SignOutDialog } from './SignOutDialog';

/** Signed in, with none of the mine's records on the device yet. */
export function FirstLoadScreen(): ReactElement {
  const { state, busy, syncNow } = useSyncStatus();
  const [signingOut, setSigningOut] = useState(false);
  if (state !== 'noSignal' && state !== 'serverError') {
    return (
      <Portal>
        <LoadingState label="Fetching your mine…" />
      </Portal>
    );
  }
  return (
    <Portal>
      <StepHeading title={state === 'noSignal' ? 'No signal' : 'The server could not answer'}>
        This device needs the server once, to fetch your mine. It keeps trying, and after that it works
        without signal.
      </StepHeading>
      <Button size="glove" label="Try again" busy={busy} onPress={syncNow} />
      <Button kind="plain" label="Sign out" onPress={() => setSigningOut(true)} />
      {signingOut && <SignOutDialog onCancel={() => setSigningOut(false)} />}
    </Portal>
  );
}
