import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { carryOverRequest, remainingQty } from '../../../../domain/carryOver';
import { dotted } from '../../../../domain/descriptions';
import { formatDate, shiftName } from '../../../../domain/mineTime';
import type { Shift, Task } from '../../../../domain/records';
import { outageOf } from '../../../../domain/rules/assignment';
import { taskTitle } from '../../../../domain/taskWords';
import { counted, formatNumber, formatQuantity } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import { useToast } from '../../../components/feedback/Toast';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { HStack } from '../../../components/layout/HStack';
import { PagedRows } from '../../../components/layout/PagedRows';
import { Sheet } from '../../../components/sheets/Sheet';
import { useMine } from '../../../hooks/useMine';
import { useNow } from '../../../hooks/useNow';
import { useRecords } from '../../../hooks/useRecords';
import { space } from '../../../theme/theme';
import { useAssigning } from './useAssigning';
import type { UnfinishedWork } from './useUnfinishedWork';

interface UnfinishedWorkSheetProps {
  work: UnfinishedWork | null;
  into: Shift;
  onClose: () => void;
}

export function UnfinishedWorkSheet({ work, into, onClose }: UnfinishedWorkSheetProps): ReactElement {
  const mine = useMine();
  const now = useNow();
  const toast = useToast();
  const { assign, refusal, question } = useAssigning();
  const [choice, setChoice] = useState<{ rest: boolean; byId: Record<string, boolean> }>({
    rest: true,
    byId: {},
  });
  const isChosen = ({ id }: Task): boolean => choice.byId[id] ?? choice.rest;
  const tasks = work?.tasks ?? [];
  const chosen = tasks.filter(isChosen);

  function carryOver(): Promise<void> {
    return assign(
      (confirmed, records) =>
        chosen
          .map((task) => carryOverRequest(records, task, into))
          .map((request) => ({ ...request, payload: { ...request.payload, confirmed } })),
      () => {
        toast(`${counted(chosen.length, 'task')} carried over`);
        onClose();
      },
    );
  }

  const footer = (
    <>
      {!!refusal && <Callout tone="brick" title="Nothing was carried over" message={refusal} />}
      <HStack wrap>
        {tasks.length > 1 && (
          <Button
            kind="outline"
            label={chosen.length > 0 ? 'None' : 'All'}
            onPress={() => setChoice({ rest: chosen.length === 0, byId: {} })}
          />
        )}
        <Button
          grow
          label={`Carry over ${counted(chosen.length, 'task')}`}
          disabled={chosen.length === 0}
          onPress={carryOver}
        />
      </HStack>
    </>
  );

  return (
    <Sheet
      title="Unfinished work"
      subtitle={work ? dotted(shiftName(mine, work.shift), formatDate(work.shift.date)) : 'None is left'}
      footer={work && footer}
      onClose={onClose}
    >
      {work && work.shift.endAt > now && (
        <Callout tone="ochre" message="That shift is still running, so less may be left by its end." />
      )}
      {work && (
        <PagedRows items={tasks}>
          {(task) => (
            <UnfinishedRow
              key={task.id}
              task={task}
              value={isChosen(task)}
              onChange={(value) => setChoice({ ...choice, byId: { ...choice.byId, [task.id]: value } })}
            />
          )}
        </PagedRows>
      )}
      {question}
    </Sheet>
  );
}

interface UnfinishedRowProps {
  task: Task;
  value: boolean;
  onChange: (value: boolean) => void;
}

function UnfinishedRow({ task, ...choice }: UnfinishedRowProps): ReactElement {
  const title = useRecords((records) => taskTitle(records, task));
  const outage = useRecords((records) => outageOf(records, task.equipmentId));
  const left = `${formatNumber(remainingQty(task))} of ${formatQuantity(task.targetQty, task.unit)} left`;
  return (
    <View style={styles.row}>
      <SwitchRow {...choice} label={title} description={dotted(left, outage)} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space[16], paddingVertical: space[8] } });
