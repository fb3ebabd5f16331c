import { LIMITS } from '../../../domain/limits';
import type { PullReply, PushItem, PushResult } from '../../../domain/wire';
import type { Api } from '../api/Api';
import { ApiError } from '../api/ApiError';
import { TOO_LARGE } from '../api/call';
import { firstBatch } from './batches';
import { isReceipt } from './changes';
import type { Entry, Outbox } from './Outbox';
import type { Answer, Outcomes } from './Outcomes';
import type { Replica } from './Replica';
import type { View } from './View';

/** Small enough for the weakest link that is worth trying. */
const FEWEST_ITEMS = 100;

interface Parts {
  api: Api;
  outbox: Outbox;
  outcomes: Outcomes;
  replica: Replica;
  view: View;
}

/** The pages of a pull so far. They outlast a failure, so that a weak link still gets to the end. */
interface PullUnderWay {
  turn: number;
  pages: PullReply[];
}

/** The two halves of a sync. */
export class Exchange {
  private mostItems: number = LIMITS.pushItems;
  private underWay: PullUnderWay | null = null;

  constructor(private readonly parts: Parts) {}

  /** Sends what is waiting, in order. Changes made meanwhile go with the next sync. */
  async push(): Promise<void> {
    const { outbox, view } = this.parts;
    if (await outbox.load()) view.rebuild();
    const waiting = outbox.unanswered();
    while (waiting.length > 0) {
      const batch = waiting.splice(0, firstBatch(waiting, this.mostItems).length);
      await this.settle(batch, await this.send(batch));
    }
    this.mostItems = LIMITS.pushItems;
  }

  /** Returns the answered entries whose effect is now in the records. */
  async pull(): Promise<Entry[]> {
    // A pull that is taken up again may have begun before the last push.
    if (this.underWay) await this.pullToEnd(this.underWay);
    const answered = this.parts.outbox.answered();
    await this.pullToEnd({ turn: this.parts.replica.turn, pages: [] });
    return answered;
  }

  /** Answered items are replayed until the records are stored, so not even a restart shows the old state. */
  async store(answered: Entry[]): Promise<PushItem[]> {
    const { outbox, replica, view } = this.parts;
    // In a flood, other people's changes wait for the save that comes each minute.
    if (answered.length > 0 || !replica.isFlooded) await replica.save();
    const items = answered.map(({ item }) => item);
    if (items.length > 0) {
      await outbox.remove(answered);
      view.release(items);
    }
    return items;
  }

  private async send(batch: Entry[]): Promise<PushResult[]> {
    try {
      return (await this.parts.api.push(batch.map(({ item }) => item))).results;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const half = Math.ceil(batch.length / 2);
      if (error.status === TOO_LARGE) this.mostItems = half;
      if (error.failure.code === 'timeout' && half >= FEWEST_ITEMS) this.mostItems = half;
      throw error;
    }
  }

  private async settle(batch: Entry[], results: PushResult[]): Promise<void> {
    const { outbox, outcomes, view } = this.parts;
    const accepted: Entry[] = [];
    const objected = new Map<Entry, Answer>();
    batch.forEach((entry, i) => {
      const verdict = results[i];
      if (!verdict) return;
      if (verdict.status === 'applied' || isReceipt(entry.item)) accepted.push(entry);
      else objected.set(entry, { ...entry, verdict });
    });
    await outbox.markAnswered(accepted);
    if (objected.size === 0) return;

    // What was typed is stored with its verdict before the Outbox lets go of it.
    const entries = [...objected.keys()];
    const answers = [...objected.values()];
    if (await outcomes.keep(answers)) {
      await outbox.markAnswered(entries);
      await outbox.remove(entries.filter((entry) => objected.get(entry)?.verdict.status === 'rejected'));
    } else {
      // The Outbox itself fills the storage, and would never drain if these items kept their room.
      await outbox.remove(entries);
      await outcomes.keep(answers);
    }
    view.rebuild();
  }

  private async pullToEnd(pull: PullUnderWay): Promise<void> {
    const { api, replica, view } = this.parts;
    let page: PullReply;
    do {
      const since = pull.pages.at(-1)?.cursor ?? replica.pulled.cursor;
      page = await api.pull(since);
      if (page.reset || since === null) pull.pages = [{ ...page, reset: true }];
      else pull.pages.push(page);
      this.underWay = page.more ? pull : null;
    } while (page.more);
    replica.take(pull.pages, pull.turn, view.records.get());
    view.rebuild();
  }
}
