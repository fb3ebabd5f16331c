import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  OnBand,
  radius,
  space,
  themedStyles,
  useRail,
  useTextScale,
  useTight,
  useWide,
} from '../../theme/theme';
import { AppText } from '../AppText';
import { Gutter } from './Gutter';
import { HStack } from './HStack';
import { StatStrip, type Stat } from './StatStrip';

interface HeroProps {
  title: string;
  subtitle?: string;
  /** Sits beside the title. */
  badge?: ReactNode;
  action?: ReactNode;
  stats?: readonly Stat[];
  children?: ReactNode;
}

const OVERLAP = space[32];

/** Continues the dark header into a home screen. */
export function Hero({ title, subtitle, badge, action, stats, children }: HeroProps): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const rail = useRail();
  const tight = useTight();
  const flexBasis = (wide ? 260 : 130) * useTextScale();
  return (
    <View>
      <View style={[styles.band, !rail && styles.rounded, stats && styles.overlapped]}>
        <OnBand>
          <Gutter style={styles.content}>
            <HStack wrap gap={12}>
              <View style={[styles.titles, { flexBasis }]}>
                <HStack wrap>
                  <AppText role="heading" aria-level={1} variant={wide ? 'largeTitle' : 'title'}>
                    {title}
                  </AppText>
                  {badge}
                </HStack>
                {!!subtitle && (
                  <AppText soft variant={tight ? 'small' : 'regular'}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              {action}
            </HStack>
            {children}
          </Gutter>
        </OnBand>
      </View>
      {stats && (
        <Gutter style={styles.stats}>
          <StatStrip stats={stats} />
        </Gutter>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ color }) => ({
  band: { paddingTop: space[8], paddingBottom: space[16], backgroundColor: color.band },
  rounded: { borderBottomLeftRadius: radius.chip, borderBottomRightRadius: radius.chip },
  overlapped: { paddingBottom: OVERLAP + space[12] },
  content: { gap: space[12] },
  titles: { flexGrow: 1, maxWidth: '100%' },
  stats: { marginTop: -OVERLAP },
}));
