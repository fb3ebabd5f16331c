import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { touch } from '../theme/theme';
import { useGuardedPress } from './PressGuard';
import { spaceBarProps } from './spaceBarProps';

interface TappableProps {
  onPress: () => unknown;
  role?: Role;
  /** The accessible name, where the text inside does not give it. */
  label?: string;
  checked?: boolean;
  selected?: boolean;
  expanded?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For a control that is meant to be tapped in quick succession. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be pressed. */
export function Tappable({
  onPress,
  role = 'button',
  label,
  checked,
  selected,
  expanded,
  busy,
  disabled,
  repeatable,
  style,
  children,
}: TappableProps): ReactElement {
  const guardedPress = useGuardedPress();
  const press = (): void => guardedPress(onPress, repeatable);
  return (
    <Pressable
      {...(role !== 'button' && !disabled && spaceBarProps(press))}
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      aria-expanded={expanded}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}

      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touch.normal, minWidth: touch.normal },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
