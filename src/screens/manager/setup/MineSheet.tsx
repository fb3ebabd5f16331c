import { revalidateLogic } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { changedFields } from '../../../../domain/changedFields';
import { asTyped } from '../../../../domain/typedNumber';
import { AppText } from '../../../components/AppText';
import { SaveButtons } from '../../../components/form/SaveButtons';
import { useAppForm } from '../../../components/form/useAppForm';
import { useMine } from '../../../hooks/useMine';
import { useSend } from '../../../hooks/useSend';
import { mineForm } from './mineForm';
import { timeZoneChoices } from './timeZones';

export function MineSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { send } = useSend();
  const [mine] = useState(useMine());
  const [zones] = useState(() => timeZoneChoices(mine.timeZone));
  const [refusal, setRefusal] = useState<string>();
  const form = useAppForm({
    defaultValues: {
      name: mine.name,
      timeZone: mine.timeZone,
      shiftStarts: mine.shiftStarts.join(', '),
      shiftHours: asTyped(mine.shiftHours),
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: mineForm },
    async onSubmit({ value }) {
      const payload = changedFields(mine, v.parse(mineForm, value));
      if (Object.keys(payload).length === 0) return onClose();
      const result = await send({ entity: 'mine', op: 'update', recordId: mine.id, payload });
      return result.ok ? onClose() : setRefusal(result.reason);
    },
  });
  const submit = (): void => void form.handleSubmit();

  return (
    <form.AppForm>
      <form.Sheet
        title="Edit mine"
        onClose={onClose}
        footer={<SaveButtons refusal={refusal} onSave={submit} />}
      >
        <form.AppField name="name">
          {(field) => <field.Text label="Name" autoCapitalize="words" onSubmitEditing={submit} />}
        </form.AppField>
        <form.AppField name="timeZone">
          {(field) => <field.Chooser label="Time zone" hint="Search by country or city" choices={zones} />}
        </form.AppField>
        <form.AppField name="shiftStarts">
          {(field) => (
            <field.Text
              label="Shifts start at"
              hint="One time for each shift of the day, like 06:00, 14:00, 22:00"
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              onSubmitEditing={submit}
            />
          )}
        </form.AppField>
        <form.AppField name="shiftHours">
          {(field) => <field.Number label="Shift length" suffix="hours" onSubmitEditing={submit} />}
        </form.AppField>
        <AppText variant="small" soft>
          A new zone or pattern replaces the drafts that are still empty. A shift with anything in it stays.
        </AppText>
      </form.Sheet>
    </form.AppForm>
  );
}
