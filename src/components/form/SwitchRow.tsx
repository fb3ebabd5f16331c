import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { VStack } from '../layout/VStack';
import { Tappable } from '../Tappable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, because the platform's own is too small for a glove. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      label={label}
      checked={value}

      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <VStack gap={0} grow>
        <AppText variant="strong">{label}</AppText>
        {!!description && (
          <AppText variant="small" soft>
            {description}
          </AppText>
        )}
      </VStack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="checkmark" size={16} tone="brand" />}
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ color, tone }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space[16] },
  track: {
    width: 52,
    padding: 3,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.well,
  },
  trackOn: { alignItems: 'flex-end', borderColor: tone.brand.solid, backgroundColor: tone.brand.solid },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.outline,
  },
  thumbOn: { backgroundColor: tone.brand.onSolid },
}));
