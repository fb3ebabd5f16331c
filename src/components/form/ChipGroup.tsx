import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/theme';
import type { IconName } from '../Icon';
import { HStack } from '../layout/HStack';
import { Chip } from './Chip';
import { LabelledField, type FieldFrame } from './LabelledField';

interface ChipGroupProps<Value> extends FieldFrame {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  hideLabel?: boolean;
  /** Keeps the chips on one line that scrolls sideways. */
  scroll?: boolean;
}

export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
  scroll,
  ...field
}: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <HStack role="radiogroup" aria-label={field.label} wrap={!scroll}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HStack>
  );
  return (
    <LabelledField {...field}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.toEdges}
          contentContainerStyle={styles.inset}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </LabelledField>
  );
}

// Chips slide out under the screen's edge, not under its margin.
const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space[16] },
  inset: { paddingHorizontal: space[16] },
});
