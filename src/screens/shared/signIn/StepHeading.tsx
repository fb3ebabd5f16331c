import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Stack } from '../../../components/Stack';

export function StepHeading({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap={4}>
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      <AppText soft>{children}</AppText>
    </Stack>
  );
}
