import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { targetProduction } from '../../../../domain/figures/production';
import { planRows } from '../../../../domain/plan/rows';
import { planWarnings } from '../../../../domain/plan/warnings';
import type { Shift, Task } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import { mayChange, shiftStateAt } from '../../../../domain/shifts';
import { counted } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import { useToast } from '../../../components/feedback/Toast';
import { HStack } from '../../../components/layout/HStack';
import { Screen } from '../../../components/layout/Screen';
import { useNow } from '../../../hooks/useNow';
import { useOverview } from '../../../hooks/useOverview';
import { useRecords } from '../../../hooks/useRecords';
import { useSend } from '../../../hooks/useSend';
import { useUser } from '../../../hooks/useUser';
import { useWide } from '../../../theme/theme';
import { ShiftCrew } from '../ShiftCrew';
import { NoTasks } from './NoTasks';
import { PlanHero } from './PlanHero';
import { PlanNotes } from './PlanNotes';
import { PublishSheet } from './PublishSheet';
import { TaskList } from './TaskList';
import { TaskSheet } from './TaskSheet';
import { UnfinishedWorkSheet } from './UnfinishedWorkSheet';
import { useUnfinishedWork } from './useUnfinishedWork';

export type PlanSheet = { name: 'task'; task?: Task } | { name: 'publish' } | { name: 'carryOver' };

interface ShiftPlanProps {
  shift: Shift;
  from: Records | undefined;
  chooser: ReactNode;
  sheet: PlanSheet | undefined;
  onSheet: (sheet: PlanSheet | undefined) => void;
}

export function ShiftPlan({ shift, from, chooser, sheet, onSheet }: ShiftPlanProps): ReactElement {
  const { send } = useSend();
  const toast = useToast();
  const wide = useWide();
  const state = shiftStateAt(shift, useNow());
  const closed = state === 'closed';
  const editable = mayChange(state, useUser().role);
  const hasPlace = useRecords((records) => records.all('place').some((place) => !place.archived));
  const unfinished = useUnfinishedWork(closed ? null : shift);
  const { rows, warnings, target } = useOverview(
    useCallback(
      (records: Records) => {
        // Today's breakdowns and rosters say nothing about a shift that is over.
        const found = closed ? [] : planWarnings(records, shift);
        const tasks = records.where('task', 'shiftId', shift.id);
        return {
          rows: planRows(records, shift, found),
          warnings: found,
          target: targetProduction(records, tasks),
        };
      },
      [shift, closed],
    ),
    from,
  );
  const taskCount = rows.filter(({ task }) => task.status !== 'cancelled').length;
  const close = (): void => onSheet(undefined);

  async function publish(confirmed: boolean): Promise<void> {
    const payload = { action: 'publish', confirmed } as const;
    const result = await send({ entity: 'shift', op: 'update', recordId: shift.id, payload });
    close();
    if (!result.ok) toast(`Not published: ${result.reason}`, 'brick');
  }

  const publishable = state === 'draft' && taskCount > 0;
  const footer = editable && hasPlace && (
    <HStack wrap style={styles.buttons}>
      <Button
        grow={!wide}
        kind={publishable ? 'outline' : 'solid'}
        icon="add"
        label="Add task"
        onPress={() => onSheet({ name: 'task' })}
      />
      {publishable && (
        <Button
          grow={!wide}
          icon="paper-plane"
          label="Publish"
          onPress={() => (warnings.length > 0 ? onSheet({ name: 'publish' }) : publish(false))}
        />
      )}
    </HStack>
  );

  return (
    <Screen scroll={false} width="full" footer={footer}>
      <TaskList
        rows={rows}
        onEdit={editable ? (task) => onSheet({ name: 'task', task }) : undefined}
        hero={
          <PlanHero
            shiftId={shift.id}
            state={state}
            totals={{ ...target, tasks: taskCount, warnings: warnings.length }}
          >
            <HStack wrap>
              {chooser}
              <ShiftCrew shift={shift} editable={editable} />
            </HStack>
          </PlanHero>
        }
      >
        <PlanNotes shiftId={shift.id} closed={closed} editable={editable} />
        {unfinished && (
          <Callout
            icon="return-down-forward"
            title={`${counted(unfinished.tasks.length, 'unfinished task')} from the last shift`}
            action={{ label: 'Carry over', onPress: () => onSheet({ name: 'carryOver' }) }}
          />
        )}
        {rows.length === 0 && <NoTasks closed={closed} hasPlace={hasPlace} />}
      </TaskList>
      {sheet?.name === 'task' && <TaskSheet shiftId={shift.id} task={sheet.task} onClose={close} />}
      {sheet?.name === 'publish' && <PublishSheet warnings={warnings} onPublish={publish} onClose={close} />}
      {sheet?.name === 'carryOver' && <UnfinishedWorkSheet work={unfinished} into={shift} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-end' } });
