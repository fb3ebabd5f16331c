import { useCallback } from 'react';
import { agendaOf, type ShiftTasks } from '../../../../domain/operator/agenda';
import { briefingOf, type Briefing } from '../../../../domain/operator/briefing';
import { givesFinalTotal, totalsOwed, type TotalOwed } from '../../../../domain/operator/totalsOwed';
import type { Task } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import type { Instant } from '../../../../domain/time';
import { formatDuration, formatNumber } from '../../../../domain/words';
import type { Stat } from '../../../components/layout/StatStrip';
import { useRecords } from '../../../hooks/useRecords';
import { useUser } from '../../../hooks/useUser';
import { useRecordsWaiting } from '../../../hooks/useWaiting';

interface MyTasks {
  inHand: Briefing | undefined;
  owed: TotalOwed[];
  toDo: (Omit<ShiftTasks, 'tasks'> & { tasks: Briefing[] })[];
  finished: Briefing[];
  stats: Stat[];
}

export function useMyTasks(now: Instant): MyTasks {
  const { id } = useUser();
  const totalled = useRecordsWaiting(givesFinalTotal);
  const select = useCallback(
    (records: Records): MyTasks => {
      const { inHand, toDo, finished, score } = agendaOf(records, id, now);
      const brief = (task: Task): Briefing => briefingOf(records, task, id);
      return {
        inHand: inHand && brief(inHand),
        owed: totalsOwed(records, id, now).filter(
          ({ because, taskId }) => because !== 'moved' || !totalled.includes(taskId),
        ),
        toDo: toDo.map((group) => ({ ...group, tasks: group.tasks.map(brief) })),
        finished: finished.map(brief),
        stats: [
          { label: 'To do', value: formatNumber(score.left) },
          { label: 'Done', value: formatNumber(score.done) },
          { label: 'On tasks', value: formatDuration(score.minutes) },
        ],
      };
    },
    [id, now, totalled],
  );
  return useRecords(select);
}
