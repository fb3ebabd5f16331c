import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles, useTight, useWide, type Tone } from '../../theme/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

export interface Stat {
  label: string;
  value: string;
  /** Follows the value in small type: "/ 3,100 t". */
  detail?: string;
  tone?: Tone;
  progress?: Omit<ComponentProps<typeof ProgressBar>, 'label'>;
}

export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactElement {
  const styles = useStyles();
  const phoneSize = useTight() ? 'heading' : 'title';
  const size = useWide() ? 'largeTitle' : phoneSize;
  return (
    <Card style={styles.card}>
      <View style={styles.cells}>
        {stats.map(({ label, value, detail, tone, progress }) => (
          <View key={label} accessible style={styles.cell}>
            <AppText variant={size} tone={tone} center>
              {value}
              {!!detail && <AppText variant="smallStrong" soft style={styles.detail}>{` ${detail}`}</AppText>}
            </AppText>
            <AppText variant="caps" soft center>
              {label}
            </AppText>
            {progress && (
              <View style={styles.bar}>
                <ProgressBar {...progress} label={`${label} against plan`} />
              </View>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ color }) => ({
  card: { padding: 0 },
  // Every cell has a rule on its left; the card clips that of the first in each line.
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space[12],
    marginLeft: -1,
    paddingVertical: space[12],
  },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space[4],
    borderLeftWidth: 1,
    borderColor: color.rule,
  },
  detail: { letterSpacing: 0 },
  bar: { paddingHorizontal: space[8], paddingTop: space[8] },
}));
