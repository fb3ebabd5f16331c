import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { radius, space, themedStyles, useAppTheme } from '../../theme/theme';
import { Icon } from '../Icon';
import { FieldButton } from './FieldButton';
import { LabelledField, type FieldFrame } from './LabelledField';
import { useInputStyles } from './useInputStyles';

interface PickerFieldProps<Value> extends FieldFrame {
  value: Value | null;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value | null) => void;
  /** Names a first choice that stands for none. */
  placeholder?: string;
  hideLabel?: boolean;
  disabled?: boolean;
}

const NONE = '';

export function PickerField<Value extends string>({
  value,
  options,
  onChange,
  placeholder,
  disabled,
  ...field
}: PickerFieldProps<Value>): ReactElement {
  const theme = useAppTheme();
  const styles = useStyles();
  const shared = useInputStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const noneLabel = placeholder ?? 'Choose…';
  const items = placeholder || !chosen ? [{ value: NONE, label: noneLabel }, ...options] : options;
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker<string>
      aria-label={field.label}
      accessibilityLabel={field.label}
      prompt={field.label}
      enabled={!disabled}
      selectedValue={chosen?.value ?? NONE}
      onValueChange={(picked) => onChange(options.find((option) => option.value === picked)?.value ?? null)}
      onFocus={() => setOpen(true)}
      onBlur={() => setOpen(false)}
      dropdownIconColor={theme.color.inkSoft}
      itemStyle={styles.wheelItem}
      style={!isWheel && [shared.input, styles.dropdown]}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );

  // The wheel is tall, so it stays folded away until it is asked for.
  if (isWheel) {
    return (
      <LabelledField {...field}>
        <FieldButton
          label={field.label}
          chosen={chosen?.label}
          placeholder={noneLabel}
          expanded={open}
          invalid={!!field.error}
          disabled={disabled}
          onPress={() => setOpen(!open)}
        />
        {open && picker}
      </LabelledField>
    );
  }
  return (
    <LabelledField {...field}>
      <View style={[shared.box, open && shared.focused, !!field.error && shared.invalid]}>
        {picker}
        {Platform.OS === 'web' && (
          <View style={styles.chevron}>
            <Icon name="chevron-down" soft />
          </View>
        )}
      </View>
    </LabelledField>
  );
}

const useStyles = themedStyles(({ color }) => ({
  wheelItem: { color: color.ink },
  dropdown: Platform.select({
    web: {
      appearance: 'none',
      fontFamily: 'System',
      textOverflow: 'ellipsis',
      paddingRight: 40,
      borderWidth: 0,
      borderRadius: radius.control,
      backgroundColor: color.well,
    },
    default: {},
  }),
  chevron: { position: 'absolute', right: space[12], pointerEvents: 'none' },
}));
