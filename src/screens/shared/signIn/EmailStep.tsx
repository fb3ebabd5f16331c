import { useForm } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { emailField } from '../../../../domain/fields';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Stack } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { useAuth } from '../../../hooks/useAuth';

interface EmailStepProps {
  email: string;
  /** The person has a code for this email, or one is on its way. */
  onContinue: (email: string) => void;
}

export function EmailStep({ email, onContinue }: EmailStepProps): ReactElement {
  const { requestCode } = useAuth();
  const [failure, setFailure] = useState<string>();

  const form = useForm({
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
      <form.Field name="email" validators={{ onSubmit: emailField }}>
        {(field) => (
          <TextField
            label="Work email"
            placeholder="name@mine.example"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            value={field.state.value}
            error={field.state.meta.errors[0]?.message}
            onChangeText={field.handleChange}
            onSubmitEditing={() => submit(false)}
          />
        )}
      </form.Field>
      {!!failure && <Callout tone="brick" message={failure} />}
      <Stack gap={4}>
        <form.Subscribe selector={(state) => state.isSubmitting}>
          {(busy) => <Button size="glove" label="Send code" busy={busy} onPress={() => submit(false)} />}
        </form.Subscribe>
        <Button kind="plain" label="I already have a code" onPress={() => submit(true)} />
      </Stack>
    </>
  );
}
