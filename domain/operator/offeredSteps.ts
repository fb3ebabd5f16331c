import type { StepAction, TaskStatus } from '../vocabulary';

const STEPS: Partial<Record<TaskStatus, readonly StepAction[]>> = {
  planned: ['start'],
  in_progress: ['progress', 'pause', 'complete'],
  paused: ['resume'],
};

/** The steps that a task offers. The server takes any, since it cannot know what a device was showing. */
export function offeredSteps(status: TaskStatus): readonly StepAction[] {
  return STEPS[status] ?? [];
}

export function startingStep({ status }: { status: TaskStatus }): { action: 'start' | 'resume' } {
  return { action: status === 'planned' ? 'start' : 'resume' };
}
