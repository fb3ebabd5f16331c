import { claimedBy, isPersonal, outgoingTo } from '../../domain/outgoing';
import { ENTITIES, type AnyRecord, type Entity, type RecordSet } from '../../domain/records';
import type { Viewer } from '../../domain/visibility';
import type { PullReply } from '../../domain/wire';
import { memberOf, type Caller } from '../auth/sessions';
import { removalsAfter, type Commit, type CommitId } from '../db/commits';
import type { Context } from '../services';
import { readCursor, writeCursor, type Cursor } from './cursor';
import { removalsIn, type Replica } from './Replica';

const PAGE_RECORDS = 5000;

/** Records written after commit `since`, parents first, and where the next page begins if there is one. */
function pageOf(
  replica: Replica,
  viewer: Viewer,
  since: number,
  after: Cursor['page'],
): { changes: RecordSet; page: Cursor['page'] } {
  const own =
    viewer.role === 'operator' && since < replica.head.seq ? claimedBy(replica.records, viewer.id) : null;
  const changes: Partial<Record<Entity, AnyRecord[]>> = {};
  let room = PAGE_RECORDS;
  for (const entity of ENTITIES.slice(after ? ENTITIES.indexOf(after.entity) : 0)) {
    const order = replica.orderOf(entity);
    if (own && isPersonal(entity)) {
      changes[entity] = own[entity]?.filter(({ id }) => order.seqOf(id) > since);
      continue;
    }
    const stamps = order.after(after?.entity === entity ? after : { seq: since + 1, id: '' }, room);
    changes[entity] = stamps.flatMap(({ id }) => replica.records.get(entity, id) ?? []);
    room -= stamps.length;
    const last = stamps.at(-1);
    if (last && room === 0) return { changes: changes as RecordSet, page: { since, entity, ...last } };
  }
  return { changes: changes as RecordSet, page: undefined };
}

/**
 * A run of pages ends at the commit that was the latest when it began. Whatever is written meanwhile comes
 * in the run after, so a record may be sent twice but is never passed over.
 */
export async function pull(
  { db, now }: Context,
  replica: Replica,
  caller: Caller,
  since: unknown,
): Promise<PullReply> {
  const given = readCursor(since);
  const head = replica.head;
  const commits: Commit[] | null =
    given && (replica.commitsAfter(given) ?? (await removalsAfter(db, caller.orgId, given)));
  const viewer = memberOf(replica.records, caller.userId);
  const cursor = commits && given?.role === viewer.role ? given : null;

  const target: CommitId = cursor?.page ? cursor : head;
  const { changes, page } = pageOf(replica, viewer, cursor?.page?.since ?? cursor?.seq ?? 0, cursor?.page);
  const passed = cursor && commits ? commits.filter(({ seq }) => seq <= target.seq) : [];
  return {
    ...outgoingTo(viewer, { changes, ...removalsIn(passed) }, replica.records),
    cursor: writeCursor({ ...target, role: viewer.role, page }),
    more: Boolean(page) || target.seq < replica.head.seq,
    reset: Boolean(since) && !cursor,
    serverTime: now(),
  };
}
