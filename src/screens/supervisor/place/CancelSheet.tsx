import { revalidateLogic } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { noteField } from '../../../../domain/fields';
import { isFinished } from '../../../../domain/vocabulary';
import { formatQuantity } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAppForm } from '../../../components/form/useAppForm';
import { onTask } from '../../shared/onTask';
import { useOrder } from '../useOrder';
import type { OrderSheetProps } from './OrderSheetProps';
import { Overtaken } from './Overtaken';

const schema = v.object({ note: noteField });

export function CancelSheet({ task, title, onClose }: OrderSheetProps): ReactElement {
  const { give, refusal } = useOrder(onClose);
  const form = useAppForm({
    defaultValues: { note: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) =>
      give([onTask(task, { action: 'cancel', ...v.parse(schema, value) })], `${title} cancelled`),
  });
  const counts = task.actualQty
    ? ` The ${formatQuantity(task.actualQty, task.unit)} already reported will still count.`
    : '';

  return (
    <form.AppForm>
      <form.Sheet
        title="Cancel this task?"
        subtitle={title}
        onClose={onClose}
        footer={
          <>
            {refusal}
            <Overtaken task={task} />
            <Button
              tone="brick"
              label="Cancel task"
              disabled={isFinished(task.status)}
              onPress={() => form.handleSubmit()}
            />
          </>
        }
      >
        <AppText>This cannot be undone.{counts}</AppText>
        <form.AppField name="note">
          {(field) => <field.Text multiline label="Reason (optional)" hint="The operator reads this" />}
        </form.AppField>
      </form.Sheet>
    </form.AppForm>
  );
}
