import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Chooser } from '../../../components/form/Chooser';
import { VStack } from '../../../components/layout/VStack';
import { StepHeading } from './StepHeading';

interface InvitationStepProps {
  invitations: readonly { id: string; name: string }[];
  busy: boolean;
  onJoin: (orgId: string) => unknown;
  onChangeEmail: () => void;
  /** Why the last try failed. */
  children: ReactNode;
}

export function InvitationStep({
  invitations,
  busy,
  onJoin,
  onChangeEmail,
  children,
}: InvitationStepProps): ReactElement {
  const [orgId, setOrgId] = useState<string | null>(null);
  return (
    <>
      <StepHeading title="Choose your mine">
        More than one has invited you. Your email can belong to one at a time.
      </StepHeading>
      <Chooser
        label="Invitations"
        choices={invitations.map(({ id, name }) => ({ id, title: name, icon: 'business' }))}
        value={orgId}
        onChoose={setOrgId}
      />
      {children}
      <VStack gap={4}>
        <Button
          size="glove"
          label="Join"
          busy={busy}
          disabled={!orgId}
          onPress={() => orgId && onJoin(orgId)}
        />
        <Button kind="plain" label="Change email" onPress={onChangeEmail} />
      </VStack>
    </>
  );
}
