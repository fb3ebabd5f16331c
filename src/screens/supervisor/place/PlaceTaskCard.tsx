import { memo, use, type ReactElement } from 'react';
import { totalWithNotes } from '../../../../domain/board/notes';
import { taskLine } from '../../../../domain/board/taskLine';
import { carriedTo } from '../../../../domain/carryOver';
import { dotted } from '../../../../domain/descriptions';
import { formatDate, mineTime, shiftName } from '../../../../domain/mineTime';
import type { Task } from '../../../../domain/records';
import { logOf, minutesWorked } from '../../../../domain/taskLog';
import { personName } from '../../../../domain/taskWords';
import type { NoticeKind } from '../../../../domain/vocabulary';
import { formatDuration, formatQuantity, label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Callout } from '../../../components/feedback/Callout';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { statusLook } from '../../../components/mine/statusLooks';
import { StatusTag } from '../../../components/mine/StatusTag';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';
import { NowContext, useBoard } from '../board/BoardContext';
import { OrderBadge } from '../board/OrderBadge';
import { PauseWords, Progress, Quantity } from '../board/TaskCells';
import { Refusals } from '../Refusals';
import { Holders } from './Holders';
import { TaskCommands } from './TaskCommands';

const ORDER_WORDS: Record<NoticeKind, string> = {
  published: 'Plan',
  assigned: 'New task',
  changed: 'Change',
  moved: 'Handover',
  cancelled: 'Cancellation',
  completed: 'Completion',
};

export const PlaceTaskCard = memo(function PlaceTaskCard({ task }: { task: Task }): ReactElement {
  const { scope, from, queued } = useBoard();
  const mine = useMine();
  const now = use(NowContext);
  const { line, shares, noted, carriedInto } = useRecords(
    (records) => ({
      line: taskLine(records, scope, task, queued),
      shares: task.credits.map(
        ({ operatorId, qty }) => `${personName(records, operatorId)} ${formatQuantity(qty, task.unit)}`,
      ),
      noted: totalWithNotes(task, logOf(records, task.id)),
      carriedInto: records.get('shift', carriedTo(records, task)?.shiftId),
    }),
    from,
  );
  const worked = minutesWorked(task, now);
  const remarks = dotted(
    task.credits.some(({ operatorId }) => operatorId !== task.operatorId) && shares.join(', '),
    task.correctedAt && 'Corrected',
    task.carried &&
      `Carried over, with ${formatQuantity(task.carried.countedQty, task.unit)} already counted`,
    carriedInto && `Carried over to ${shiftName(mine, carriedInto)}, ${formatDate(carriedInto.date)}`,
  );

  return (
    <Card
      edge={line.unitTrouble ? 'brick' : statusLook(task.status).tone}
      title={label(task.activity)}
      badge={<StatusTag status={task.status} />}
    >
      <Refusals entity="task" recordId={task.id} />
      <VStack gap={4}>
        <HStack wrap spread>
          <Quantity line={line} />
          <AppText variant="small" soft>
            {dotted(
              line.otherShift,
              `Priority ${task.priority}`,
              worked >= 1 && `${formatDuration(worked)} worked`,
            )}
          </AppText>
        </HStack>
        <Progress line={line} />
        <PauseWords line={line} />
        {!!remarks && (
          <AppText variant="small" soft>
            {remarks}
          </AppText>
        )}
      </VStack>
      <Holders task={task} line={line} />
      {line.orders.length > 0 && (
        <VStack gap={4}>
          {line.orders.map((order) => (
            <HStack key={order.id} wrap spread gap={4}>
              <AppText variant="small" soft>
                {ORDER_WORDS[order.kind] ?? 'Order'} for {order.to}
              </AppText>
              <HStack wrap gap={4}>
                <OrderBadge order={order} />
                <AppText variant="small" soft>
                  {mineTime(mine, order.since)}
                </AppText>
              </HStack>
            </HStack>
          ))}
        </VStack>
      )}
      {noted !== null && (
        <Callout
          tone="ochre"
          icon="document-text"
          title="A report was kept as a note"
          message={`Counting it would make the total ${formatQuantity(noted, task.unit)}.`}
        />
      )}
      <TaskCommands task={task} closed={line.closed} hasNote={noted !== null} />
    </Card>
  );
});
