import type { ReactElement, ReactNode } from 'react';
import { CrashBoundary } from '../../components/feedback/CrashBoundary';
import { useCrashReport } from '../../hooks/useCrashReport';

/** Contains and reports a crash in its children. The Outbox and sync live above it, and carry on. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  const report = useCrashReport();
  return (
    <CrashBoundary
      title="This screen stopped working"
      message="Everything that you saved is still on this device and keeps syncing."
      onCrash={(error) => report(error, 'Drawing a screen')}
    >
      {children}
    </CrashBoundary>
  );
}
