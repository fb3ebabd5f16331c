import { useMemo, useState } from 'react';
import { runningTask } from '../../../../domain/operator/agenda';
import { briefingOf, type Briefing, type Outage } from '../../../../domain/operator/briefing';
import { startingStep } from '../../../../domain/operator/offeredSteps';
import type { TotalOwed } from '../../../../domain/operator/totalsOwed';
import type { Records } from '../../../../domain/RecordStore';
import { useUser } from '../../../hooks/useUser';
import { useSave, type Changes } from '../useSave';
import { clockOutOf, stepOn } from './changes';

/** What an open sheet asks. It holds the task as it was at the tap, and so outlives a move or a cancellation. */
export type Question =
  | { kind: 'pause' | 'progress' | 'complete'; of: Briefing }
  | { kind: 'unitDown'; of: Briefing; outage: Outage }
  | { kind: 'switch'; of: Briefing; to: Briefing }
  | { kind: 'clockOut'; of: Briefing; attendanceId: string }
  | { kind: 'owed'; owed: TotalOwed };

export interface TaskActions {
  ask: (question: Question | undefined) => void;
  /** Stores a change made with one tap. A failure stays on screen until a later change is stored. */
  tap: (changes: Changes) => Promise<void>;
  begin: (briefing: Briefing) => Promise<void>;
  addOne: (taskId: string) => Promise<void>;
  undo: (taskId: string) => Promise<void>;
  clockOut: (attendanceId: string) => Promise<void>;
  forgetFailure: () => void;
}

export function useTaskActions(): {
  actions: TaskActions;
  question: Question | undefined;
  failure: string | undefined;
} {
  const { id: operatorId } = useUser();
  const save = useSave();
  const [question, ask] = useState<Question>();
  const [failure, setFailure] = useState<string>();

  const actions = useMemo((): TaskActions => {
    const tap = async (changes: Changes): Promise<void> => setFailure(await save(changes));

    function running(records: Records): Briefing | undefined {
      const task = runningTask(records, operatorId);
      return task && briefingOf(records, task, operatorId);
    }

    // Each total is worked out in its turn, so taps that come faster than the screen redraws all count.
    function retotal(taskId: string, total: 'nextQty' | 'undoTo'): Promise<void> {
      return tap((records) => {
        const task = records.get('task', taskId);
        const qty = task ? briefingOf(records, task, operatorId)[total] : null;
        return task && qty !== null ? [stepOn(task, { action: 'progress', qty })] : [];
      });
    }

    return {
      ask,
      tap,
      begin: (next) =>
        tap((records) => {
          const other = running(records);
          if (other?.task.id === next.task.id) return [];
          if (other) ask({ kind: 'switch', of: other, to: next });
          else if (next.outage) ask({ kind: 'unitDown', of: next, outage: next.outage });
          else return [stepOn(next.task, startingStep(next.task))];
          return [];
        }),
      addOne: (taskId) => retotal(taskId, 'nextQty'),
      undo: (taskId) => retotal(taskId, 'undoTo'),
      clockOut: (attendanceId) =>
        tap((records) => {
          const left = running(records);
          if (left) ask({ kind: 'clockOut', of: left, attendanceId });
          return left ? [] : [clockOutOf(attendanceId)];
        }),
      forgetFailure: () => setFailure(undefined),
    };
  }, [operatorId, save]);

  return { actions, question, failure };
}
