import { ENTITIES, type AnyRecord, type Entity, type RecordSet, type RecordTypes } from './records';
import { RecordStore, type Records, type Writes } from './RecordStore';
import { visibleTo, type Viewer } from './visibility';
import type { LiveEvent } from './wire';

/** A record that entered or left an operator's view. Which of the two is decided when it is sent. */
export interface ViewMove {
  operatorId: string;
  entity: Entity;
  id: string;
}

/** What one commit did, or several taken together. */
export interface News extends Writes {
  moves: ViewMove[];
}

type Claimants<R> = (record: R, records: Records) => (string | null | undefined)[];

/** The only operators worth asking `visibleTo` about. Entities not listed look the same to all of them. */
const CLAIMANTS: { [E in Entity]?: Claimants<RecordTypes[E]> } = {
  task: (task) => [task.operatorId],
  taskEntry: (entry, records) => [records.get('task', entry.taskId)?.operatorId],
  delay: (delay, records) => [delay.reportedBy, records.get('task', delay.taskId)?.operatorId],
  attendance: (attendance) => [attendance.userId],
  notice: (notice) => [notice.userId],
};

export function isPersonal(entity: Entity): boolean {
  return entity in CLAIMANTS;
}

/** The personal records that may be this operator's, found without reading everyone else's. */
export function claimedBy(records: Records, operatorId: string): RecordSet {
  const task = records.where('task', 'operatorId', operatorId);
  return {
    task,
    taskEntry: task.flatMap(({ id }) => records.where('taskEntry', 'taskId', id)),
    delay: task
      .flatMap(({ id }) => records.where('delay', 'taskId', id))
      .concat(records.where('delay', 'reportedBy', operatorId)),
    attendance: records.where('attendance', 'userId', operatorId),
    notice: records.where('notice', 'userId', operatorId),
  };
}

function audienceOf<E extends Entity>(records: Records, entity: E, id: string): string[] {
  const record = records.get(entity, id);
  const claimants: Claimants<RecordTypes[E]> | undefined = CLAIMANTS[entity];
  if (!record || !claimants) return [];
  return Array.from(new Set(claimants(record, records))).flatMap((userId) =>
    userId && visibleTo({ id: userId, role: 'operator' }, entity, record, records) ? userId : [],
  );
}

/** Adds to a commit's writes the records that they move into or out of an operator's view. */
export function newsOf(
  before: Records,
  { changes, removed }: Writes,
  after: Records = new RecordStore(before).absorb({ changes, removed }),
): News {
  const published = (changes.shift ?? [])
    .filter((shift) => shift.publishedAt !== before.get('shift', shift.id)?.publishedAt)
    .flatMap((shift) => after.where('task', 'shiftId', shift.id));

  const movesOf = (entity: Entity, unwritten: AnyRecord[] = []): ViewMove[] => {
    const ids = [...(changes[entity] ?? []), ...unwritten].map(({ id }) => id).concat(removed[entity] ?? []);
    return Array.from(new Set(ids)).flatMap((id) => {
      if (!before.get(entity, id)) return [];
      const was = audienceOf(before, entity, id);
      const is = audienceOf(after, entity, id);
      return [...was, ...is]
        .filter((operatorId) => was.includes(operatorId) !== is.includes(operatorId))
        .map((operatorId) => ({ operatorId, entity, id }));
    });
  };
  const ofTasks = movesOf('task', published);
  // A delay, unlike an entry, can be deleted before the move is sent, so it needs a move of its own.
  const theirDelays = ofTasks.flatMap(({ id }) => after.where('delay', 'taskId', id));
  const moves = ofTasks.concat(movesOf('delay', theirDelays), movesOf('attendance'), movesOf('notice'));
  return { changes, removed, moves };
}

/** What one viewer is sent, given the records as they now stand. An id that they may see is never removed. */
export function outgoingTo(viewer: Viewer, news: News, records: Records): Writes {
  const isOperator = viewer.role === 'operator';
  const moves = isOperator ? news.moves.filter(({ operatorId }) => operatorId === viewer.id) : [];
  const movedIds = (entity: Entity): string[] =>
    moves.flatMap((move) => {
      if (move.entity === entity) return move.id;
      const isItsLog = move.entity === 'task' && entity === 'taskEntry';
      return isItsLog ? records.where(entity, 'taskId', move.id).map(({ id }) => id) : [];
    });

  const changes: Partial<Record<Entity, AnyRecord[]>> = {};
  const removed: Writes['removed'] = {};
  for (const entity of ENTITIES) {
    const sent = new Map<string, AnyRecord>();
    const send = (record: AnyRecord | undefined): void => {
      const seen = record && visibleTo(viewer, entity, record, records);
      if (seen) sent.set(seen.id, seen);
    };
    // An operator hears of a personal record's removal only as a move, so never of one that was not theirs.
    const inDoubt = isOperator && isPersonal(entity) ? movedIds(entity) : (news.removed[entity] ?? []);
    for (const record of news.changes[entity] ?? []) send(record);
    for (const id of inDoubt) send(records.get(entity, id));
    const gone = inDoubt.filter((id) => !sent.has(id));
    if (sent.size > 0) changes[entity] = Array.from(sent.values());
    if (gone.length > 0) removed[entity] = Array.from(new Set(gone));
  }
  return { changes: changes as RecordSet, removed };
}

/** Splits news into the part for every operator and each one's own, so that fan-out reads it once. */
export function splitForOperators(news: News, records: Records): { common: News; own: Map<string, News> } {
  const common: News = { changes: {}, removed: news.removed, moves: [] };
  const own = new Map<string, News>();
  const ownOf = (operatorId: string): News => {
    const theirs = own.get(operatorId) ?? { changes: {}, removed: {}, moves: [] };
    own.set(operatorId, theirs);
    return theirs;
  };
  for (const entity of ENTITIES) {
    for (const record of news.changes[entity] ?? []) {
      const parts = isPersonal(entity) ? audienceOf(records, entity, record.id).map(ownOf) : [common];
      for (const { changes } of parts) ((changes[entity] ??= []) as AnyRecord[]).push(record);
    }
  }
  for (const move of news.moves) ownOf(move.operatorId).moves.push(move);
  return { common, own };
}

export function liveEvents({ changes, removed }: Writes): LiveEvent[] {
  return ENTITIES.flatMap((entity): LiveEvent[] => [
    ...(removed[entity] ?? []).map((id) => ({ type: `${entity}.removed` as const, id })),
    ...(changes[entity] ?? []).map((record) => ({ type: `${entity}.changed` as const, record })),
  ]);
}
