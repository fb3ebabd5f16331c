import type { Entity } from '../../domain/records';
import { closesAt } from '../../domain/shifts';
import type { Instant } from '../../domain/time';
import type { Db } from './database';
import { among, unitEventsDuring, type Filter, type Filters, type Period } from './records';

/** For each moment, the period of its shift and two neighbours each side, earliest first. */
export function periodsAround(db: Db, orgId: string, moments: Instant[]): Promise<Period[]> {
  return db.query(
    `SELECT "from", "to" FROM (
       SELECT end_at, lag(end_at, 1, '-infinity') OVER near AS previous_end,
              min(start_at) OVER near AS "from", max(end_at) OVER near AS "to"
       FROM shifts WHERE org_id = $1
       WINDOW near AS (ORDER BY start_at ROWS BETWEEN 2 PRECEDING AND 2 FOLLOWING)
     ) shift
     WHERE end_at > ($2::timestamptz[])[1] AND previous_end <= ($2::timestamptz[])[cardinality($2)]
       AND EXISTS (SELECT FROM unnest($2::timestamptz[]) at WHERE at >= previous_end AND at < end_at)
     ORDER BY 1, 2`,
    [orgId, Array.from(new Set(moments)).sort()],
  );
}

/** A period's shifts, other than those already held, and the unit events of that time. */
export function shiftsAndEventsIn({ from, to }: Period, held: string[]): Filters {
  return {
    shift: ['start_at >= $2 AND start_at < $3 AND id <> ALL($4::uuid[])', from, to, held],
    equipmentEvent: unitEventsDuring({ from, to: closesAt({ endAt: to }) }),
  };
}

const IN_SHIFTS = 'shift_id = ANY($2::uuid[])';

/** The attendance of these people in these shifts, and every task that they had or worked on. */
export function ofPeople(shiftIds: string[], userIds: string[]): Filters {
  const theirs = `operator_id = ANY($3::uuid[]) OR former_operator_ids && $3
    OR jsonb_path_query_array(credits, '$[*].operatorId') ?| $3::text[]`;
  return {
    task: [`${IN_SHIFTS} AND (${theirs})`, shiftIds, userIds],
    attendance: [`${IN_SHIFTS} AND user_id = ANY($3::uuid[])`, shiftIds, userIds],
  };
}

/** The free-standing delays of these shifts, and their tasks that had any of these units or places. */
export function tasksSharing(shiftIds: string[], unitIds: string[], placeIds: string[]): Filters {
  const shares = `equipment_id = ANY($3::uuid[]) OR place_id = ANY($4::uuid[])
    OR jsonb_path_query_array(holds, '$[*].equipmentId') ?| $3::text[]
    OR jsonb_path_query_array(credits, '$[*].starts[*].equipmentId') ?| $3::text[]`;
  return {
    task: [`${IN_SHIFTS} AND (${shares})`, shiftIds, unitIds, placeIds],
    delay: [`${IN_SHIFTS} AND task_id IS NULL`, shiftIds],
  };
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
