import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Briefing } from '../../../../domain/operator/briefing';
import { formatNumber, formatQuantity } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { ProgressBar } from '../../../components/ProgressBar';
import { touch } from '../../../theme/theme';

interface TaskProgressProps {
  briefing: Briefing;
  large: boolean;
  onType: (() => void) | undefined;
}

export function TaskProgress({ briefing: { task }, large, onType }: TaskProgressProps): ReactElement {
  const done = task.actualQty ?? 0;
  const reached = done > 0 && done >= task.targetQty;
  // Sized by the target, so that a growing total does not wrap and push the buttons down.
  const largest = task.targetQty < 1000 ? 'largeTitle' : 'title';
  return (
    <HStack gap={12} style={large && styles.large}>
      <VStack gap={4} grow>
        <AppText variant={large ? largest : 'heading'}>
          {formatNumber(done)}
          <AppText variant={large ? 'heading' : 'regular'} soft>
            {` of ${formatQuantity(task.targetQty, task.unit)}`}
          </AppText>
        </AppText>
        <ProgressBar
          label="Progress"
          value={done}
          max={task.targetQty}
          thick={large}
          tone={reached ? 'moss' : 'brand'}
        />
      </VStack>
      {onType && <IconButton kind="outline" icon="keypad" label="Type my total" onPress={onType} />}
    </HStack>
  );
}

const styles = StyleSheet.create({ large: { minHeight: touch.normal } });
