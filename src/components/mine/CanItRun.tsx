import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { VStack } from '../layout/VStack';
import { UnitCode } from './UnitCode';

interface CanItRunProps {
  unitCode: string;
  onAnswer: (answer: { unitDown: boolean }) => unknown;
}

/** Asked of every breakdown that names a unit: a cracked mirror must not take a loader out of the fleet. */
export function CanItRun({ unitCode, onAnswer }: CanItRunProps): ReactElement {
  return (
    <VStack>
      <VStack gap={4}>
        <AppText role="heading" aria-level={3} variant="heading">
          Can it still run?
        </AppText>
        <AppText soft>
          “No” sets <UnitCode code={unitCode} /> down until a supervisor brings it back.
        </AppText>
      </VStack>
      <Button
        size="glove"
        kind="outline"
        tone="moss"
        icon="checkmark-circle"
        label="Yes, it can run"
        onPress={() => onAnswer({ unitDown: false })}
      />
      <Button
        size="glove"
        kind="outline"
        tone="brick"
        icon="alert-circle"
        label="No, it is down"
        onPress={() => onAnswer({ unitDown: true })}
      />
    </VStack>
  );
}
