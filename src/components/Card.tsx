import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, signalOf, space, themedStyles, useAppTheme, type Tone } from '../theme/theme';
import { AppText } from './AppText';
import { HStack } from './layout/HStack';
import { Tappable } from './Tappable';

interface CardProps {
  edge?: Tone;
  title?: string;
  badge?: ReactNode;
  /** Makes the whole card a button, which must then hold no other. */
  onPress?: () => unknown;
  label?: string;
  selected?: boolean;
  /** Fills its cell of a `Grid`, so that the cards of a row are equally tall. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  edge,
  title,
  badge,
  onPress,
  label,
  selected,
  grow,
  style,
  children,
}: CardProps): ReactElement {
  const theme = useAppTheme();
  const styles = useStyles();
  const frame = [styles.card, edge && styles.edged, selected && styles.selected, grow && styles.grow, style];
  const content = (
    <>
      {edge && <View style={[styles.edge, { backgroundColor: signalOf(theme, edge).solid }]} />}
      {!!title && (
        <HStack wrap spread>
          <AppText variant="heading">{title}</AppText>
          {badge}
        </HStack>
      )}
      {children}
    </>
  );
  if (onPress)
    return (
      <Tappable label={label} onPress={onPress} style={frame}>
        {content}
      </Tappable>
    );

  const name = label ?? title;
  return (
    <View role={name ? 'group' : undefined} aria-label={name} style={frame}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ color, tone, shadow }) => ({
  card: {
    gap: space[12],
    padding: space[16],
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.surface,
    boxShadow: shadow,
  },
  grow: { flexGrow: 1 },
  edged: { paddingLeft: space[20] },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  selected: { borderColor: tone.brand.solid, boxShadow: `0 0 0 1px ${tone.brand.solid}` },
}));
