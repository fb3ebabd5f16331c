import { use, useCallback, useState, type ReactElement } from 'react';
import { rankOperators, rankUnits } from '../../../../domain/board/candidates';
import type { Holder } from '../../../../domain/board/flag';
import { workloadWith } from '../../../../domain/board/moves';
import { dotted } from '../../../../domain/descriptions';
import type { Task } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import { outageOf } from '../../../../domain/rules/assignment';
import { personName, taskTitle, unitCode } from '../../../../domain/taskWords';
import { isFinished } from '../../../../domain/vocabulary';
import { counted } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import { Chooser, type Choice } from '../../../components/form/Chooser';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { useSteadyOrder } from '../../../components/form/useSteadyOrder';
import { choiceOf } from '../../../components/mine/candidateChoice';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOverview } from '../../../hooks/useOverview';
import { useRecords } from '../../../hooks/useRecords';
import { onTask } from '../../shared/onTask';
import { NowContext } from '../board/BoardContext';
import { useOrder } from '../useOrder';

interface ReassignSheetProps {
  holder: Holder;
  taskIds: readonly string[];
  onClose: () => void;
}

const NOBODY = 'nobody';

const BY_HOLDER = {
  operatorId: { noun: 'operator', rank: rankOperators, nameOf: personName },
  equipmentId: { noun: 'unit', rank: rankUnits, nameOf: unitCode },
};

/** Moves one task, or all that an operator or a unit has left, to another. */
export function ReassignSheet({ holder, taskIds, onClose }: ReassignSheetProps): ReactElement {
  const { noun, rank, nameOf } = BY_HOLDER[holder];
  const now = use(NowContext);
  const { give, refusal } = useOrder(onClose);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [moveAll, setMoveAll] = useState(false);

  const { given, workload, holderName, candidates } = useOverview(
    useCallback(
      (records: Records) => {
        const tasks = taskIds
          .flatMap((id) => records.get('task', id) ?? [])
          .filter(({ status }) => !isFinished(status));
        const [first] = tasks;
        const heldBy = first?.[holder];
        const titled = (task: Task): { id: string; title: string } => ({
          id: task.id,
          title: taskTitle(records, task),
        });
        return {
          given: tasks.map(titled),
          workload: first ? workloadWith(records, first, holder).map(titled) : [],
          holderName: heldBy ? nameOf(records, heldBy) : null,
          candidates: first
            ? rank(records, { ...first, taskIds }, now)
                .filter(({ id }) => id !== heldBy)
                .map((candidate) => ({ ...choiceOf(candidate), code: holder === 'equipmentId' }))
            : [],
        };
      },
      [holder, taskIds, rank, nameOf, now],
    ),
  );
  const choices = useSteadyOrder(candidates);
  if (holderName)
    choices.push({ id: NOBODY, title: `No ${noun}`, reason: `Take it off ${holderName}`, icon: 'remove' });

  const chosen = choices.find(({ id }) => id === chosenId);
  const outage = useRecords((records) => outageOf(records, chosenId));
  const moving = moveAll ? workload : given;
  const what = moving.length === 1 ? moving[0]?.title : counted(moving.length, 'task');

  function confirm({ id, title }: Choice): unknown {
    const payload = {
      action: 'assign' as const,
      [holder]: id === NOBODY ? null : id,
      ...(outage && { confirmed: true }),
    };
    return give(
      moving.map((task) => onTask(task, payload)),
      id === NOBODY ? `${what} taken off ${holderName}` : `${what} moved to ${title}`,
    );
  }

  return (
    <Sheet
      title={`${holderName ? 'Reassign' : 'Assign'} ${noun}`}
      subtitle={dotted(what, holderName && `now with ${holderName}`)}
      onClose={onClose}
      footer={
        <>
          {refusal}
          {!!outage && (
            <Callout tone="ochre" title={outage} message="The work will wait until it is back in service." />
          )}
          <Button
            icon="checkmark"
            label={outage ? 'Confirm anyway' : 'Confirm'}
            disabled={!chosen}
            onPress={() => chosen && confirm(chosen)}
          />
        </>
      }
    >
      {given.length === 1 && workload.length > 1 && (
        <SwitchRow
          label={`Move all ${workload.length} tasks of ${holderName}`}
          value={moveAll}
          onChange={setMoveAll}
        />
      )}
      {moving.length > 1 && (
        <AppText variant="small" soft numberOfLines={4}>
          {dotted(...moving.map(({ title }) => title))}
        </AppText>
      )}
      <Chooser
        label={`New ${noun}`}
        choices={choices}
        value={chosenId}
        onChoose={setChosenId}
        emptyText={
          given.length === 0
            ? 'This work was completed or cancelled while you were here.'
            : `The mine has no ${noun}s yet. A Manager adds them in Mine Setup.`
        }
      />
    </Sheet>
  );
}
