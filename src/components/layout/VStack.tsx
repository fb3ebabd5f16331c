import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Gap } from '../../theme/theme';

interface VStackProps extends ViewProps {
  gap?: Gap;
  grow?: boolean;
}

export function VStack({ gap = 12, grow, style, ...view }: VStackProps): ReactElement {
  return <View {...view} style={[styles.stack, { gap }, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({ stack: { maxWidth: '100%' }, grow: { flex: 1 } });
