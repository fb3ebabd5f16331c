import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { VStack } from '../../../components/layout/VStack';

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
      <VStack gap={0}>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        <AppText variant="small" soft>
          {children.length > 0 ? summary : whenEmpty}
        </AppText>
      </VStack>
      {children.length > 0 && (
        <VStack role="list" gap={8}>
          {children}
        </VStack>
      )}
    </Card>
  );
}
