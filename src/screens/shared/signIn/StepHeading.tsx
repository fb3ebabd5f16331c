import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { VStack } from '../../../components/layout/VStack';

export function StepHeading({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <VStack gap={4}>
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      <AppText soft>{children}</AppText>
    </VStack>
  );
}
