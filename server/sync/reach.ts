import type { ReadPush } from '../../domain/authority/receivePushes';
import { ENTITIES, type Entity } from '../../domain/records';
import { RecordStore, type Records } from '../../domain/RecordStore';
import { closesAt } from '../../domain/shifts';
import { earliest, later } from '../../domain/time';
import {
  attendanceJoinedBy,
  carriedFrom,
  firstUses,
  ofTasks,
  periodsAround,
  referringTo,
  shiftBefore,
  shiftsAndEventsIn,
} from '../db/olderRecords';
import { idsOf, readRecords, withIds, type Filters, type Period } from '../db/records';
import { NeedsLock, type Attempt } from './Ledger';
import { AGEING, mentionsOf } from './mentions';
import { loadNeighbours } from './neighbours';

/** Items that need more history than this in memory fail together, and so are committed in parts. */
const MOST_PERIODS = 16;

function joined(periods: Period[]): Period[] {
  const runs: Period[] = [];
  for (const period of periods) {
    const last = runs.at(-1);
    if (last && period.from <= last.to) last.to = later(last.to, period.to);
    else runs.push({ ...period });
  }
  return runs;
}

/** The rules see only what they are given: the replica, with the older records that these items reach. */
export async function withinReach(
  { db, orgId, held, now, locked }: Attempt,
  pushes: ReadPush[],
): Promise<Records> {
  const { missing, named, deleted, moments, faults } = mentionsOf(pushes, held, now);
  const heldSince = earliest(held.all('shift').map(({ startAt }) => startAt)) ?? now;
  // Work on the shift before the first one held may have run on until it closed.
  const wholeSince = closesAt({ endAt: heldSince });
  const oldMoments = moments.filter((at) => at < wholeSince);
  if (oldMoments.length + Object.keys({ ...missing, ...deleted }).length === 0) return held;

  const older = new RecordStore();
  const load = async (filters: Filters): Promise<void> => {
    older.absorb({ changes: await readRecords(db, orgId, filters) });
  };
  const lacking = (entity: Entity, ids: (string | null)[]): string[] =>
    Array.from(new Set(ids)).flatMap((id) =>
      id && !held.get(entity, id) && !older.get(entity, id) ? id : [],
    );
  const loadTheirShifts = (): Promise<void> => {
    const members = AGEING.flatMap((entity) => older.all(entity));
    const shiftIds = members.map((each) => ('shiftId' in each ? each.shiftId : null));
    return load(withIds({ shift: lacking('shift', shiftIds) }));
  };

  await load(withIds(missing));
  await load(attendanceJoinedBy(lacking('attendance', missing.attendance ?? [])));
  const allAreNew = AGEING.every((entity) => older.all(entity).length === 0);
  if (allAreNew && oldMoments.length + Object.keys(deleted).length === 0) return held;
  // A commit that is still being written may be changing the older records.
  if (!locked) throw new NeedsLock();
  await loadTheirShifts();

  const anchors = oldMoments.concat(older.all('shift').map(({ startAt }) => startAt));
  const periods = anchors.length > 0 ? await periodsAround(db, orgId, anchors) : [];
  if (periods.length > MOST_PERIODS) throw new RangeError(`The items reach ${periods.length} older shifts`);
  const downIds = faults.flatMap(
    (fault) => fault.equipmentId ?? older.get('task', fault.recordId)?.equipmentId ?? [],
  );
  for (const period of joined(periods)) {
    await load(shiftsAndEventsIn(period, idsOf(held.all('shift'))));
    // Reported down time ends when someone else starts the unit, however many shifts later that was.
    await load(firstUses(downIds, { from: period.to, to: heldSince }));
  }

  await loadNeighbours(named, held, older, load);
  for (let known = 0; known < older.all('task').length;) {
    known = older.all('task').length;
    await load(carriedFrom(idsOf(older.all('task'))));
  }
  for (const entity of ENTITIES) if (deleted[entity]) await load(referringTo(entity, deleted[entity]));

  // A task may be settled again, so none is at hand without its log, and no record without its shift.
  await load(
    withIds({
      task: lacking(
        'task',
        older.all('taskEntry').map(({ taskId }) => taskId),
      ),
    }),
  );
  await load(ofTasks(idsOf(older.all('task')).filter((id) => !held.get('task', id))));
  await loadTheirShifts();
  // Otherwise a new pattern would take the time between the older shifts and the held ones to be empty.
  if (older.all('shift').length > 0) await load(shiftBefore(heldSince));
  return new RecordStore(held).absorb(older.writes());
}
