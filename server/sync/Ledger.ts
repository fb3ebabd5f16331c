import type { KeptVerdict } from '../../domain/authority/receivePushes';
import { newsOf, type News } from '../../domain/outgoing';
import { ENTITIES } from '../../domain/records';
import type { Records, Writes } from '../../domain/RecordStore';
import { heldFrom } from '../../domain/shifts';
import type { Instant } from '../../domain/time';
import { commitsAfter, lockHead, readHead, type Head } from '../db/commits';
import type { Db } from '../db/database';
import { readStamped, readWindow, withIds } from '../db/records';
import { deleteOrganization, writeCommit, type Consequences } from '../db/writeCommit';
import { Problem } from '../problems';
import type { Context } from '../services';
import { consequencesOf } from './consequences';
import { Replica } from './Replica';

export interface LedgerWatcher {
  /** A commit, made by any process, reached this one. */
  onNews(orgId: string, news: News, records: Records): void;
  /** The organization was deleted, or its history is no longer the one that this process followed. */
  onBreak(orgId: string): void;
  /** This process made a commit. */
  onCommit(orgId: string, consequences: Consequences): void;
}

export interface Attempt {
  db: Db;
  orgId: string;
  replica: Replica;
  now: Instant;
  /** False while the replica is only presumed to be the latest. */
  locked: boolean;
}

export interface Decision<Outcome> {
  before: Records;
  writes: Writes;
  verdicts?: ReadonlyMap<string, KeptVerdict>;
  presumedNew?: string[];
  outcome: Outcome;
}

export type Decide<Outcome> = (attempt: Attempt) => Decision<Outcome> | Promise<Decision<Outcome>>;

/** One organization's commits, and the replica that follows them. Its callers take turns. */
export class Ledger {
  replica: Replica | undefined;

  constructor(
    private readonly context: Context,
    private readonly orgId: string,
    private readonly watcher: LedgerWatcher,
  ) {}

  refresh(): Promise<Replica> {
    return this.context.db.snapshot(async (db) => this.follow(db, await readHead(db, this.orgId)));
  }

  /** Decides on the latest records, with every other process held off, and commits. */
  async commit<Outcome>(decide: Decide<Outcome>): Promise<Outcome> {
    const finish = await this.context.db.transaction(async (db) => {
      const replica = await this.follow(db, await lockHead(db, this.orgId));
      return this.write(db, replica, true, decide);
    });
    if (!finish) throw new Error('A locked head moved');
    return finish();
  }

  /**
   * The same in one round trip, as long as the replica is the latest and no item is a repeat.
   * The write itself checks both, and does nothing otherwise.
   */
  async commitQuickly<Outcome>(decide: Decide<Outcome>): Promise<Outcome> {
    const { replica, context } = this;
    const isUsable = replica && !replica.fallsShortAt(context.now());
    const finish = isUsable && (await this.write(context.db, replica, false, decide));
    return finish ? finish() : this.commit(decide);
  }

  /** Returns what is left to do once the write is durable, or null if it has to be tried under the lock. */
  private async write<Outcome>(
    db: Db,
    replica: Replica,
    locked: boolean,
    decide: Decide<Outcome>,
  ): Promise<(() => Outcome) | null> {
    const { orgId, watcher } = this;
    const now = this.context.now();
    const decision = await decide({ db, orgId, replica, now, locked });
    const { before, writes, verdicts = new Map(), presumedNew = [], outcome } = decision;

    if (writes.removed.mine) {
      if (!locked) return null;
      await deleteOrganization(db, orgId, replica.head);
      return () => {
        this.discard();
        return outcome;
      };
    }

    const consequences = consequencesOf(before, writes, now);
    if (!this.context.pushSender) consequences.noticeIds = [];
    const wroteRecords = ENTITIES.some((entity) => writes.changes[entity] ?? writes.removed[entity]);
    if (!wroteRecords && verdicts.size === 0 && replica.head.dueAt > now)
      return locked ? () => outcome : null;

    const news = newsOf(before, writes);
    const head = await writeCommit(db, {
      ...consequences,
      orgId,
      parent: replica.head,
      now,
      news,
      verdicts,
      presumedNew,
    });
    if (!head) return null;
    return () => {
      watcher.onNews(orgId, replica.advance(head, news), replica.records);
      replica.dropAgedOut(now);
      watcher.onCommit(orgId, consequences);
      return outcome;
    };
  }

  private async follow(db: Db, head: Head | undefined): Promise<Replica> {
    if (this.replica?.fallsShortAt(this.context.now())) this.discard();
    const { orgId, replica } = this;
    if (!head) {
      this.discard();
      throw new Problem('unauthorized');
    }
    if (replica?.head.mark === head.mark) return replica;

    const commits = replica && (await commitsAfter(db, orgId, replica.head));
    if (replica && commits) {
      const changed = ENTITIES.map((entity) => [
        entity,
        commits.flatMap((each) => each.changed[entity] ?? []),
      ]);
      const rows = await readStamped(db, orgId, withIds(Object.fromEntries(changed)));
      this.watcher.onNews(orgId, replica.catchUp(head, commits, rows), replica.records);
      replica.dropAgedOut(this.context.now());
      return replica;
    }

    this.discard();
    const horizon = heldFrom(this.context.now());
    this.replica = new Replica(head, horizon, await readWindow(db, orgId, horizon));
    return this.replica;
  }

  private discard(): void {
    this.replica = undefined;
    this.watcher.onBreak(this.orgId);
  }
}
