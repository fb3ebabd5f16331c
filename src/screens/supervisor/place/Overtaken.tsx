import type { ReactElement } from 'react';
import type { Task } from '../../../../domain/records';
import { isFinished } from '../../../../domain/vocabulary';
import { Callout } from '../../../components/feedback/Callout';

/** For a sheet whose task was finished while it was open. The sheet stays, with whatever was typed. */
export function Overtaken({ task }: { task: Task }): ReactElement | null {
  if (!isFinished(task.status)) return null;
  return (
    <Callout
      tone="ochre"
      message={`This task was ${task.status === 'done' ? 'completed' : 'cancelled'} while you were here.`}
    />
  );
}
