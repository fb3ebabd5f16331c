import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hasWorkToCarry } from '../../../../domain/board/moves';
import { mayCorrect } from '../../../../domain/board/scope';
import type { Task } from '../../../../domain/records';
import { isFinished } from '../../../../domain/vocabulary';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/layout/Divider';
import { HStack } from '../../../components/layout/HStack';
import { useRecords } from '../../../hooks/useRecords';
import { useUser } from '../../../hooks/useUser';
import { space } from '../../../theme/theme';
import { NowContext, useBoard, type Command } from '../board/BoardContext';

interface TaskCommandsProps {
  task: Task;
  closed: boolean;
  /** A quantity was kept as a note. */
  hasNote: boolean;
}

export function TaskCommands({ task, closed, hasNote }: TaskCommandsProps): ReactElement | null {
  const { from, open } = useBoard();
  const { role } = useUser();
  const now = use(NowContext);
  const can = useRecords(
    (records) => ({
      correct: mayCorrect(records, task, role, now),
      carry: hasWorkToCarry(records, task, now),
    }),
    from,
  );
  const workable = !closed && !isFinished(task.status);
  if (!workable && !can.correct && !can.carry) return null;

  const press = (action: Extract<Command, { taskId: string }>['action']) => () =>
    open({ action, taskId: task.id });
  return (
    <>
      <Divider />
      <HStack wrap gap={0} style={styles.actions}>
        {workable && !!task.operatorId && (
          <Button
            kind="plain"
            icon="radio"
            label="Radio entry"
            onPress={press('radio')}
            style={styles.action}
          />
        )}
        {workable && (
          <Button
            kind="plain"
            icon="flag"
            label="Priority, target"
            onPress={press('edit')}
            style={styles.action}
          />
        )}
        {can.carry && (
          <Button
            kind="plain"
            icon="arrow-redo"
            label="Carry over"
            onPress={press('carryOver')}
            style={styles.action}
          />
        )}
        {can.correct && (
          <Button
            kind="plain"
            icon="create"
            label={hasNote ? 'Count it' : 'Correct quantity'}
            onPress={press('correct')}
            style={styles.action}
          />
        )}
        {workable && (
          <Button
            kind="plain"
            tone="brick"
            icon="close-circle"
            label="Cancel task"
            onPress={press('cancel')}
            style={styles.action}
          />
        )}
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { margin: -space[8] },
  action: { minWidth: '48%', justifyContent: 'flex-start', paddingHorizontal: space[8] },
});
