import { revalidateLogic } from '@tanstack/react-form';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { crewFields } from '../../../../domain/payloads';
import { SaveButtons } from '../../../components/SaveButtons';
import { useAppForm } from '../../../components/useAppForm';
import { RemoveButtons } from './RemoveButtons';
import { useSaving, type RecordFormProps } from './useSaving';

export function CrewSheet({ record, onClose }: RecordFormProps<'crew'>): ReactElement {
  const saving = useSaving({ record, onClose });
  const firstField = useRef<TextInput>(null);
  const form = useAppForm({
    defaultValues: { name: record?.name ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: crewFields },
    listeners: { onChange: saving.clearRefusal },
    onSubmitMeta: { another: false },
    async onSubmit({ value, meta, formApi }) {
      const payload = v.parse(crewFields, value);
      if (!(await saving.save({ entity: 'crew', op: 'create', payload }, payload.name, meta.another))) return;
      formApi.reset();
      firstField.current?.focus();
    },
  });

  return (
    <form.AppForm>
      <form.Sheet
        title={record ? 'Edit crew' : 'Add crew'}
        onClose={onClose}
        footer={<SaveButtons {...saving.footer} onSave={(next) => form.handleSubmit(next)} />}
      >
        <form.AppField name="name">
          {(field) => (
            <field.Text
              ref={firstField}
              label="Name"
              hint="Like Crew A"
              error={saving.duplicate}
              autoFocus={!record}
              blurOnSubmit={false}
              autoCapitalize="words"
              onSubmitEditing={() => void form.handleSubmit(saving.onEnter)}
            />
          )}
        </form.AppField>
        {record && <RemoveButtons record={record} name={record.name} onDone={onClose} />}
      </form.Sheet>
    </form.AppForm>
  );
}
