import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../../theme/theme';

const ARCH_RADII = [104, 176, 284, 446, 690];
const WALL_HEIGHT = 1600;

/** The arched roof of a drive, receding into lamplight. It is centred on its parent and spills out of it. */
export function DriveArches(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.centre}>
      {ARCH_RADII.map((r) => (
        <View
          key={r}
          style={[
            styles.arch,
            {
              left: -r,
              top: -r,
              width: 2 * r,
              height: r + WALL_HEIGHT,
              borderTopLeftRadius: r,
              borderTopRightRadius: r,
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ color }) => ({
  centre: { position: 'absolute', pointerEvents: 'none' },
  arch: { position: 'absolute', opacity: 0.025, backgroundColor: color.lamp },
}));
