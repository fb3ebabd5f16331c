import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { Stack } from '../../../components/Stack';

interface BreakdownProps {
  title: string;
  /** What the rows come to, in a sentence. */
  summary: string;
  /** Stands in for the summary while there are no rows. */
  whenEmpty: string;
  children: ReactElement[];
}

export function Breakdown({ title, summary, whenEmpty, children }: BreakdownProps): ReactElement {
  return (
    <Stack style={styles.section}>
      <SectionHeading title={title} />
      <Card grow label={title}>
        <AppText soft>{children.length > 0 ? summary : whenEmpty}</AppText>
        {children.length > 0 && <Stack role="list">{children}</Stack>}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { flexGrow: 1 } });
