import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { emailField } from '../../../../domain/fields';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import { useAppForm } from '../../../components/form/useAppForm';
import { VStack } from '../../../components/layout/VStack';
import { useAuth } from '../../../hooks/useAuth';

interface EmailStepProps {
  email: string;
  /** The person has a code for this email, or one is on its way. */
  onContinue: (email: string) => void;
}

export function EmailStep({ email, onContinue }: EmailStepProps): ReactElement {
  const { requestCode } = useAuth();
  const [failure, setFailure] = useState<string>();

  const form = useAppForm({
    defaultValues: { email },
    onSubmitMeta: { hasCode: false },
    async onSubmit({ value, meta }) {
      const address = v.parse(emailField, value.email);
      setFailure(undefined);
      const result = meta.hasCode ? null : await requestCode(address);
      if (result?.ok === false) setFailure(result.message);
      else onContinue(address);
    },
  });

  function submit(hasCode: boolean): void {
    if (!form.state.isSubmitting) void form.handleSubmit({ hasCode });
  }

  return (
    <>
      <form.AppField name="email" validators={{ onSubmit: emailField }}>
        {(field) => (
          <field.Text
            label="Work email"
            placeholder="name@mine.example"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => submit(false)}
          />
        )}
      </form.AppField>
      {!!failure && <Callout tone="brick" message={failure} />}
      <VStack gap={4}>
        <form.Subscribe selector={(state) => state.isSubmitting}>
          {(busy) => <Button size="glove" label="Send code" busy={busy} onPress={() => submit(false)} />}
        </form.Subscribe>
        <Button kind="plain" label="I already have a code" onPress={() => submit(true)} />
      </VStack>
    </>
  );
}
