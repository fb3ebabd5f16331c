import type { ReactElement, ReactNode } from 'react';
import { useTextScale, type Gap } from '../theme/theme';
import { VStack } from './layout/VStack';

interface StretchProps {
  /** The least width that it needs at the usual text size. */
  from: number;
  /** Its part of the spare width, against its neighbours'. */
  share?: number;
  gap?: Gap;
  children: ReactNode;
}

/** Fills the spare width of a wrapping `Row`, and takes a line of its own when there is too little. */
export function Stretch({ from, share = 1, gap = 0, children }: StretchProps): ReactElement {
  return (
    <VStack gap={gap} style={{ flexGrow: share, flexBasis: from * useTextScale() }}>
      {children}
    </VStack>
  );
}
