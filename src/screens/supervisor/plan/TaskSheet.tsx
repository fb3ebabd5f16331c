import { revalidateLogic } from '@tanstack/react-form';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import * as v from 'valibot';
import { changedFields } from '../../../../domain/changedFields';
import type { Shift, Task } from '../../../../domain/records';
import { taskTitle } from '../../../../domain/taskWords';
import { useToast } from '../../../components/feedback/Toast';
import { SaveButtons } from '../../../components/form/SaveButtons';
import { useAppForm } from '../../../components/form/useAppForm';
import { useNow } from '../../../hooks/useNow';
import { useRecords } from '../../../hooks/useRecords';
import { useShift } from '../../../hooks/useShift';
import { onTask } from '../../shared/onTask';
import { DropTask } from './DropTask';
import { TaskFields } from './TaskFields';
import { BLANK_TASK, suggestionFor, taskSchema, valuesOf, type TaskValues } from './taskValues';
import { useAssigning } from './useAssigning';

interface TaskSheetProps {
  shiftId: string;
  /** What a new task starts with. */
  placeId?: string;
  operatorId?: string;
  /** Left out, the sheet adds a task. */
  task?: Task;
  onClose: () => void;
}

/** Open while mounted. */
export function TaskSheet(props: TaskSheetProps): ReactElement | null {
  const { shift } = useShift(props.shiftId);
  return shift ? <TaskForm {...props} shift={shift} /> : null;
}

function TaskForm({ shift, onClose, ...given }: TaskSheetProps & { shift: Shift }): ReactElement {
  const records = useRecords((all) => all);
  const now = useNow();
  const toast = useToast();
  const { assign, refusal, question } = useAssigning();
  // As it was when the sheet opened: an edit sends only what was changed here.
  const [task] = useState(given.task);
  const [saved, setSaved] = useState<string>();
  const scroller = useRef<ScrollView>(null);
  // The place and the target, where a task starts and can be wrong, are at the top.
  const showTop = (): void => scroller.current?.scrollTo({ y: 0 });

  const placeId = given.placeId ?? null;
  const blank = { ...BLANK_TASK, placeId, operatorId: given.operatorId ?? null };
  const [defaultValues, setDefaults] = useState<TaskValues>(() =>
    task ? valuesOf(task) : { ...blank, ...suggestionFor(records, { shift, now, placeId }) },
  );

  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: taskSchema },
    onSubmitMeta: { another: false },
    onSubmitInvalid: showTop,
    async onSubmit({ value, meta, formApi }) {
      const fields = v.parse(taskSchema, value);
      if (task) {
        const changes = changedFields(task, fields);
        if (Object.keys(changes).length === 0) return onClose();
        return assign((confirmed) => [onTask(task, { action: 'assign', ...changes, confirmed })], onClose);
      }
      return assign(
        (confirmed) => [
          { entity: 'task', op: 'create', payload: { ...fields, shiftId: shift.id, confirmed } },
        ],
        () => {
          const news = `${taskTitle(records, fields)} added`;
          if (!meta.another) {
            toast(news);
            return onClose();
          }
          setSaved(news);
          setDefaults(BLANK_TASK);
          formApi.reset(BLANK_TASK);
          showTop();
        },
      );
    },
  });

  const inBulk = !task && !given.placeId && !given.operatorId;
  return (
    <form.AppForm>
      <form.Sheet
        title={task ? 'Edit task' : 'Add task'}
        subtitle={task && taskTitle(records, task)}
        scrollRef={scroller}
        onClose={onClose}
        footer={
          <SaveButtons
            adding={inBulk}
            saved={saved}
            refusal={refusal}
            onSave={(next) => form.handleSubmit(next)}
          />
        }
      >
        <TaskFields form={form} shift={shift} task={task} />
        {task && <DropTask task={task} onDone={onClose} />}
        {question}
      </form.Sheet>
    </form.AppForm>
  );
}
