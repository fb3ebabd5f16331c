import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { formatNumber } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Gutter } from '../../../components/layout/Gutter';
import { HStack } from '../../../components/layout/HStack';
import { Tappable } from '../../../components/Tappable';
import { useRecords } from '../../../hooks/useRecords';
import { space, themedStyles, useWide } from '../../../theme/theme';
import { STEPS, type StepId } from './steps';

interface StepTabsProps {
  value: StepId;
  onChange: (step: StepId) => void;
}

export function StepTabs({ value, onChange }: StepTabsProps): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const counts = useRecords((records) => STEPS.map(({ id }) => (id === 'mine' ? 0 : records.all(id).length)));
  return (
    <View style={styles.bar}>
      <Gutter style={styles.gutter}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.fill}>
          <HStack role="tablist" aria-label="Parts of the mine" gap={0} align="stretch" style={styles.fill}>
            {STEPS.map(({ id, title, icon }, i) => {
              const tone = id === value ? 'brand' : undefined;
              const count = counts[i] ? formatNumber(counts[i]) : '';
              return (
                <Tappable
                  key={id}
                  role="tab"
                  label={count ? `${title}: ${count}` : title}
                  selected={id === value}
                  repeatable
                  onPress={() => onChange(id)}
                  style={[styles.tab, wide && styles.inLine, tone && styles.current]}
                >
                  <HStack gap={4}>
                    <Icon name={icon} tone={tone} soft />
                    {!!count && (
                      <AppText variant="smallStrong" tone={tone} soft>
                        {count}
                      </AppText>
                    )}
                  </HStack>
                  <AppText variant="smallStrong" tone={tone}>
                    {title}
                  </AppText>
                </Tappable>
              );
            })}
          </HStack>
        </ScrollView>
      </Gutter>
    </View>
  );
}

const useStyles = themedStyles(({ color, tone }) => ({
  bar: { borderBottomWidth: 1, borderColor: color.rule, backgroundColor: color.surface },
  gutter: { paddingHorizontal: space[4] },
  fill: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: space[4],
    paddingVertical: space[8],
    borderBottomWidth: 3,
    borderColor: color.surface,
    outlineOffset: -3,
  },
  inLine: { flexGrow: 0, paddingHorizontal: space[32] },
  current: { borderColor: tone.brand.solid },
}));
