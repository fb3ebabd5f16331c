import { sameValue } from '../../../domain/sameValue';
import type { Verdict } from '../../../domain/wire';
import type { Context } from '../Context';
import { keptFor } from '../device/storageKeys';
import { encode } from '../device/Store';
import { Observable } from '../Observable';
import { createQueue } from '../scheduling';
import type { DescribedItem } from './changes';
import type { Entry } from './Outbox';

type Objection = Exclude<Verdict, { status: 'applied' }>;

export interface Answer extends Entry {
  verdict: Objection;
}

/** The changes to one record that met the same conflict or refusal, so that it is said once. */
export type Outcome = Objection & { id: string; entity: string; recordId: string; items: DescribedItem[] };

function grouped(answers: Answer[]): Outcome[] {
  const outcomes = new Map<string, Outcome>();
  for (const { item, summary, verdict } of answers.sort((a, b) => a.serial - b.serial)) {
    const { id, entity, recordId } = item;
    const key = [recordId, verdict.status, verdict.code, verdict.reason].join();
    const outcome = outcomes.get(key) ?? { ...verdict, id, entity, recordId, items: [] };
    outcome.items.push({ ...item, summary });
    outcomes.set(key, outcome);
  }
  return Array.from(outcomes.values());
}

/** One user's conflicts and refusals, kept with what was typed until they are dismissed. */
export class Outcomes {
  readonly list = new Observable<Outcome[]>([], sameValue);
  private readonly unstored = new Map<string, Answer>();
  private readonly inTurn = createQueue();
  private readonly prefix: string;

  constructor(
    private readonly context: Context,
    userId: string,
  ) {
    this.prefix = `${keptFor(userId)}outcome/`;
  }

  load(): Promise<void> {
    const { store } = this.context;
    return this.inTurn(async () => {
      const stored = await store.readAll<Answer>(await store.keys(this.prefix));
      for (const { item } of stored) this.unstored.delete(item.id);
      this.list.set(grouped([...stored, ...this.unstored.values()]));
    });
  }

  /** Returns false if storage is too full, in which case they still show until the app closes. */
  async keep(answers: Answer[]): Promise<boolean> {
    const { store, crashReporter } = this.context;
    for (const answer of answers) this.unstored.set(answer.item.id, answer);
    await store
      .write(answers.map((answer) => [this.prefix + answer.item.id, encode(answer)]))
      .catch((error: unknown) => crashReporter.report(error, 'Storing verdicts'));
    await this.load();
    return !answers.some(({ item }) => this.unstored.has(item.id));
  }

  readonly dismiss = async ({ items }: Outcome): Promise<void> => {
    for (const { id } of items) this.unstored.delete(id);
    await this.context.store.remove(items.map(({ id }) => this.prefix + id));
    await this.load();
  };
}
