import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, touch, useAppTheme, type Tone } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  icon?: IconName;
  tone?: Tone;
  kind?: 'solid' | 'outline' | 'plain';
  size?: keyof typeof touch;
  /** The accessible name, where the label alone does not say what the button acts on. */
  name?: string;
  busy?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  tone = 'brand',
  kind = 'solid',
  size = 'normal',
  name,
  grow,
  style,
  ...press
}: ButtonProps): ReactElement {
  const { solid, onSolid } = useAppTheme().tone[tone];
  const color = kind === 'solid' ? onSolid : solid;
  const glove = size === 'glove';
  return (
    <Tappable
      {...press}
      label={name}
      style={[
        styles.button,
        glove && styles.glove,
        kind === 'plain' ? styles.plain : { borderColor: solid },
        kind === 'solid' && { backgroundColor: solid },
        grow && styles.grow,
        style,
      ]}
    >
      {press.busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={glove ? 24 : 20} color={color} />
      )}
      <AppText variant={glove ? 'heading' : 'strong'} center style={{ color }}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
    maxWidth: '100%',
    paddingHorizontal: space[16],
    paddingVertical: space[8],
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  glove: { minHeight: touch.glove, borderRadius: radius.card, borderWidth: 2 },
  plain: { borderWidth: 0, paddingHorizontal: space[12] },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space[8] },
});
