import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK_SHAPES, MARK_VIEW_BOX } from '../theme/markShapes';

/** Caplamp's mark, for a dark ground. */
export function Mark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={MARK_VIEW_BOX}>
        {MARK_SHAPES.map((shape) => (
          <Path key={shape.d} {...shape} />
        ))}
      </Svg>
    </View>
  );
}
