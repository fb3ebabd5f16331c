import { Children, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, useTextScale } from '../../theme/theme';

const GAP = space[12];

/** As many columns as fit, in rows of even length. A shorter row comes first, so the first cells are the widest. */
export function Grid({ narrowest, children }: { narrowest: number; children: ReactNode }): ReactElement {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const count = Children.count(children);
  const fitting = Math.max(1, Math.floor(width / (narrowest * useTextScale() + GAP)));
  const columns = Math.ceil(count / Math.ceil(count / fitting));
  const inFirstRow = count % columns;
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {Children.map(children, (child, i) => (
        <View
          style={[styles.cell, { width: `${Math.floor(100 / (i < inFirstRow ? inFirstRow : columns))}%` }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { flexGrow: 1, padding: GAP / 2 },
});
