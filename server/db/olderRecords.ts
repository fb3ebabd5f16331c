import type { Entity, RecordSet } from '../../domain/records';
import { closesAt } from '../../domain/shifts';
import type { Instant } from '../../domain/time';
import type { Db } from './database';
import {
  among,
  idsOf,
  inShifts,
  readRecords,
  unitEventsDuring,
  type Filter,
  type Filters,
  type Period,
} from './records';

/** For each moment, the period of its shift and two neighbours each side, earliest first. */
export function periodsAround(db: Db, orgId: string, moments: Instant[]): Promise<Period[]> {
  return db.query(
    `SELECT "from", "to" FROM (
       SELECT end_at, lag(end_at, 1, '-infinity') OVER near AS previous_end,
              min(start_at) OVER near AS "from", max(end_at) OVER near AS "to"
       FROM shifts WHERE org_id = $1
       WINDOW near AS (ORDER BY start_at ROWS BETWEEN 2 PRECEDING AND 2 FOLLOWING)
     ) shift
     WHERE EXISTS (SELECT FROM unnest($2::timestamptz[]) at WHERE at >= previous_end AND at < end_at)
     ORDER BY 1, 2`,
    [orgId, moments],
  );
}

/** A period's shifts, other than those already held, with their records and the unit events of that time. */
export async function readPeriod(db: Db, orgId: string, period: Period, held: string[]): Promise<RecordSet> {
  const { shift } = await readRecords(db, orgId, {
    shift: ['start_at >= $2 AND start_at < $3 AND id <> ALL($4::uuid[])', period.from, period.to, held],
  });
  const equipmentEvent = unitEventsDuring({ from: period.from, to: closesAt({ endAt: period.to }) });
  return { shift, ...(await readRecords(db, orgId, { equipmentEvent, ...inShifts(idsOf(shift)) })) };
}

export function attendanceJoinedBy(clockInIds: string[]): Filters {
  const patterns = clockInIds.map((id) => JSON.stringify([{ id }]));
  return { attendance: ['jsonb_array_length(clock_ins) > 1 AND clock_ins @> ANY($2::jsonb[])', patterns] };
}

/** Each operator's first task with each of these units in a period. */
export function firstUses(unitIds: string[], { from, to }: Period): Filters {
  const firsts = `SELECT DISTINCT ON (equipment_id, operator_id) id FROM tasks
    WHERE org_id = $1 AND equipment_id = ANY($2::uuid[]) AND started_at >= $3 AND started_at < $4
    ORDER BY equipment_id, operator_id, started_at`;
  return { task: [`id = ANY(ARRAY(${firsts}))`, unitIds, from, to] };
}

export function shiftBefore(at: Instant): Filters {
  return { shift: ['start_at = (SELECT max(start_at) FROM shifts WHERE org_id = $1 AND start_at < $2)', at] };
}

export function carriedFrom(taskIds: string[]): Filters {
  return { task: among('carried_from_id', taskIds) };
}

export function ofTasks(taskIds: string[]): Filters {
  const own = among('task_id', taskIds);
  return { taskEntry: own, delay: own, notice: own };
}

/** One row for each id that meets a condition on `wanted`: enough to show that something refers to it. */
function witnesses(table: string, conditions: string[], ids: string[]): Filter {
  // OFFSET 0 plans the search for all its rows, by index; planned for one, it would scan the table and hope.
  const searches = conditions.map(
    (condition) =>
      `(SELECT id FROM (SELECT id FROM ${table} WHERE org_id = $1 AND ${condition} OFFSET 0) found LIMIT 1)`,
  );
  return [
    `id = ANY(ARRAY(
       SELECT witness.id FROM unnest($2::uuid[]) wanted, LATERAL (${searches.join(' UNION ALL ')}) witness))`,
    ids,
  ];
}

/** The records that block the deletion of these ids, or must be unlinked from them. */
export function referringTo(entity: Entity, ids: string[]): Filters {
  switch (entity) {
    case 'mine':
      return { task: ['id = (SELECT id FROM tasks WHERE org_id = $1 LIMIT 1)'] };
    case 'crew':
      return { shift: among('crew_id', ids) };
    case 'place':
      return {
        task: witnesses('tasks', ['place_id = wanted'], ids),
        delay: ['place_id = ANY($2::uuid[]) AND task_id IS NULL', ids],
      };
    case 'equipment':
      return {
        task: witnesses('tasks', ['equipment_id = wanted'], ids),
        taskEntry: witnesses('task_entries', ['equipment_id = wanted'], ids),
        delay: ['equipment_id = ANY($2::uuid[]) AND task_id IS NULL', ids],
        equipmentEvent: among('equipment_id', ids),
      };
    case 'user':
      return {
        task: witnesses(
          'tasks',
          ['operator_id = wanted', "former_operator_ids <> '{}' AND former_operator_ids @> ARRAY[wanted]"],
          ids,
        ),
      };
    default:
      return {};
  }
}
