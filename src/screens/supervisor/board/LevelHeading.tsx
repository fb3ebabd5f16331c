import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { levelName } from '../../../../domain/descriptions';
import { AppText } from '../../../components/AppText';
import { HStack } from '../../../components/layout/HStack';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { radius, space, themedStyles } from '../../../theme/theme';
import { columns } from './columns';

const TASK_COLUMNS = ['task', 'status', 'operator', 'unit', 'progress'] as const;

/** Names a level and, in the grid, the columns under it. */
export const LevelHeading = memo(function LevelHeading({
  level,
  count,
  grid,
}: {
  level: string;
  count: number;
  grid: boolean;
}): ReactElement {
  const styles = useStyles();
  const heading = <SectionHeading title={levelName(level) || 'No level'} count={count} />;
  if (!grid) return <View style={styles.plain}>{heading}</View>;
  return (
    <HStack style={styles.grid}>
      <View style={columns.place}>
        <View style={styles.outdent}>{heading}</View>
      </View>
      <HStack aria-hidden grow>
        {TASK_COLUMNS.map((name) => (
          <AppText key={name} variant="caps" soft style={columns[name]}>
            {name}
          </AppText>
        ))}
      </HStack>
      <AppText aria-hidden variant="caps" soft style={columns.updated}>
        Updated
      </AppText>
    </HStack>
  );
});

const useStyles = themedStyles(({ color }) => ({
  plain: { paddingBottom: space[8] },
  grid: {
    marginTop: space[8],
    paddingLeft: space[20],
    paddingRight: space[12],
    paddingVertical: space[4],
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.well,
  },
  outdent: { marginLeft: -space[12], marginTop: -space[8] },
}));
