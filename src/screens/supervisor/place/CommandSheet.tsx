import { useState, type ReactElement } from 'react';
import type { Records } from '../../../../domain/RecordStore';
import { taskTitle } from '../../../../domain/taskWords';
import { useRecords } from '../../../hooks/useRecords';
import type { Command } from '../board/BoardContext';
import { TaskSheet } from '../plan/TaskSheet';
import { CancelSheet } from './CancelSheet';
import { CarrySheet } from './CarrySheet';
import { CheckUnitSheet } from './CheckUnitSheet';
import { CorrectSheet } from './CorrectSheet';
import { EndDelaySheet } from './EndDelaySheet';
import { GiveWorkSheet } from './GiveWorkSheet';
import { PrioritySheet } from './PrioritySheet';
import { RadioSheet } from './RadioSheet';
import { ReassignSheet } from './ReassignSheet';

interface CommandSheetProps {
  command: Command;
  /** The shift that was on screen when the sheet opened. */
  shiftId: string;
  from: Records | undefined;
  onSwitch: (command: Command) => void;
  onClose: () => void;
}

const TASK_SHEETS = {
  radio: RadioSheet,
  edit: PrioritySheet,
  cancel: CancelSheet,
  correct: CorrectSheet,
  carryOver: CarrySheet,
};

export function CommandSheet({ command, shiftId, from, onSwitch, onClose }: CommandSheetProps): ReactElement {
  switch (command.action) {
    case 'reassign':
      return <ReassignSheet holder={command.holder} taskIds={command.taskIds} onClose={onClose} />;
    case 'addTask':
      return (
        <TaskSheet
          shiftId={shiftId}
          placeId={command.placeId}
          operatorId={command.operatorId}
          onClose={onClose}
        />
      );
    case 'giveWork':
      return (
        <GiveWorkSheet
          shiftId={shiftId}
          operatorId={command.operatorId}
          onAddTask={() => onSwitch({ ...command, action: 'addTask' })}
          onClose={onClose}
        />
      );
    case 'checkUnit':
      return <CheckUnitSheet eventId={command.eventId} onClose={onClose} />;
    case 'endReport':
      return <EndDelaySheet delayId={command.delayId} onClose={onClose} />;
    default:
      return <SheetOnTask {...command} from={from} onClose={onClose} />;
  }
}

function SheetOnTask({
  action,
  taskId,
  from,
  onClose,
}: Extract<Command, { taskId: string }> & Pick<CommandSheetProps, 'from' | 'onClose'>): ReactElement | null {
  const latest = useRecords((records) => {
    const task = records.get('task', taskId);
    return task && { task, title: taskTitle(records, task) };
  }, from);
  // If the task is deleted meanwhile the sheet stays, and saving says why it cannot.
  const [opened] = useState(latest);
  const found = latest ?? opened;
  const Chosen = TASK_SHEETS[action];
  return found ? <Chosen {...found} from={from} onClose={onClose} /> : null;
}
