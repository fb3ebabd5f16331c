import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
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
    <Card grow label={title}>
      <Stack gap={0}>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        <AppText variant="small" soft>
          {children.length > 0 ? summary : whenEmpty}
        </AppText>
      </Stack>
      {children.length > 0 && (
        <Stack role="list" gap={8}>
          {children}
        </Stack>
      )}
    </Card>
  );
}
