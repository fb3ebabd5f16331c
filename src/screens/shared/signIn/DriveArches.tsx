import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DRIVE_GLOW } from '../../../theme/theme';

const NEARER = [1, 1.3, 1.75, 2.45, 3.5];

/** The arches of a drive, receding into lamplight. They are centred on their parent and spill far out of it. */
export function DriveArches({ farthestRadius }: { farthestRadius: number }): ReactElement {
  return (
    <View aria-hidden style={styles.centre}>
      {NEARER.map((scale) => scale * farthestRadius).map((r) => (
        <View
          key={r}
          style={[
            styles.arch,
            {
              left: -r,
              top: -r,
              width: 2 * r,
              height: 1.66 * r,
              borderTopLeftRadius: r,
              borderTopRightRadius: r,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  arch: { position: 'absolute', backgroundColor: DRIVE_GLOW },
});
