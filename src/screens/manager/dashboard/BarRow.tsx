import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { radius, space, useAppTheme, type Tone } from '../../../theme/theme';

/** A piece of the bar, from where the one before it ends to this percentage of the width. */
interface Bar {
  to: number | null;
  pale?: boolean;
}

interface BarRowProps {
  icon?: IconName;
  title: string;
  detail: string;
  value: string;
  tone: Tone;
  bars: Bar[];
}

const THICKNESS = 6;

export function BarRow({ icon, title, detail, value, tone, bars }: BarRowProps): ReactElement {
  const theme = useAppTheme();
  return (
    <VStack role="listitem" accessible gap={4}>
      <HStack align="flex-start">
        {icon && <Icon name={icon} soft />}
        <View style={styles.words}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="small" soft>
            {detail}
          </AppText>
        </View>
        <AppText variant="strong">{value}</AppText>
      </HStack>
      <View aria-hidden style={styles.bar}>
        <Svg width="100%" height={THICKNESS}>
          <Rect width="100%" height={THICKNESS} fill={theme.color.well} />
          {bars.map(({ to, pale }, i) => {
            const from = bars[i - 1]?.to ?? 0;
            return (
              <Rect
                key={i}
                x={`${from}%`}
                width={`${(to ?? from) - from}%`}
                height={THICKNESS}
                fill={theme.tone[tone].solid}
                fillOpacity={pale ? 0.3 : 1}
              />
            );
          })}
        </Svg>
      </View>
    </VStack>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  title: { minWidth: '40%', paddingRight: space[8] },
  bar: { overflow: 'hidden', borderRadius: radius.control },
});
