import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles(({ color }) => ({ line: { height: 1, backgroundColor: color.rule } }));
