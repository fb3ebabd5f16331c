import { revalidateLogic } from '@tanstack/react-form';
import { useState, type ReactElement, type ReactNode } from 'react';
import * as v from 'valibot';
import { noteField } from '../../../domain/fields';
import { needsConfirming } from '../../../domain/taskLog';
import { asTyped, typedQuantity } from '../../../domain/typedNumber';
import type { Measure } from '../../../domain/vocabulary';
import { formatQuantity } from '../../../domain/words';
import { Button } from '../Button';
import { NotSaved } from '../feedback/NotSaved';
import { useAppForm } from '../form/useAppForm';
import { ConfirmDialog } from '../sheets/ConfirmDialog';

export interface TypedTotal {
  qty: number;
  note: string;
}

interface QuantitySheetProps {
  title: string;
  subtitle?: string;
  measure: Measure;
  targetQty: number;
  /** What the field opens with. Null leaves it empty. */
  qty: number | null;
  /** What others did on the task, which counts towards three times its target. */
  othersQty?: number;
  hint?: string;
  /** Opens the keypad although the field is filled in. */
  retyping?: boolean;
  noteLabel?: string;
  /** What the note opens with. */
  note?: string;
  noteSchema?: v.GenericSchema<string, string>;
  saveLabel: string;
  /** Resolves to why it was not saved, if it was not. Otherwise the sheet closes. */
  onSave: (total: TypedTotal) => Promise<string | undefined>;
  onClose: () => void;
  /** Goes above the quantity. */
  children?: ReactNode;
}

/** Asks for a task's quantity and a note, and makes sure of one above three times the target. */
export function QuantitySheet({
  measure,
  targetQty,
  qty,
  othersQty = 0,
  hint,
  retyping,
  noteLabel = 'Notes (optional)',
  note = '',
  noteSchema = noteField,
  saveLabel,
  onSave,
  children,
  ...sheet
}: QuantitySheetProps): ReactElement {
  // Fixed on opening, so that a change arriving from the server never rewrites the field.
  const [defaultValues] = useState({ qty: qty === null ? '' : asTyped(qty), note });
  const [doubted, setDoubted] = useState<TypedTotal>();
  const [refusal, setRefusal] = useState<string>();
  const schema = v.object({ qty: typedQuantity('Quantity'), note: noteSchema });
  const said = (amount: number): string => formatQuantity(amount, measure);

  async function save(total: TypedTotal): Promise<void> {
    setDoubted(undefined);
    const reason = await onSave(total);
    setRefusal(reason);
    if (!reason) sheet.onClose();
  }

  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    async onSubmit({ value }) {
      const total = v.parse(schema, value);
      if (needsConfirming(total.qty + othersQty, targetQty)) setDoubted(total);
      else await save(total);
    },
  });
  const submit = (): void => void form.handleSubmit();

  return (
    <form.AppForm>
      <form.Sheet
        {...sheet}
        footer={
          <>
            <NotSaved reason={refusal} />
            <Button size="glove" icon="checkmark" label={saveLabel} onPress={submit} />
          </>
        }
      >
        {children}
        <form.AppField name="qty">
          {(field) => (
            <field.Number
              large
              label="Quantity"
              suffix={measure}
              hint={[`Target ${said(targetQty)}.`, hint].filter(Boolean).join(' ')}
              autoFocus={retyping || defaultValues.qty === ''}
              onSubmitEditing={submit}
            />
          )}
        </form.AppField>
        <form.AppField name="note">{(field) => <field.Text multiline label={noteLabel} />}</form.AppField>
        {doubted && (
          <ConfirmDialog
            size="glove"
            title={`Is ${said(doubted.qty)} right?`}
            message={`${othersQty > 0 ? `With the ${said(othersQty)} that others did, that` : 'That'} is more than three times the target of ${said(targetQty)}.`}
            confirmLabel={`Yes, ${said(doubted.qty)}`}
            cancelLabel="Change it"
            onConfirm={() => save(doubted)}
            onCancel={() => setDoubted(undefined)}
          />
        )}
      </form.Sheet>
    </form.AppForm>
  );
}
