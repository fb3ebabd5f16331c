import { useId, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { lettering, space, touch, useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { useAboveKeyboard } from '../layout/FormScroll';
import { LabelledField, type FieldFrame } from './LabelledField';
import { useInputStyles } from './useInputStyles';

interface TextFieldProps extends FieldFrame, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** The unit of measure, shown after what is typed. */
  suffix?: string;
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  suffix,
  large,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const theme = useAppTheme();
  const shared = useInputStyles();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const box = useAboveKeyboard(focused);
  return (
    <LabelledField label={label} hint={hint} error={error} messageId={messageId}>
      <View ref={box} style={[shared.box, focused && shared.focused, !!error && shared.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? messageId : undefined}
          placeholderTextColor={theme.color.inkSoft}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[shared.input, large && styles.large, input.multiline && styles.multiline, style]}
        />
        {!!suffix && (
          <AppText variant={large ? 'heading' : 'strong'} soft style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  large: { minHeight: touch.glove, fontSize: lettering.largeTitle.fontSize, fontWeight: '800' },
  multiline: { minHeight: 88, paddingVertical: space[12], textAlignVertical: 'top' },
  suffix: { flexShrink: 0, paddingRight: space[16] },
});
