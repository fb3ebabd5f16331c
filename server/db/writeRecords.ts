import { ENTITIES, type Entity, type Task, type TaskEntry } from '../../domain/records';
import type { Writes } from '../../domain/RecordStore';
import { earliest, later } from '../../domain/time';
import { columnsOf, tableOf, type Column } from './tables';

/** A statement within a commit, which does nothing unless the head moved. `bind` gives a value's placeholder. */
export type Part = (bind: (value: unknown) => string) => string;

/** The part that takes these rows as one JSON value, if there are any. */
export function withRows(statement: (json: string) => string, rows: readonly unknown[] = []): Part[] {
  return rows.length > 0 ? [(bind) => statement(bind(JSON.stringify(rows)))] : [];
}

export function deleteFrom(table: string, column: string): (ids: string) => string {
  return (ids) => `
    DELETE FROM ${table} gone USING head
    WHERE gone.org_id = $1 AND gone.${column} = ANY(ARRAY(SELECT json_array_elements_text(${ids})::uuid))`;
}

const HELD: Column[] = [
  { field: 'heldFrom', name: 'held_from', type: 'timestamptz' },
  { field: 'heldUntil', name: 'held_until', type: 'timestamptz' },
];

function withHeldBounds(task: Task): object {
  const heldFrom = earliest(task.holds.map(({ from }) => from));
  const heldUntil = heldFrom && task.holds.reduce((at, { to }) => later(at, to ?? 'infinity'), heldFrom);
  return { heldFrom, heldUntil, ...task };
}

function insertInto(entity: Entity, columns: Column[]): string {
  return `INSERT INTO ${tableOf(entity)} (org_id, seq, ${columns.map(({ name }) => name).join()})
    SELECT head.org_id, head.seq`;
}

function upsertOf(entity: Entity): (rows: string) => string {
  const columns = columnsOf(entity)
    .filter(({ name }) => name !== 'org_id')
    .concat(entity === 'task' ? HELD : []);
  const insert = insertInto(entity, columns);
  const shape = columns.map(({ field, type }) => `"${field}" ${type}`).join();
  const updates = columns.flatMap(({ name }) => (name === 'id' ? [] : `${name} = excluded.${name}`)).join();
  return (rows) => `
    ${insert}, record.* FROM head, json_to_recordset(${rows}) record (${shape})
    ON CONFLICT (org_id, id) DO UPDATE SET seq = excluded.seq, ${updates}`;
}

const UPSERTS = ENTITIES.filter((entity) => entity !== 'taskEntry').map(
  (entity) => [entity, upsertOf(entity)] as const,
);
const LOG_COLUMNS = columnsOf('taskEntry');
const INTO_LOG = insertInto('taskEntry', LOG_COLUMNS);

/** Most of what is written, so it goes as an array for each column, which PostgreSQL reads in half the time of JSON. */
function appendToLog(entries: TaskEntry[] = []): Part[] {
  function arrayOf({ field, type }: Column): unknown {
    const values = entries.map((entry) => entry[field as keyof TaskEntry]);
    // `pg` quotes and escapes every element, which ids, times and numbers do not need.
    return type === 'text' || type === 'jsonb'
      ? values
      : `{${values.map((value) => value ?? 'NULL').join()}}`;
  }
  const part: Part = (bind) =>
    `${INTO_LOG}, ${LOG_COLUMNS.map((column) => `unnest(${bind(arrayOf(column))}::${column.type}[])`).join()} FROM head`;
  return entries.length > 0 ? [part] : [];
}

export function recordParts({ changes, removed }: Writes): Part[] {
  const rows = { ...changes, task: changes.task?.map(withHeldBounds) };
  return [
    ...UPSERTS.flatMap(([entity, upsert]) => withRows(upsert, rows[entity])),
    ...appendToLog(changes.taskEntry),
    ...ENTITIES.flatMap((entity) => withRows(deleteFrom(tableOf(entity), 'id'), removed[entity])),
  ];
}
