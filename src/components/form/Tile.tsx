import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useTextScale, useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';

interface TileProps extends Action {
  icon: IconName;
  /** Given, the tile is one of a set of choices; left out, it acts at once. */
  selected?: boolean;
}

const NARROWEST = 100;

export function Tile({ icon, label, onPress, selected }: TileProps): ReactElement {
  const styles = useStyles();
  const { solid, onSolid } = useAppTheme().tone.brand;
  const minWidth = NARROWEST * useTextScale();
  const isChoice = selected !== undefined;
  return (
    <Tappable
      role={isChoice ? 'radio' : 'button'}
      checked={selected}
      repeatable={isChoice}
      onPress={onPress}
      style={[styles.tile, { minWidth }, selected && { backgroundColor: solid, borderColor: solid }]}
    >
      <Icon name={icon} size={28} color={selected ? onSolid : solid} />
      <View style={styles.words}>
        <AppText variant="strong" center style={selected && { color: onSolid }}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ color }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 96,
    alignItems: 'center',

    paddingHorizontal: space[4],
    paddingTop: space[12],
    paddingBottom: space[8],
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.well,
  },
  words: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
}));
