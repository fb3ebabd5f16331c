import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../domain/words';
import { lettering, radius, space, useAppTheme, type Tone } from '../../theme/theme';
import { AppText } from '../AppText';
import { HStack } from './HStack';

interface SectionHeadingProps {
  title: string;
  count?: number;
  tone?: Tone;
  action?: ReactNode;
}

export function SectionHeading({ title, count, tone, action }: SectionHeadingProps): ReactElement {
  const theme = useAppTheme();
  const backgroundColor = theme.tone[tone ?? 'brand'].solid;
  return (
    <HStack wrap spread style={styles.heading}>
      <HStack>
        <View style={[styles.dot, { backgroundColor }]} />
        <AppText role="heading" aria-level={2} variant="caps" tone={tone} style={styles.title}>
          {title}
        </AppText>
        {count !== undefined && (
          <AppText variant="smallStrong" style={[styles.count, { backgroundColor: theme.color.rule }]}>
            {formatNumber(count)}
          </AppText>
        )}
      </HStack>
      {action}
    </HStack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space[8], paddingLeft: space[4] },
  dot: { width: 8, height: 8, borderRadius: 4 },
  title: { fontSize: lettering.small.fontSize, lineHeight: lettering.small.lineHeight },
  count: { flexShrink: 0, overflow: 'hidden', paddingHorizontal: space[8], borderRadius: radius.control },
});
