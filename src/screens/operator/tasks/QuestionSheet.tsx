import type { ReactElement } from 'react';
import { startingStep } from '../../../../domain/operator/offeredSteps';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import type { Change } from '../../../services/sync/changes';
import { clockOutOf, stepOn } from './changes';
import { PauseSheet } from './PauseSheet';
import { TotalSheet } from './TotalSheet';
import type { Question, TaskActions } from './useTaskActions';

interface QuestionSheetProps {
  question: Question;
  actions: TaskActions;
}

export function QuestionSheet({ question, actions }: QuestionSheetProps): ReactElement {
  const close = (): void => actions.ask(undefined);
  const confirm = (...changes: Change[]): Promise<void> => actions.tap(changes).then(close);

  switch (question.kind) {
    case 'pause':
      return <PauseSheet running={question.of} onClose={close} />;
    case 'switch':
      return <PauseSheet running={question.of} next={question.to} onClose={close} />;
    case 'progress':
    case 'complete':
      return <TotalSheet {...question.of} kind={question.kind} onClose={close} />;
    case 'owed': {
      const { taskId, title, qty, ...task } = question.owed;
      return (
        <TotalSheet kind="owed" task={{ ...task, id: taskId }} title={title} ownQty={qty} onClose={close} />
      );
    }
    case 'unitDown': {
      const { task } = question.of;
      return (
        <ConfirmDialog
          size="glove"
          tone="brick"
          {...question.outage}
          confirmLabel="Start anyway"
          cancelLabel="Not now"
          onConfirm={() => confirm(stepOn(task, startingStep(task)))}
          onCancel={close}
        />
      );
    }
    case 'clockOut': {
      const pause = stepOn(question.of.task, { action: 'pause', category: 'shift_change' });
      return (
        <ConfirmDialog
          size="glove"
          title="A task is still running"
          message={`${question.of.title} will be paused for shift change. If it is finished, go back and complete it first.`}
          confirmLabel="Pause and clock out"
          cancelLabel="Go back"
          onConfirm={() => confirm(pause, clockOutOf(question.attendanceId))}
          onCancel={close}
        />
      );
    }
  }
}
