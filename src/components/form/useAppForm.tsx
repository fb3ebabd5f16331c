import { createFormHook, createFormHookContexts, useStore } from '@tanstack/react-form';
import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '../AppText';
import { Sheet } from '../sheets/Sheet';
import { ChipGroup } from './ChipGroup';
import { ChooserField } from './ChooserField';
import { NumberField } from './NumberField';
import { PickerField } from './PickerField';
import { TextField } from './TextField';

const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

/** A control's props, less those that the form supplies. */
type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText'>;

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** The schema's complaint about the field comes before any that the screen passes in. */
function useBinding<Value>(otherError: string | undefined): Binding<Value> {
  const field = useFieldContext<Value>();
  const value = useStore(field.store, (state) => state.value);
  const issues = useStore(field.store, (state): { message: string }[] => state.meta.errors);
  return { value, onChange: field.handleChange, error: issues[0]?.message ?? otherError };
}

function BoundText(props: Unbound<ComponentProps<typeof TextField>>): ReactElement {
  const { onChange, ...binding } = useBinding<string>(props.error);
  return <TextField {...props} {...binding} onChangeText={onChange} />;
}

function BoundNumber(props: Unbound<ComponentProps<typeof NumberField>>): ReactElement {
  const { onChange, ...binding } = useBinding<string>(props.error);
  return <NumberField {...props} {...binding} onChangeText={onChange} />;
}

function BoundChips(props: Unbound<ComponentProps<typeof ChipGroup>>): ReactElement {
  return <ChipGroup {...props} {...useBinding<string | number>(props.error)} />;
}

function BoundPicker(props: Unbound<ComponentProps<typeof PickerField>>): ReactElement {
  return <PickerField {...props} {...useBinding<string | null>(props.error)} />;
}

function BoundChooser(props: Unbound<ComponentProps<typeof ChooserField>>): ReactElement {
  return <ChooserField {...props} {...useBinding<string | null>(props.error)} />;
}

function FormSheet({ footer, ...sheet }: Omit<ComponentProps<typeof Sheet>, 'dirty'>): ReactElement {
  const { store } = useFormContext();
  const unchanged = useStore(store, (state) => state.isDefaultValue);
  const valid = useStore(store, (state) => state.isValid);
  // The field at fault may be scrolled out of sight.
  const pointer = !valid && (
    <AppText variant="smallStrong" tone="brick">
      Not saved yet: check the marked fields
    </AppText>
  );
  return (
    <Sheet
      {...sheet}
      dirty={!unchanged}
      footer={
        footer && (
          <>
            {pointer}
            {footer}
          </>
        )
      }
    />
  );
}

/** TanStack Form with the shared controls bound to its fields. */
export const { useAppForm, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    Text: BoundText,
    Number: BoundNumber,
    Chips: BoundChips,
    Picker: BoundPicker,
    Chooser: BoundChooser,
  },
  formComponents: { Sheet: FormSheet },
});
