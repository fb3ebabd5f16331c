import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/words';
import { lettering, radius, space, useTheme, type Tone } from '../theme/theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface SectionHeadingProps {
  title: string;
  count?: number;
  tone?: Tone;
  action?: ReactNode;
}

export function SectionHeading({ title, count, tone, action }: SectionHeadingProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = theme.tone[tone ?? 'brand'].solid;
  return (
    <Row wrap spread style={styles.heading}>
      <Row>
        <View style={[styles.dot, { backgroundColor }]} />
        <AppText role="heading" aria-level={2} variant="caps" tone={tone} style={styles.title}>
          {title}
        </AppText>
        {count !== undefined && (
          <AppText variant="smallStrong" style={[styles.count, { backgroundColor: theme.color.rule }]}>
            {formatNumber(count)}
          </AppText>
        )}
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space[8], paddingLeft: space[4] },
  dot: { width: 8, height: 8, borderRadius: 4 },
  title: { fontSize: lettering.small.fontSize, lineHeight: lettering.small.lineHeight },
  count: { flexShrink: 0, overflow: 'hidden', paddingHorizontal: space[8], borderRadius: radius.control },
});
