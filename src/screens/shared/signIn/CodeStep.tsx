import { useState, type ReactElement } from 'react';
import type { Failure } from '../../../../domain/wire';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import { TextField } from '../../../components/form/TextField';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { useAuth } from '../../../hooks/useAuth';
import { InvitationStep } from './InvitationStep';
import { StepHeading } from './StepHeading';
import { CODE_DIGITS, codeIn } from './typedCode';

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const auth = useAuth();
  const [typed, setTyped] = useState('');
  const [busy, setBusy] = useState<'verifying' | 'resending'>();
  const [failure, setFailure] = useState<Failure>();
  const [resent, setResent] = useState(false);
  const [invitations, setInvitations] = useState<Failure['organizations']>();

  async function verify(orgId?: string): Promise<void> {
    if (busy) return;
    const code = codeIn(typed);
    setResent(false);
    setFailure(
      code ? undefined : { code: 'wrong_code', message: `Enter the ${CODE_DIGITS} digits from the email` },
    );
    if (!code) return;

    setBusy('verifying');
    const result = await auth.verify({ email, code, orgId });
    setBusy(undefined);
    if (result.ok) return;
    // A code that ran out while the person was choosing sends them back for another.
    if (result.organizations || result.code === 'wrong_code') setInvitations(result.organizations);
    if (!result.organizations) setFailure(result);
  }

  async function resend(): Promise<void> {
    setBusy('resending');
    const result = await auth.requestCode(email);
    setBusy(undefined);
    setResent(result.ok);
    setFailure(result.ok ? undefined : result);
  }

  const codeError = failure?.code === 'wrong_code' ? failure.message : undefined;
  const trouble = failure && !codeError && <Callout tone="brick" message={failure.message} />;

  if (invitations) {
    return (
      <InvitationStep
        invitations={invitations}
        busy={busy === 'verifying'}
        onJoin={verify}
        onChangeEmail={onChangeEmail}
      >
        {trouble}
      </InvitationStep>
    );
  }
  return (
    <>
      <StepHeading title="Check your email">
        Enter the code sent to <AppText variant="strong">{email}</AppText>. It works for 10 minutes.
      </StepHeading>
      <TextField
        large
        autoFocus
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        value={typed}
        error={codeError}
        onChangeText={(text) => {
          setTyped(text);
          setFailure(undefined);
        }}
        onSubmitEditing={() => void verify()}
      />
      {trouble}
      {resent && <Callout tone="moss" message="A new code is on its way. Use the latest one." />}
      <VStack gap={4}>
        <Button size="glove" label="Sign in" busy={busy === 'verifying'} onPress={() => verify()} />
        <HStack wrap gap={0}>
          <Button grow kind="plain" label="Resend code" busy={busy === 'resending'} onPress={resend} />
          <Button grow kind="plain" label="Change email" onPress={onChangeEmail} />
        </HStack>
      </VStack>
    </>
  );
}
