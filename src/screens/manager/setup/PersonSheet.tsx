import type { ReactElement } from 'react';
import * as v from 'valibot';
import { idField } from '../../../../domain/fields';
import { userFields } from '../../../../domain/payloads';
import type { Role } from '../../../../domain/vocabulary';
import { optionsOf } from '../../../components/form/options';
import { SaveButtons } from '../../../components/form/SaveButtons';
import { useAppForm } from '../../../components/form/useAppForm';
import { useCrewOptions } from '../../../hooks/useCrewOptions';
import { useUser } from '../../../hooks/useUser';
import { RemoveButtons } from './RemoveButtons';
import { useRecordForm, type RecordFormProps } from './useRecordForm';

const schema = v.object({
  ...v.pick(userFields, ['displayName', 'email', 'role']).entries,
  crewId: v.nullable(idField),
});

const DUTIES: Record<Role, string> = {
  operator: 'Works their own tasks and reports delays',
  supervisor: 'Plans shifts, reassigns work and sees the figures',
  manager: 'Does all that a supervisor does, and sets up the mine',
};
const ROLES = optionsOf(['operator', 'supervisor', 'manager']);

export function PersonSheet({ record, onClose }: RecordFormProps<'user'>): ReactElement {
  const isMe = useUser().id === record?.id;
  const crews = useCrewOptions();
  const { options, firstField, duplicate, onEnter, footer } = useRecordForm(
    { record, onClose },
    {
      entity: 'user',
      schema,
      values: {
        displayName: record?.displayName ?? '',
        email: record?.email ?? '',
        role: record?.role ?? 'operator',
        crewId: record?.crewId ?? null,
      },
      emptied: { displayName: '', email: '' },
    },
  );
  const form = useAppForm(options);

  return (
    <form.AppForm>
      <form.Sheet
        title={record ? 'Edit person' : 'Invite person'}
        onClose={onClose}
        footer={<SaveButtons {...footer} onSave={(next) => form.handleSubmit(next)} />}
      >
        <form.AppField name="displayName">
          {(field) => (
            <field.Text
              ref={firstField}
              label="Name"
              autoFocus={!record}
              autoCapitalize="words"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="email">
          {(field) => (
            <field.Text
              label="Email"
              hint={
                record && !record.invited
                  ? 'Changing it signs them out and invites the new address'
                  : 'Their invitation and sign-in codes go here'
              }
              error={duplicate}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              onSubmitEditing={() => void form.handleSubmit(onEnter)}
            />
          )}
        </form.AppField>
        <form.AppField name="role">
          {(field) => <field.Chips label="Role" options={ROLES} hint={DUTIES[field.state.value]} />}
        </form.AppField>
        {crews.length > 0 && (
          <form.AppField name="crewId">
            {(field) => <field.Picker label="Crew" options={crews} placeholder="No crew" />}
          </form.AppField>
        )}
        {record && !isMe && <RemoveButtons record={record} onDone={onClose} />}
      </form.Sheet>
    </form.AppForm>
  );
}
