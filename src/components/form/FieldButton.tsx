import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { useInputStyles } from './useInputStyles';

interface FieldButtonProps {
  label: string;
  chosen: string | undefined;
  placeholder: string;
  expanded: boolean;
  invalid: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, shows what is chosen, and opens the choices. */
export function FieldButton({
  label,
  chosen,
  placeholder,
  invalid,
  ...press
}: FieldButtonProps): ReactElement {
  const shared = useInputStyles();
  const shown = chosen ?? placeholder;
  return (
    <Tappable
      {...press}
      label={`${label}: ${shown}`}
      style={[shared.box, shared.padded, invalid && shared.invalid]}
    >
      <AppText soft={chosen === undefined} style={styles.value}>
        {shown}
      </AppText>
      <Icon name={press.expanded ? 'chevron-up' : 'chevron-down'} soft />
    </Tappable>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: space[12] + 1 } });
