import type { ReactElement } from 'react';
import { space, themedStyles, touch, useAppTheme, type Tone } from '../../theme/theme';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';

interface ChipProps extends Action {
  selected: boolean;
  icon?: IconName;
  tone?: Tone;
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  selected,
  onPress,
  icon,
  tone = 'brand',
  role = 'checkbox',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { solid, onSolid } = useAppTheme().tone[tone];
  return (
    <Tappable
      role={role}
      checked={selected}
      repeatable
      onPress={onPress}
      style={[styles.chip, selected && { backgroundColor: solid, borderColor: solid }]}
    >
      {icon && <Icon name={icon} size={18} color={selected ? onSolid : solid} />}
      <AppText variant="strong" style={selected && { color: onSolid }}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(({ color }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: space[8],
    paddingHorizontal: space[16],
    borderRadius: touch.normal / 2,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.surface,
  },
}));
