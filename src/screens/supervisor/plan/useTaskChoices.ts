import { useCallback } from 'react';
import { rankOperators, rankUnits } from '../../../../domain/board/candidates';
import { describePlace, dotted } from '../../../../domain/descriptions';
import { nextActivity } from '../../../../domain/plan/suggestions';
import type { Shift, Task } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import type { Instant } from '../../../../domain/time';
import type { Activity } from '../../../../domain/vocabulary';
import { compareNames, counted, label } from '../../../../domain/words';
import type { Choice } from '../../../components/form/Chooser';
import { stageIcon } from '../../../components/icons';
import { choiceOf } from '../../../components/mine/candidateChoice';
import { useNow } from '../../../hooks/useNow';
import { useOverview } from '../../../hooks/useOverview';

/** Places with nothing planned in the shift come first, so the next one to plan is always at the top. */
function placeChoices(records: Records, shift: Shift, now: Instant): Choice[] {
  return records
    .all('place')
    .filter((place) => !place.archived)
    .map((place) => {
      const tasks = records.where('task', 'placeId', place.id);
      return {
        place,
        count: tasks.filter((task) => task.shiftId === shift.id && task.status !== 'cancelled').length,
      };
    })
    .sort((a, b) => Math.sign(a.count) - Math.sign(b.count) || compareNames(a.place.name, b.place.name))
    .map(({ place, count }) => {
      const next = nextActivity(records, place, shift, now);
      return {
        id: place.id,
        title: place.name,
        reason: dotted(
          count > 0 ? `${counted(count, 'task')} planned` : describePlace(place),
          `Next: ${label(next)}`,
        ),
        icon: stageIcon(next),
        tone: count > 0 ? 'teal' : undefined,
      };
    });
}

/** A task keeps showing what it has, even once that can no longer be chosen for another. */
function including(choices: Choice[], id: string | null | undefined, title: string | undefined): Choice[] {
  if (!id || !title || choices.some((choice) => choice.id === id)) return choices;
  return [...choices, { id, title, reason: 'Takes no new tasks', tone: 'brick', icon: 'ban' }];
}

export function useTaskChoices(
  shift: Shift,
  activity: Activity,
  task: Task | undefined,
): Record<'places' | 'operators' | 'units', Choice[]> {
  const now = useNow();
  return useOverview(
    useCallback(
      (records: Records) => {
        const { id, placeId, operatorId, equipmentId } = task ?? {};
        const work = { shiftId: shift.id, activity, taskIds: id ? [id] : [] };
        return {
          places: including(placeChoices(records, shift, now), placeId, records.get('place', placeId)?.name),
          operators: including(
            rankOperators(records, work, now).map(choiceOf),
            operatorId,
            records.get('user', operatorId)?.displayName,
          ),
          units: including(
            rankUnits(records, work, now).map((unit) => ({ ...choiceOf(unit), code: true })),
            equipmentId,
            records.get('equipment', equipmentId)?.code,
          ),
        };
      },
      [shift, activity, task, now],
    ),
  );
}
