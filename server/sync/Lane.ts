import { setImmediate } from 'node:timers/promises';
import type { PushResult } from '../../domain/wire';
import type { CommitId } from '../db/commits';
import type { Context } from '../services';
import { Ledger, type Decide, type LedgerWatcher } from './Ledger';
import { decideOn, passTime, receiveApart, type Push } from './pushes';
import type { Replica } from './Replica';

/** A commit that was the latest at some moment after `askedAt`, by `performance.now()`. */
export interface SeenHead extends CommitId {
  askedAt: number;
}

interface WaitingPush extends Push {
  answer(results: PushResult[]): void;
  fail(error: unknown): void;
}

/** Large enough to spread a commit's cost, small enough that a live tap does not wait long behind one. */
const SHARED_ITEMS = 600;

/** One organization's work in this process, one piece at a time, so it holds one connection at most. */
export class Lane {
  private readonly ledger: Ledger;
  private last: Promise<unknown> = Promise.resolve();
  private readonly waiting = new Set<WaitingPush>();
  private draining = false;

  constructor(
    private readonly context: Context,
    orgId: string,
    watcher: LedgerWatcher,
  ) {
    this.ledger = new Ledger(context, orgId, watcher);
  }

  /** The records as of that head or later, with whatever the shift clock had due. */
  async read(seen?: SeenHead): Promise<Replica> {
    const now = this.context.now();
    const held = this.covering(seen);
    if (held && held.head.dueAt > now && !held.holdsAgedOut(now)) return held;
    return this.inTurn(async () => {
      const replica = this.covering(seen) ?? (await this.ledger.refresh());
      replica.dropAgedOut(now);
      return replica.head.dueAt > now ? replica : this.ledger.commit(passTime);
    });
  }

  commit<Outcome>(decide: Decide<Outcome>): Promise<Outcome> {
    return this.inTurn(() => this.ledger.commit(decide));
  }

  /** Resolves once the push is committed. */
  push(push: Push): Promise<PushResult[]> {
    return new Promise((answer, fail) => {
      this.waiting.add({ ...push, answer, fail });
      if (!this.draining) void this.drain();
    });
  }

  private covering(seen: SeenHead | undefined): Replica | undefined {
    const { replica } = this.ledger;
    if (!replica || !seen) return undefined;
    // Being ahead is innocent only if it came about after the head was asked for. Otherwise it is a restore.
    const overtook = replica.head.seq > seen.seq && replica.confirmedAt >= seen.askedAt;
    return replica.head.mark === seen.mark || overtook ? replica : undefined;
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.last.then(work);
    this.last = Promise.allSettled([result]);
    return result;
  }

  private async drain(): Promise<void> {
    this.draining = true;
    while (this.waiting.size > 0) {
      await this.dispatch(this.takeBatch());
      // Lets that statement leave, and new pushes arrive, before the next batch is worked out.
      await setImmediate();
    }
    this.draining = false;
  }

  /** The longest waiting, so that none starves, and then the smallest. They keep their order of arrival. */
  private takeBatch(): WaitingPush[] {
    const queue = Array.from(this.waiting);
    const chosen = new Set(queue.slice(0, 1));
    let room = SHARED_ITEMS;
    for (const push of queue.slice(1).sort((a, b) => a.items.length - b.items.length)) {
      room -= push.items.length;
      if (room < 0) break;
      chosen.add(push);
    }
    chosen.forEach((push) => this.waiting.delete(push));
    return queue.filter((push) => chosen.has(push));
  }

  /** Works a batch out while PostgreSQL writes the one before. Resolves when its own write begins. */
  private dispatch(batch: WaitingPush[]): Promise<void> {
    const { ledger, context } = this;
    const decide = decideOn(batch);
    // A failure here may come of a wrong presumption. One that does not is met again in the batch's turn.
    const early = Promise.allSettled([ledger.propose(decide)]);
    return new Promise((begun) => {
      const together = async (): Promise<PushResult[][]> => {
        const [made] = await early;
        const stands = made.status === 'fulfilled' && (!made.value || ledger.isNext(made.value));
        const proposal = stands ? made.value : await ledger.propose(decide);
        if (proposal) begun();
        return ledger.carryOut(proposal, decide);
      };
      this.inTurn(() => together().catch((error: unknown) => receiveApart(ledger, batch, error, context.log)))
        // The next statement leaves first, so that PostgreSQL is not idle while the replies are written.
        .then((results) => setImmediate(results))
        .then((results) => results.forEach((own, i) => batch[i]?.answer(own)))
        .catch((error: unknown) => batch.forEach((push) => push.fail(error)))
        .finally(begun);
    });
  }
}
