import { ENTITIES, type AnyRecord, type Entity } from '../../../domain/records';
import type { Records } from '../../../domain/RecordStore';
import { SET_UP } from '../device/storageKeys';
import { encode } from '../device/Store';
import { pack } from './packing';

/** Raising this discards every stored record and read at the next start. The Outbox has its own format. */
export const CACHE_FORMAT = 1;
/** In characters, each of at most three bytes. Android cannot read a value of 2 MB. */
export const LONGEST_VALUE = 400_000;
const MOST_ROWS = 500;

export type Row = [Entity, AnyRecord];

const BY_SHIFT = ['task', 'delay', 'attendance', 'notice'] as const;
const SET_UP_ENTITIES = ENTITIES.filter(
  (entity) => entity !== 'taskEntry' && !BY_SHIFT.some((other) => other === entity),
);

/** One of sixteen. A task shares its own with its delays, so that no restart stores half of it. */
function bucketOf(record: AnyRecord): string {
  return (('taskId' in record && record.taskId) || record.id).slice(-1);
}

/** The name of the chunk that stores a record, or null if its shift is not on this device. */
export function chunkOf(record: AnyRecord, records: Records): string | null {
  if ('shiftId' in record) {
    const shift = records.get('shift', record.shiftId);
    return shift ? `${shift.startAt}/${bucketOf(record)}/${shift.id}` : null;
  }
  if ('taskId' in record) {
    const task = records.get('task', record.taskId);
    return task ? chunkOf(task, records) : null;
  }
  return `${SET_UP}/${bucketOf(record)}`;
}

export function rowsOf(chunk: string, records: Records): Row[] {
  const [, bucket, shiftId] = chunk.split('/');
  const rows = (entity: Entity, candidates: AnyRecord[]): Row[] =>
    candidates.filter((record) => bucketOf(record) === bucket).map((record) => [entity, record]);
  if (!shiftId) return SET_UP_ENTITIES.flatMap((entity) => rows(entity, records.all(entity)));
  return BY_SHIFT.flatMap((entity) => rows(entity, records.where(entity, 'shiftId', shiftId))).flatMap(
    (row) => [row, ...rows('taskEntry', records.where('taskEntry', 'taskId', row[1].id))],
  );
}

function setOf(rows: Row[]): Partial<Record<Entity, AnyRecord[]>> {
  const set: ReturnType<typeof setOf> = {};
  for (const [entity, record] of rows) (set[entity] ??= []).push(record);
  return set;
}

/** The values that store these rows, each quick to make and within the limit. */
export function* partsOf(rows: Row[]): Generator<string> {
  if (rows.length === 0) return;
  const text = rows.length <= MOST_ROWS ? encode(pack(setOf(rows)), CACHE_FORMAT) : null;
  if (text && (text.length <= LONGEST_VALUE || rows.length === 1)) {
    yield text;
  } else {
    const half = Math.ceil(rows.length / 2);
    yield* partsOf(rows.slice(0, half));
    yield* partsOf(rows.slice(half));
  }
}

/** Tells one stored value from another. It is no defence against tampering. */
export function fingerprint(text: string): string {
  let a = text.length;
  let b = 0;
  for (let i = 0; i < text.length; i++) {
    a = Math.imul(a ^ text.charCodeAt(i), 0x01000193);
    b = Math.imul(b ^ (a >>> 15), 0x5bd1e995);
  }
  return (a >>> 0).toString(36) + (b >>> 0).toString(36);
}
