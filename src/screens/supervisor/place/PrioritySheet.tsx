import { revalidateLogic } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { priorityField } from '../../../../domain/fields';
import { asTyped, typedQuantity } from '../../../../domain/typedNumber';
import { isFinished } from '../../../../domain/vocabulary';
import { Button } from '../../../components/Button';
import { useAppForm } from '../../../components/useAppForm';
import type { OrderSheetProps } from './OrderSheetProps';
import { Overtaken } from './Overtaken';
import { onTask, useOrder } from './useOrder';

const schema = v.object({ priority: priorityField, target: typedQuantity('Target') });
const PRIORITIES = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

export function PrioritySheet({ task, title, onClose }: OrderSheetProps): ReactElement {
  const { give, refusal } = useOrder(onClose);
  const [defaultValues] = useState({ priority: task.priority, target: asTyped(task.targetQty) });
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    async onSubmit({ value }) {
      const { priority, target } = v.parse(schema, value);
      // Only what was touched is sent, so that it cannot undo a change that arrived while the sheet was open.
      const changed = {
        ...(value.priority !== defaultValues.priority && { priority }),
        ...(value.target !== defaultValues.target && { targetQty: target }),
      };
      if (Object.keys(changed).length === 0) onClose();
      else await give([onTask(task, { action: 'assign', ...changed })], `${title} changed`);
    },
  });

  return (
    <form.AppForm>
      <form.Sheet
        title="Priority and target"
        subtitle={title}
        onClose={onClose}
        footer={
          <>
            {refusal}
            <Overtaken task={task} />
            <Button label="Save" disabled={isFinished(task.status)} onPress={() => form.handleSubmit()} />
          </>
        }
      >
        <form.AppField name="priority">
          {(field) => <field.Chips label="Priority" hint="1 is done first" options={PRIORITIES} />}
        </form.AppField>
        <form.AppField name="target">
          {(field) => <field.Number label="Target" suffix={task.unit} />}
        </form.AppField>
      </form.Sheet>
    </form.AppForm>
  );
}
