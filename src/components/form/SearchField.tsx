import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { space, useAppTheme } from '../../theme/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useInputStyles } from './useInputStyles';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const theme = useAppTheme();
  const shared = useInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[shared.box, styles.box, focused && shared.focused]}>
      <Icon name="search" soft />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.color.inkSoft}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={shared.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone="neutral"
          repeatable
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingLeft: space[12] } });
