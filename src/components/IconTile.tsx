import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme, type Tone } from '../theme/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 44 }: IconTileProps): ReactElement {
  const backgroundColor = useAppTheme().tone[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
