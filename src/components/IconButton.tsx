import type { ReactElement } from 'react';
import { radius, themedStyles, type Tone } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps extends Action {
  icon: IconName;
  tone?: Tone;
  kind?: 'plain' | 'outline';
  disabled?: boolean;
  repeatable?: boolean;
}

export function IconButton({ icon, tone, kind = 'plain', ...press }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable {...press} style={[styles.button, kind === 'outline' && styles.outline]}>
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ color }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  outline: { borderWidth: 1, borderColor: color.outline },
}));
