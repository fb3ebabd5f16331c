import { revalidateLogic } from '@tanstack/react-form';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { placeFields } from '../../../../domain/payloads';
import { PLACE_TYPES } from '../../../../domain/vocabulary';
import { label } from '../../../../domain/words';
import { SaveButtons } from '../../../components/SaveButtons';
import { useAppForm } from '../../../components/useAppForm';
import { RemoveButtons } from './RemoveButtons';
import { useSaving, type RecordFormProps } from './useSaving';

const schema = v.omit(placeFields, ['archived']);
const TYPES = PLACE_TYPES.map((value) => ({ value, label: label(value) }));

export function PlaceSheet({ record, onClose }: RecordFormProps<'place'>): ReactElement {
  const saving = useSaving({ record, onClose });
  const firstField = useRef<TextInput>(null);
  const [defaultValues, setDefaults] = useState({
    name: record?.name ?? '',
    level: record?.level ?? '',
    type: record?.type ?? 'heading',
  });
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: saving.clearRefusal },
    onSubmitMeta: { another: false },
    async onSubmit({ value, meta, formApi }) {
      const payload = v.parse(schema, value);
      if (!(await saving.save({ entity: 'place', op: 'create', payload }, payload.name, meta.another)))
        return;
      const next = { ...value, name: '' };
      setDefaults(next);
      formApi.reset(next);
      firstField.current?.focus();
    },
  });
  const submit = (): void => void form.handleSubmit(saving.onEnter);

  return (
    <form.AppForm>
      <form.Sheet
        title={record ? 'Edit place' : 'Add place'}
        onClose={onClose}
        footer={<SaveButtons {...saving.footer} onSave={(next) => form.handleSubmit(next)} />}
      >
        <form.AppField name="name">
          {(field) => (
            <field.Text
              ref={firstField}
              label="Name"
              hint="As it is called on the radio, like L4 Heading 12"
              error={saving.duplicate}
              autoFocus={!record}
              blurOnSubmit={false}
              autoCapitalize="words"
              autoCorrect={false}
              onSubmitEditing={submit}
            />
          )}
        </form.AppField>
        <form.AppField name="level">
          {(field) => (
            <field.Text
              label="Level"
              hint="The Shift Board groups places by level"
              autoCorrect={false}
              onSubmitEditing={submit}
            />
          )}
        </form.AppField>
        <form.AppField name="type">{(field) => <field.Chips label="Type" options={TYPES} />}</form.AppField>
        {record && <RemoveButtons record={record} name={record.name} onDone={onClose} />}
      </form.Sheet>
    </form.AppForm>
  );
}
