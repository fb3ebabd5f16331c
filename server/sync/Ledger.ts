import type { KeptVerdict } from '../../domain/authority/receivePushes';
import { newsOf, type News } from '../../domain/outgoing';
import { ENTITIES } from '../../domain/records';
import { RecordStore, type Records, type Writes } from '../../domain/RecordStore';
import { heldFrom } from '../../domain/shifts';
import type { Instant } from '../../domain/time';
import { commitsAfter, lockHead, readHead, type Head } from '../db/commits';
import type { Db } from '../db/database';
import { readStamped, readWindow, withIds } from '../db/records';
import { commitStatement, deleteOrganization, type Consequences } from '../db/writeCommit';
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
  /** The replica's records, with those of a commit that is still being written. */
  held: Records;
  now: Instant;
  /** False while `held` is only presumed to be the latest. */
  locked: boolean;
}

/** Thrown by a decision that cannot be made on presumption. */
export class NeedsLock extends Error {}

export interface Decision<Outcome> {
  before: Records;
  writes: Writes;
  /** `before` with the writes, if that is already at hand. */
  after?: Records;
  verdicts?: ReadonlyMap<string, KeptVerdict>;
  presumedNew?: string[];
  outcome: Outcome;
}

export type Decide<Outcome> = (attempt: Attempt) => Decision<Outcome> | Promise<Decision<Outcome>>;

/** A commit that is worked out and not yet written. */
export interface Proposal<Outcome> {
  parent: Head;
  head?: Head;
  writes: Writes;
  /** False if it presumed wrongly, and so wrote nothing. */
  write(db: Db): Promise<boolean>;
  /** What is left to do once the write is durable. */
  finish(): Outcome;
}

/** One organization's commits, and the replica that follows them. Its callers take turns, except to propose. */
export class Ledger {
  replica: Replica | undefined;
  private writing: Proposal<unknown> | undefined;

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
    const proposal = await this.context.db.transaction(async (db) => {
      const { orgId, context } = this;
      const replica = await this.follow(db, await lockHead(db, orgId));
      const attempt = { db, orgId, replica, held: replica.records, now: context.now(), locked: true };
      const decided = this.proposalOf(attempt, await decide(attempt));
      if (!(await decided.write(db))) throw new Error('A locked head moved');
      return decided;
    });
    return proposal.finish();
  }

  /**
   * Decides without the lock, presuming that the replica is the latest, that the commit being written will
   * land, and that no item is a repeat. The write checks all three. Null if it has to wait for the lock.
   */
  async propose<Outcome>(decide: Decide<Outcome>): Promise<Proposal<Outcome> | null> {
    const { orgId, replica, writing, context } = this;
    const now = context.now();
    if (!replica || replica.fallsShortAt(now) || replica.head.dueAt <= now || replica.holdsAgedOut(now))
      return null;
    const { head, horizon } = replica;
    const held = writing ? new RecordStore(replica.records).absorb(writing.writes) : replica.records;
    const attempt = { db: context.db, orgId, replica, held, now, locked: false };
    try {
      const proposal = this.proposalOf(attempt, await decide(attempt), writing?.head ?? head);
      return replica === this.replica && replica.horizon === horizon ? proposal : null;
    } catch (error) {
      if (error instanceof NeedsLock) return null;
      throw error;
    }
  }

  /** Whether a proposal follows the latest commit that this process knows of. */
  isNext({ parent }: Proposal<unknown>): boolean {
    return this.replica?.head === parent;
  }

  /** Commits a proposal in one round trip or, if there is none that holds, decides again under the lock. */
  async carryOut<Outcome>(proposal: Proposal<Outcome> | null, decide: Decide<Outcome>): Promise<Outcome> {
    if (proposal && this.isNext(proposal)) {
      this.writing = proposal;
      try {
        if (await proposal.write(this.context.db)) return proposal.finish();
      } finally {
        this.writing = undefined;
      }
    }
    return this.commit(decide);
  }

  private proposalOf<Outcome>(
    { replica, now, locked }: Attempt,
    decision: Decision<Outcome>,
    parent = replica.head,
  ): Proposal<Outcome> {
    const { orgId, watcher } = this;
    const { before, writes, verdicts = new Map(), presumedNew = [], outcome } = decision;
    const wroteRecords = ENTITIES.some((entity) => writes.changes[entity] ?? writes.removed[entity]);
    const isEmpty = !wroteRecords && verdicts.size === 0 && parent.dueAt > now;
    // Neither of these moves the head, so neither would find out that it had presumed wrongly.
    if (!locked && (isEmpty || writes.removed.mine)) throw new NeedsLock();
    if (isEmpty) return { parent, writes, write: async () => true, finish: () => outcome };
    if (writes.removed.mine) {
      return {
        parent,
        writes,
        write: (db) => deleteOrganization(db, orgId, parent).then(() => true),
        finish: () => {
          this.discard();
          return outcome;
        },
      };
    }

    const after = decision.after ?? new RecordStore(before).absorb(writes);
    const consequences = consequencesOf(before, writes, after, now);
    if (!this.context.pushSender) consequences.noticeIds = [];
    const news = newsOf(before, writes, after);
    const { head, run } = commitStatement({
      ...consequences,
      orgId,
      parent,
      now,
      news,
      verdicts,
      presumedNew,
    });
    return {
      parent,
      head,
      writes,
      write: run,
      finish: () => {
        watcher.onNews(orgId, replica.advance(head, news), replica.records);
        replica.dropAgedOut(now);
        watcher.onCommit(orgId, consequences);
        return outcome;
      },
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
