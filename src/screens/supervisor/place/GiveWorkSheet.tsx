import { useCallback, useState, type ReactElement } from 'react';
import { workToGive } from '../../../../domain/board/moves';
import { dotted } from '../../../../domain/descriptions';
import type { Task } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import { outageOf } from '../../../../domain/rules/assignment';
import { personName, taskTitle } from '../../../../domain/taskWords';
import { Button } from '../../../components/Button';
import { Chooser, type Choice } from '../../../components/form/Chooser';
import { useSteadyOrder } from '../../../components/form/useSteadyOrder';
import { stageIcon } from '../../../components/icons';
import { HStack } from '../../../components/layout/HStack';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOverview } from '../../../hooks/useOverview';
import { useRecords } from '../../../hooks/useRecords';
import { onTask } from '../../shared/onTask';
import { useOrder } from '../useOrder';

interface GiveWorkSheetProps {
  shiftId: string;
  operatorId: string;
  onAddTask: () => void;
  onClose: () => void;
}

function taskChoice(records: Records, task: Task): Choice {
  const outage = outageOf(records, task.equipmentId);
  const holder = task.operatorId
    ? `${task.status === 'paused' ? 'Paused with' : 'Waiting for'} ${personName(records, task.operatorId)}`
    : 'No operator';
  return {
    id: task.id,
    title: taskTitle(records, task),
    reason: dotted(holder, `Priority ${task.priority}`, outage),
    icon: stageIcon(task.activity),
    tone: outage ? 'brick' : task.operatorId ? undefined : 'moss',
  };
}

export function GiveWorkSheet({ shiftId, operatorId, onAddTask, onClose }: GiveWorkSheetProps): ReactElement {
  const { give, refusal } = useOrder(onClose);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const name = useRecords((records) => personName(records, operatorId));
  const choices = useSteadyOrder(
    useOverview(
      useCallback(
        (records: Records) => workToGive(records, shiftId).map((task) => taskChoice(records, task)),
        [shiftId],
      ),
    ),
  );
  const chosen = choices.find(({ id }) => id === chosenId);

  return (
    <Sheet
      title="Give work"
      subtitle={name}
      onClose={onClose}
      footer={
        <>
          {refusal}
          <HStack wrap>
            <Button grow kind="outline" icon="add" label="Add task" onPress={onAddTask} />
            <Button
              grow
              icon="checkmark"
              label="Confirm"
              disabled={!chosen}
              onPress={() =>
                chosen &&
                give([onTask(chosen, { action: 'assign', operatorId })], `${chosen.title} moved to ${name}`)
              }
            />
          </HStack>
        </>
      }
    >
      <Chooser
        label="Task"
        choices={choices}
        value={chosenId}
        onChoose={setChosenId}
        emptyText="No task is waiting in this shift. Add one."
      />
    </Sheet>
  );
}
