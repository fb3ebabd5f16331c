import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, themedStyles, useTextScale } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { HStack } from '../layout/HStack';

interface StepperProps {
  /** What is stepped through, for the buttons' names: "shift" gives "Previous shift". */
  noun: string;
  previous: string | undefined;
  next: string | undefined;
  onChange: (value: string) => void;
  children: ReactNode;
}

const WIDTH = 320;
/** On a narrower screen nothing fits beside it, so it takes the whole line. */
const SHARES_LINE_FROM = 600;

export function Stepper({ noun, previous, next, onChange, children }: StepperProps): ReactElement {
  const styles = useStyles();
  const room = useWindowDimensions().width;
  const textScale = useTextScale();
  const width = room < SHARES_LINE_FROM * textScale ? room : WIDTH * textScale;
  return (
    <HStack gap={0} align="stretch" style={[styles.frame, { width }]}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${noun}`}
        repeatable
        disabled={!previous}
        onPress={() => previous && onChange(previous)}
      />
      <View style={styles.value}>{children}</View>
      <IconButton
        icon="chevron-forward"
        label={`Next ${noun}`}
        repeatable
        disabled={!next}
        onPress={() => next && onChange(next)}
      />
    </HStack>
  );
}

const useStyles = themedStyles(({ color }) => ({
  frame: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.surface,
  },
  value: {
    flex: 1,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: color.rule,
  },
}));
