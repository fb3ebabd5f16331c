import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NotSetUp } from '../NotSetUp';

export function NoTasks({ closed, hasPlace }: { closed: boolean; hasPlace: boolean }): ReactElement {
  if (closed) {
    return <EmptyState icon="calendar" title="Nothing was planned" message="Choose a later shift to plan." />;
  }
  if (hasPlace) {
    return (
      <EmptyState
        icon="calendar"
        title="No tasks yet"
        message="Add this shift’s tasks. Operators see them once you publish."
      />
    );
  }
  return (
    <NotSetUp
      icon="location"
      title="No working places yet"
      toManager="Every task needs one. Add them in Mine Setup."
      toSupervisor="Every task needs one. Ask a Manager to add them in Mine Setup."
    />
  );
}
