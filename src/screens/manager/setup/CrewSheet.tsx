import type { ReactElement } from 'react';
import { crewFields } from '../../../../domain/payloads';
import { SaveButtons } from '../../../components/form/SaveButtons';
import { useAppForm } from '../../../components/form/useAppForm';
import { RemoveButtons } from './RemoveButtons';
import { useRecordForm, type RecordFormProps } from './useRecordForm';

export function CrewSheet({ record, onClose }: RecordFormProps<'crew'>): ReactElement {
  const { options, firstField, duplicate, onEnter, footer } = useRecordForm(
    { record, onClose },
    { entity: 'crew', schema: crewFields, values: { name: record?.name ?? '' }, emptied: { name: '' } },
  );
  const form = useAppForm(options);

  return (
    <form.AppForm>
      <form.Sheet
        title={record ? 'Edit crew' : 'Add crew'}
        onClose={onClose}
        footer={<SaveButtons {...footer} onSave={(next) => form.handleSubmit(next)} />}
      >
        <form.AppField name="name">
          {(field) => (
            <field.Text
              ref={firstField}
              label="Name"
              hint="Like Crew A"
              error={duplicate}
              autoFocus={!record}
              blurOnSubmit={false}
              autoCapitalize="words"
              onSubmitEditing={() => void form.handleSubmit(onEnter)}
            />
          )}
        </form.AppField>
        {record && <RemoveButtons record={record} onDone={onClose} />}
      </form.Sheet>
    </form.AppForm>
  );
}
