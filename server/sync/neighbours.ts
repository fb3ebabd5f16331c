import { LOOKUPS } from '../../domain/lookups';
import type { IdSet, Task } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { editsOf } from '../../domain/taskLog';
import { ofPeople, ofTasks, tasksSharing } from '../db/olderRecords';
import { among, idsOf, type Filters } from '../db/records';

function peopleOn({ operatorId, formerOperatorIds, credits }: Task): (string | null)[] {
  return [operatorId, ...formerOperatorIds, ...credits.map((credit) => credit.operatorId)];
}

function unitsOn(task: Task): (string | null)[] {
  return [task.equipmentId, ...LOOKUPS.task.workedWith(task)];
}

/**
 * Loads the part of the older shifts that settling these changes can read: the work of the people concerned,
 * then whatever shared a unit with that work, or a place with the tasks that are named.
 */
export async function loadNeighbours(
  named: IdSet,
  held: Records,
  older: Records,
  load: (filters: Filters) => Promise<void>,
): Promise<void> {
  const shiftIds = idsOf(older.all('shift'));
  if (shiftIds.length === 0) return;
  const withNamed = (entity: keyof IdSet, ids: (string | null)[]): string[] =>
    Array.from(new Set(ids.concat(named[entity] ?? []))).filter((id) => id !== null);
  const atHand = (find: (records: Records) => Task[]): Task[] => [older, held].flatMap(find);
  const tasks = atHand((records) => withNamed('task', []).flatMap((id) => records.get('task', id) ?? []));
  await load({
    task: among(
      'shift_id',
      withNamed('shift', []).filter((id) => older.get('shift', id)),
    ),
  });
  const touched = tasks.concat(older.all('task'));

  const people = withNamed('user', touched.flatMap(peopleOn));
  await load(ofPeople(shiftIds, people));
  // A Start settles that person's other tasks again, and those read the starts of everyone who worked on them.
  const settled = touched.concat(
    atHand((records) => people.flatMap((id) => records.where('task', 'workedBy', id))),
  );
  await load(
    ofPeople(
      shiftIds,
      withNamed('user', settled.flatMap(peopleOn)).filter((id) => !people.includes(id)),
    ),
  );

  // A late Start can make a task hold a unit that was swapped out of it before any work was known.
  await load(ofTasks(idsOf(touched)));
  const swappedOut = touched
    .flatMap(({ id }) => editsOf(older, id))
    .map(({ changes }) => changes?.equipmentId?.from ?? null);
  const units = withNamed('equipment', settled.flatMap(unitsOn).concat(swappedOut));
  await load(
    tasksSharing(
      shiftIds,
      units,
      withNamed(
        'place',
        touched.map(({ placeId }) => placeId),
      ),
    ),
  );
}
