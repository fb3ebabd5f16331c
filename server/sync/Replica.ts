import type { News } from '../../domain/outgoing';
import { ENTITIES, type AnyRecord, type Entity, type RecordSet } from '../../domain/records';
import { RecordStore } from '../../domain/RecordStore';
import { agedOut } from '../../domain/retention';
import { heldFrom } from '../../domain/shifts';
import { HOUR, later, plus, type Instant } from '../../domain/time';
import type { Commit, CommitId, Head } from '../db/commits';
import type { StampedSet } from '../db/records';
import { WriteOrder } from './WriteOrder';

const RECENT_COMMITS = 1000;
const SHORTEST_SHIFT = HOUR;

interface Written {
  record: AnyRecord;
  seq: number;
}

/** The removals and moves of several commits, taken together. */
export function removalsIn(commits: readonly Commit[]): Pick<News, 'removed' | 'moves'> {
  const removed: News['removed'] = {};
  for (const commit of commits) {
    for (const [entity, ids] of Object.entries(commit.removed)) {
      for (const id of ids) (removed[entity as Entity] ??= []).push(id);
    }
  }
  return { removed, moves: commits.flatMap(({ moves }) => moves) };
}

/**
 * What devices hold of one organization, in memory, as of one commit. It can be thrown away at any time:
 * nothing is read from it or decided on it without its head being checked against PostgreSQL.
 */
export class Replica {
  readonly records = new RecordStore();
  /** When `head` was last known to be the latest, by `performance.now()`. */
  confirmedAt = 0;
  private readonly orders: Partial<Record<Entity, WriteOrder>> = {};
  private recent: Commit[];

  /** Holds every shift that ends after `horizon` or has not closed. */
  constructor(
    public head: Head,
    public horizon: Instant,
    window: StampedSet,
  ) {
    this.recent = [{ ...head, removed: {}, moves: [] }];
    this.catchUp(head, [], window);
  }

  orderOf(entity: Entity): WriteOrder {
    return (this.orders[entity] ??= new WriteOrder());
  }

  /** The commits that follow one, or null if it is not among the recent ones. */
  commitsAfter({ seq, mark }: CommitId): Commit[] | null {
    const index = this.recent.length - 1 - (this.head.seq - seq);
    return this.recent[index]?.mark === mark ? this.recent.slice(index + 1) : null;
  }

  /** Takes in a commit made by this process, and returns the part of it that devices hold. */
  advance(head: Head, { changes, removed, moves }: News): News {
    return this.absorb(head, [{ ...head, removed, moves }], (entity) =>
      (changes[entity] ?? []).map((record) => ({ record, seq: head.seq })),
    );
  }

  /** Likewise for commits made elsewhere, given the rows that they wrote as those now stand. */
  catchUp(head: Head, commits: Commit[], rows: StampedSet): News {
    return this.absorb(head, commits, (entity) =>
      (rows[entity] ?? []).map(({ seq, ...record }) => ({ record, seq })),
    );
  }

  /** True when the clock has been set back so far that shifts which were dropped are current again. */
  fallsShortAt(now: Instant): boolean {
    return heldFrom(now) <= plus(this.horizon, -SHORTEST_SHIFT);
  }

  holdsAgedOut(now: Instant): boolean {
    const horizon = heldFrom(now);
    const old = this.records.all('shift').filter(({ endAt }) => endAt <= horizon);
    return old.length > 0 && old.every(({ state }) => state === 'closed');
  }

  dropAgedOut(now: Instant): void {
    if (!this.holdsAgedOut(now)) return;
    this.remove(agedOut(this.records, now));
    this.horizon = later(this.horizon, heldFrom(now));
  }

  private absorb(head: Head, commits: Commit[], writtenOf: (entity: Entity) => Written[]): News {
    const removals = removalsIn(commits);
    this.remove(removals.removed);
    const changes: Partial<Record<Entity, AnyRecord[]>> = {};
    for (const entity of ENTITIES) {
      const held = writtenOf(entity).filter(({ record }) => this.belongs(record));
      if (held.length === 0) continue;
      for (const { record } of held) this.records.put(entity, record);
      this.orderOf(entity).append(held.map(({ record, seq }) => ({ seq, id: record.id })));
      changes[entity] = held.map(({ record }) => record);
    }
    for (const { seq, mark, removed, moves } of commits) this.recent.push({ seq, mark, removed, moves });
    if (this.recent.length > 2 * RECENT_COMMITS) this.recent = this.recent.slice(-RECENT_COMMITS);
    this.head = head;
    this.confirmedAt = performance.now();
    return { ...removals, changes: changes as RecordSet };
  }

  private belongs(record: AnyRecord): boolean {
    if ('shiftId' in record) return Boolean(this.records.get('shift', record.shiftId));
    if ('taskId' in record) return Boolean(this.records.get('task', record.taskId));
    if (!('state' in record)) return true;
    return (
      record.state !== 'closed' ||
      record.endAt > this.horizon ||
      Boolean(this.records.get('shift', record.id))
    );
  }

  private remove(removed: News['removed']): void {
    this.records.absorb({ removed });
    for (const entity of ENTITIES) for (const id of removed[entity] ?? []) this.orderOf(entity).remove(id);
  }
}
