import type { ReactElement } from 'react';
import * as v from 'valibot';
import { capacityField } from '../../../../domain/fields';
import { equipmentFields } from '../../../../domain/payloads';
import { asTyped, typedNumber } from '../../../../domain/typedNumber';
import { EQUIPMENT_KINDS } from '../../../../domain/vocabulary';
import { optionsOf } from '../../../components/form/options';
import { SaveButtons } from '../../../components/form/SaveButtons';
import { useAppForm } from '../../../components/form/useAppForm';
import { RemoveButtons } from './RemoveButtons';
import { useRecordForm, type RecordFormProps } from './useRecordForm';

const noCapacity = v.pipe(
  v.string(),
  v.transform(() => null),
);
const schema = v.object({
  ...v.pick(equipmentFields, ['code', 'kind']).entries,
  capacityT: v.lazy((typed) => (String(typed).trim() ? typedNumber('Capacity', capacityField) : noCapacity)),
});

export function UnitSheet({ record, onClose }: RecordFormProps<'equipment'>): ReactElement {
  const { options, firstField, duplicate, onEnter, footer } = useRecordForm(
    { record, onClose },
    {
      entity: 'equipment',
      schema,
      values: {
        code: record?.code ?? '',
        kind: record?.kind ?? 'loader',
        capacityT: record?.capacityT ? asTyped(record.capacityT) : '',
      },
      emptied: { code: '' },
    },
  );
  const form = useAppForm(options);
  const submit = (): void => void form.handleSubmit(onEnter);

  return (
    <form.AppForm>
      <form.Sheet
        title={record ? 'Edit unit' : 'Add unit'}
        onClose={onClose}
        footer={<SaveButtons {...footer} onSave={(next) => form.handleSubmit(next)} />}
      >
        <form.AppField name="code">
          {(field) => (
            <field.Text
              ref={firstField}
              label="Code"
              hint="As it is painted on the unit, like LH-07"
              error={duplicate}
              autoFocus={!record}
              blurOnSubmit={false}
              autoCapitalize="characters"
              autoCorrect={false}
              onSubmitEditing={submit}
            />
          )}
        </form.AppField>
        <form.AppField name="kind">
          {(field) => <field.Chips label="Kind" options={optionsOf(EQUIPMENT_KINDS)} />}
        </form.AppField>
        <form.AppField name="capacityT">
          {(field) => (
            <field.Number
              label="Capacity"
              suffix="t"
              hint="Tonnes in one load. Leave it empty for a unit that carries no rock"
              onSubmitEditing={submit}
            />
          )}
        </form.AppField>
        {record && <RemoveButtons record={record} onDone={onClose} />}
      </form.Sheet>
    </form.AppForm>
  );
}
