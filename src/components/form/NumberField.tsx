import type { ComponentProps, ReactElement } from 'react';
import { choicesFor } from '../../../domain/typedNumber';
import { Button } from '../Button';
import { HStack } from '../layout/HStack';
import { VStack } from '../layout/VStack';
import { TextField } from './TextField';

interface NumberFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  onChangeText: (typed: string) => void;
}

/** When its error asks whether "1,200" is 1200 or 1.2, either answer is one tap. */
export function NumberField(field: NumberFieldProps): ReactElement {
  const choices = field.error ? choicesFor(field.value) : [];
  return (
    <VStack gap={8}>
      <TextField inputMode="decimal" selectTextOnFocus {...field} />
      {choices.length > 0 && (
        <HStack wrap>
          {choices.map((choice) => (
            <Button
              key={choice}
              grow
              kind="outline"
              label={field.suffix ? `${choice} ${field.suffix}` : choice}
              onPress={() => field.onChangeText(choice)}
            />
          ))}
        </HStack>
      )}
    </VStack>
  );
}
