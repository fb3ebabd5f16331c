import { useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { userFields } from '../../../domain/payloads';
import { label } from '../../../domain/words';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useToast } from '../../components/feedback/Toast';
import { useAppForm } from '../../components/form/useAppForm';
import { useUnsaved } from '../../components/form/useUnsaved';
import { Initials } from '../../components/Initials';
import { HStack } from '../../components/layout/HStack';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { VStack } from '../../components/layout/VStack';
import { useMine } from '../../hooks/useMine';
import { useRecords } from '../../hooks/useRecords';
import { useSend } from '../../hooks/useSend';
import { useUser } from '../../hooks/useUser';

const nameRule = userFields.entries.displayName;

export function ProfileScreen(): ReactElement {
  const user = useUser();
  const mine = useMine();
  const crew = useRecords((records) => records.get('crew', user.crewId));
  const { send } = useSend();
  const toast = useToast();
  const [failure, setFailure] = useState<string>();

  const form = useAppForm({
    defaultValues: { name: user.displayName },
    async onSubmit({ value, formApi }) {
      const displayName = v.parse(nameRule, value.name);
      const result = await send({
        entity: 'user',
        op: 'update',
        recordId: user.id,
        payload: { displayName },
      });
      setFailure(result.ok ? undefined : result.reason);
      if (!result.ok) return;
      formApi.reset({ name: displayName });
      toast('Name saved');
    },
  });
  const changed = useStore(form.store, (state) => state.values.name) !== user.displayName;
  useUnsaved(changed);
  const save = (): void => void form.handleSubmit();

  return (
    <Screen>
      <Card>
        <HStack gap={16}>
          <Initials name={user.displayName} size={64} />
          <VStack gap={0} grow>
            <AppText variant="title">{user.displayName}</AppText>
            <AppText soft>
              {label(user.role)} · {mine.name}
            </AppText>
          </VStack>
        </HStack>
      </Card>
      <Card>
        <form.AppField name="name" validators={{ onSubmit: nameRule }}>
          {(field) => (
            <field.Text
              label="Display name"
              hint="The name that others see on plans and on the board"
              autoComplete="name"
              autoCapitalize="words"
              enterKeyHint="done"
              error={failure}
              onSubmitEditing={save}
            />
          )}
        </form.AppField>
        <Button label="Save name" disabled={!changed} onPress={save} />
      </Card>
      <RowGroup title="Set by a Manager">
        <ListRow icon="mail" tone="neutral" title="Email" description={user.email ?? undefined} />
        <ListRow icon="id-card" tone="neutral" title="Role" description={label(user.role)} />
        <ListRow icon="people" tone="neutral" title="Crew" description={crew?.name ?? 'Not in a crew'} />
      </RowGroup>
    </Screen>
  );
}
