import { changeWords } from '../../../domain/operator/changeWords';
import type { Records } from '../../../domain/RecordStore';
import type { Instant } from '../../../domain/time';
import { STEP_ACTIONS } from '../../../domain/vocabulary';
import type { PushItem, Verdict } from '../../../domain/wire';
import type { Context } from '../Context';
import { DEVICE_KEYS } from '../device/storageKeys';
import { createQueue } from '../scheduling';
import { fitsInBatch } from './batches';
import type { Change, SendResult } from './changes';
import type { Outbox } from './Outbox';
import type { View } from './View';

const NOT_STORED = 'This change was not saved: the device’s storage is full. Free some space and try again.';

/** Given as a function, it is worked out in its turn, after every earlier change is in the records. */
type Lazy<T> = T | ((records: Records) => T);

function isPlanning({ entity, payload }: PushItem): boolean {
  return entity === 'task' && !STEP_ACTIONS.some((step) => step === (payload as { action?: string }).action);
}

function firstRefusal(items: PushItem[], verdicts: Verdict[]): SendResult | null {
  for (const [index, item] of items.entries()) {
    const verdict = verdicts[index];
    // A report's record may still be on the server, as with a task that was moved. A planner lacks only what is gone.
    if (verdict?.status === 'rejected' && (verdict.code !== 'not_found' || isPlanning(item))) {
      return { ok: false, code: verdict.code, reason: verdict.reason, index };
    }
    if (!fitsInBatch(item)) return { ok: false, code: 'limit', reason: 'This is too long to send', index };
  }
  return null;
}

/** The one way to write: check with the rules, store in the Outbox, show, then sync. */
export class Sender {
  private readonly inTurn = createQueue();

  constructor(
    private readonly context: Context,
    private readonly view: View,
    private readonly outbox: Outbox,
    private readonly onStored: () => void,
  ) {}

  readonly newId = (): string => this.context.newId();

  /** What the rules would say, with nothing stored. */
  readonly check = (changes: Change[]): Verdict[] =>
    this.view.try(this.itemsFor(changes, this.context.time.now())).verdicts;

  readonly send = (change: Lazy<Change>): Promise<SendResult> =>
    this.sendAll((records) => [typeof change === 'function' ? change(records) : change]);

  /** Queues all of the changes, in order, or none of them. */
  readonly sendAll = (changes: Lazy<Change[]>): Promise<SendResult> => {
    const tappedAt = this.context.time.now();
    return this.inTurn(() =>
      this.queue(typeof changes === 'function' ? changes(this.view.records.get()) : changes, tappedAt),
    );
  };

  private async queue(changes: Change[], tappedAt: Instant): Promise<SendResult> {
    const { store, time, crashReporter } = this.context;
    if (changes.length === 0) return { ok: true, recordIds: [], itemIds: [] };
    const items = this.itemsFor(changes, tappedAt);
    const trial = this.view.try(items);
    const refusal = firstRefusal(items, trial.verdicts);
    if (refusal) return refusal;

    const entries = items.map((item) => ({ item, summary: changeWords(trial.records, item) }));
    // The clock goes first, so that no stamp after a restart is earlier than this one.
    await store.remember(DEVICE_KEYS.clock, time.read());
    try {
      await this.outbox.add(entries);
    } catch (error) {
      crashReporter.report(error, 'Storing a change');
      return { ok: false, code: 'not_stored', reason: NOT_STORED, index: 0 };
    }
    this.view.accept(trial);
    this.onStored();
    return { ok: true, recordIds: items.map(({ recordId }) => recordId), itemIds: items.map(({ id }) => id) };
  }

  private itemsFor(changes: Change[], createdAt: Instant): PushItem[] {
    return changes.map(({ entity, op, payload, recordId = this.newId() }) => ({
      id: this.newId(),
      entity,
      recordId,
      op,
      // A copy, and exactly what the server will read.
      payload: JSON.parse(JSON.stringify(payload)) as object,
      baseVersion: this.view.confirmedVersion(entity, recordId),
      createdAt,
    }));
  }
}
