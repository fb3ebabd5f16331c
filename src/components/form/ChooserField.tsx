import { useState, type ComponentProps, type ReactElement } from 'react';
import { Sheet } from '../sheets/Sheet';
import { Chooser, type Choice } from './Chooser';
import { FieldButton } from './FieldButton';
import { LabelledField, type FieldFrame } from './LabelledField';
import { useSteadyOrder } from './useSteadyOrder';

interface ChooserFieldProps extends FieldFrame {
  choices: readonly Choice[];
  value: string | null;
  onChange: (id: string | null) => void;
  /** Names a first choice that stands for none. */
  noneLabel?: string;
}

const NONE = '';

export function ChooserField({
  choices,
  value,
  onChange,
  noneLabel,
  ...field
}: ChooserFieldProps): ReactElement {
  const [open, setOpen] = useState(false);

  function choose(id: string): void {
    setOpen(false);
    onChange(id === NONE ? null : id);
  }

  return (
    <LabelledField {...field}>
      <FieldButton
        label={field.label}
        chosen={choices.find((choice) => choice.id === value)?.title}
        placeholder={noneLabel ?? 'Choose…'}
        expanded={open}
        invalid={!!field.error}

        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <SteadyChooser
            label={field.label}
            choices={noneLabel ? [{ id: NONE, title: noneLabel }, ...choices] : choices}
            value={value ?? NONE}

            onChoose={choose}
          />
        </Sheet>
      )}
    </LabelledField>
  );
}

function SteadyChooser(props: ComponentProps<typeof Chooser>): ReactElement {
  return <Chooser {...props} choices={useSteadyOrder(props.choices)} />;
}
