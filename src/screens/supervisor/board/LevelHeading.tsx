import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { levelName } from '../../../../domain/descriptions';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { SectionHeading } from '../../../components/SectionHeading';
import { space } from '../../../theme/theme';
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
  const heading = <SectionHeading title={levelName(level) || 'No level'} count={count} />;
  if (!grid) return <View style={styles.plain}>{heading}</View>;
  return (
    <Row align="flex-end" style={styles.grid}>
      <View style={columns.place}>
        <View style={styles.outdent}>{heading}</View>
      </View>
      <Row aria-hidden grow>
        {TASK_COLUMNS.map((name) => (
          <AppText key={name} variant="caps" soft style={columns[name]}>
            {name}
          </AppText>
        ))}
      </Row>
      <AppText aria-hidden variant="caps" soft style={columns.updated}>
        Updated
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  plain: { paddingBottom: space[8] },
  grid: { paddingLeft: space[20], paddingRight: space[12], paddingVertical: space[4] },
  outdent: { marginLeft: -space[20] },
});
