import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';
import type { Gap } from '../../theme/theme';

interface HStackProps extends ViewProps {
  gap?: Gap;
  align?: FlexAlignType;
  /** If only one child grows, give it no `flexShrink`: a phone would drop its basis and squeeze it instead. */
  wrap?: boolean;
  spread?: boolean;
  grow?: boolean;
}

export function HStack({
  gap = 8,
  align = 'center',
  wrap,
  spread,
  grow,
  style,
  ...view
}: HStackProps): ReactElement {
  return (
    <View
      {...view}
      style={[
        styles.row,
        { gap, alignItems: align },
        wrap && styles.wrap,
        spread && styles.spread,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1 },
});
