import type { ReactElement } from 'react';
import * as v from 'valibot';
import { placeFields } from '../../../../domain/payloads';
import { PLACE_TYPES } from '../../../../domain/vocabulary';
import { optionsOf } from '../../../components/form/options';
import { SaveButtons } from '../../../components/form/SaveButtons';
import { useAppForm } from '../../../components/form/useAppForm';
import { RemoveButtons } from './RemoveButtons';
import { useRecordForm, type RecordFormProps } from './useRecordForm';

const schema = v.omit(placeFields, ['archived']);

export function PlaceSheet({ record, onClose }: RecordFormProps<'place'>): ReactElement {
  const { options, firstField, duplicate, onEnter, footer } = useRecordForm(
    { record, onClose },
    {
      entity: 'place',
      schema,
      values: {
        name: record?.name ?? '',
        level: record?.level ?? '',
        type: record?.type ?? 'heading',
      },
      emptied: { name: '' },
    },
  );
  const form = useAppForm(options);
  const submit = (): void => void form.handleSubmit(onEnter);

  return (
    <form.AppForm>
      <form.Sheet
        title={record ? 'Edit place' : 'Add place'}
        onClose={onClose}
        footer={<SaveButtons {...footer} onSave={(next) => form.handleSubmit(next)} />}
      >
        <form.AppField name="name">
          {(field) => (
            <field.Text
              ref={firstField}
              label="Name"
              hint="As it is called on the radio, like L4 Heading 12"
              error={duplicate}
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
        <form.AppField name="type">
          {(field) => <field.Chips label="Type" options={optionsOf(PLACE_TYPES)} />}
        </form.AppField>
        {record && <RemoveButtons record={record} onDone={onClose} />}
      </form.Sheet>
    </form.AppForm>
  );
}
