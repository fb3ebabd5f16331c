import { ENTITIES, type Entity, type IdSet, type RecordSet, type RecordTypes } from '../../domain/records';
import { earlier, type Instant } from '../../domain/time';
import type { Db } from './database';
import { columnsOf, tableOf } from './tables';

export interface Period {
  from: Instant;
  to: Instant;
}

/** Records, each with the commit that last wrote it. */
export type StampedSet = { [E in Entity]?: (RecordTypes[E] & { seq: number })[] };

/** A condition on one table and its values. `$1` is the organization, so they start at `$2`. */
export type Filter = [condition: string, ...values: unknown[]];
export type Filters = Partial<Record<Entity, Filter>>;

const LOGS_A_READ = 500;

export const EVERY: Filter = ['true'];

export function among(column: string, ids: readonly (string | null)[]): Filter {
  return [`${column} = ANY($2::uuid[])`, ids];
}

export function idsOf(records: readonly { id: string }[] = []): string[] {
  return records.map(({ id }) => id);
}

async function select(db: Db, orgId: string, filters: Filters, extra: string[]): Promise<StampedSet> {
  const found: Partial<Record<Entity, unknown[]>> = {};
  for (const entity of ENTITIES) {
    const [condition, ...values] = filters[entity] ?? [];
    if (!condition || (Array.isArray(values[0]) && values[0].length === 0)) continue;
    const columns = columnsOf(entity).map(({ name, field }) => `${name} AS "${field}"`);
    found[entity] = await db.query(
      `SELECT ${columns.concat(extra).join()} FROM ${tableOf(entity)} WHERE org_id = $1 AND (${condition})`,
      [orgId, ...values],
    );
  }
  return found as StampedSet;
}

export function readRecords(db: Db, orgId: string, filters: Filters): Promise<RecordSet> {
  return select(db, orgId, filters, []);
}

export function readStamped(db: Db, orgId: string, filters: Filters): Promise<StampedSet> {
  return select(db, orgId, filters, ['seq']);
}

export function withIds(ids: IdSet): Filters {
  return Object.fromEntries(Object.entries(ids).map(([entity, list]) => [entity, among('id', list)]));
}

/** Everything that belongs to these shifts. */
export function inShifts(
  shiftIds: string[],
): Record<'task' | 'taskEntry' | 'delay' | 'attendance' | 'notice', Filter> {
  const own = among('shift_id', shiftIds);
  return {
    task: own,
    taskEntry: [
      'task_id = ANY(ARRAY(SELECT id FROM tasks WHERE org_id = $1 AND shift_id = ANY($2::uuid[])))',
      shiftIds,
    ],
    delay: own,
    attendance: own,
    notice: own,
  };
}

/** Each unit's events in a period, with its last one before, its last from Fleet, and its first one after. */
export function unitEventsDuring({ from, to }: Period): Filter {
  const ofUnit = 'SELECT id FROM equipment_events WHERE org_id = $1 AND equipment_id = unit.id';
  return [
    `id = ANY(ARRAY(
       SELECT event.id FROM equipment unit, LATERAL (
         (${ofUnit} AND at < $2 ORDER BY at DESC, turn DESC LIMIT 1)
         UNION ALL (${ofUnit} AND at < $2 AND reported_by IS NULL ORDER BY at DESC, turn DESC LIMIT 1)
         UNION ALL (${ofUnit} AND at >= $2 AND at < $3)
         UNION ALL (${ofUnit} AND at >= $3 ORDER BY at, turn LIMIT 1)
       ) event WHERE unit.org_id = $1))`,
    from,
    to,
  ];
}

/** The set-up, and the shifts that end after the horizon or have not closed, with their records. */
export async function readWindow(db: Db, orgId: string, horizon: Instant): Promise<StampedSet> {
  const { shift = [] } = await readStamped(db, orgId, {
    shift: ["end_at > $2 OR state <> 'closed'", horizon],
  });
  const from = shift.reduce((at, { startAt }) => earlier(at, startAt), horizon);
  const rest = await readStamped(db, orgId, {
    organization: EVERY,
    mine: EVERY,
    crew: EVERY,
    user: EVERY,
    place: EVERY,
    equipment: EVERY,
    equipmentEvent: unitEventsDuring({ from, to: 'infinity' }),
    ...inShifts(idsOf(shift)),
    taskEntry: undefined,
  });
  // A large mine's logs are read in parts, so that on a slow machine no one query runs out of time.
  const logs: StampedSet[] = [];
  for (const taskIds = idsOf(rest.task); taskIds.length > 0;) {
    logs.push(await readStamped(db, orgId, { taskEntry: among('task_id', taskIds.splice(0, LOGS_A_READ)) }));
  }
  return { ...rest, shift, taskEntry: logs.flatMap(({ taskEntry = [] }) => taskEntry) };
}
