import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { themedStyles } from '../theme/theme';

function initialsOf(name: string): string {
  const letters = name.split(/[\s._]+/).flatMap((word) => Array.from(word).slice(0, 1));
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

export function Initials({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
      <Text allowFontScaling={false} style={[styles.letters, { fontSize: size * 0.38 }]}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ tone }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', backgroundColor: tone.brand.solid },
  letters: { fontWeight: '900', color: tone.brand.onSolid },
}));
