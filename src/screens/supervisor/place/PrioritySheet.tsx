import { revalidateLogic } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { changedFields } from '../../../../domain/changedFields';
import { priorityField } from '../../../../domain/fields';
import { asTyped, typedQuantity } from '../../../../domain/typedNumber';
import { isFinished } from '../../../../domain/vocabulary';
import { Button } from '../../../components/Button';
import { PRIORITY_OPTIONS } from '../../../components/form/options';
import { useAppForm } from '../../../components/form/useAppForm';
import { onTask } from '../../shared/onTask';
import { useOrder } from '../useOrder';
import type { OrderSheetProps } from './OrderSheetProps';
import { Overtaken } from './Overtaken';

const schema = v.object({ priority: priorityField, targetQty: typedQuantity('Target') });

export function PrioritySheet({ task, title, onClose }: OrderSheetProps): ReactElement {
  const { give, refusal } = useOrder(onClose);
  const [opened] = useState(task);
  const form = useAppForm({
    defaultValues: { priority: opened.priority, targetQty: asTyped(opened.targetQty) },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    async onSubmit({ value }) {
      const changed = changedFields(opened, v.parse(schema, value));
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
          {(field) => <field.Chips label="Priority" hint="1 is done first" options={PRIORITY_OPTIONS} />}
        </form.AppField>
        <form.AppField name="targetQty">
          {(field) => <field.Number label="Target" suffix={task.unit} />}
        </form.AppField>
      </form.Sheet>
    </form.AppForm>
  );
}
