import * as v from 'valibot';
import type { Draft } from '../Draft';
import type { Entity, Mine, RecordTypes, User } from '../records';
import type { ConflictCode, PushItem, RejectionCode, Verdict } from '../wire';
import { formatNumber } from '../words';

/** One change as a rule meets it. */
export interface Tap {
  draft: Draft;
  item: PushItem;
  author: User;
  /** How far the server moved the item's time because the device's clock was wrong, in milliseconds. */
  movedBy: number;
}

/** A rule refuses before it writes anything, so a refusal leaves nothing to undo. */
export type Rule = (tap: Tap) => Verdict;

export class Refusal extends Error {
  readonly code: RejectionCode;

  constructor(code: RejectionCode, reason: string) {
    super(reason);
    this.code = code;
  }
}

export const APPLIED: Verdict = { status: 'applied' };

export function conflict(code: ConflictCode, reason: string): Verdict {
  return { status: 'conflict', code, reason };
}

export function refuse(code: RejectionCode, reason: string): never {
  throw new Refusal(code, reason);
}

export function payloadOf<S extends v.GenericSchema>({ item }: Tap, schema: S): v.InferOutput<S> {
  if (typeof item.payload !== 'object' || Array.isArray(item.payload))
    refuse('invalid', 'A payload must be an object');
  const parsed = v.safeParse(schema, item.payload, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  return refuse(
    'invalid',
    issue.type === 'object' ? `${v.getDotPath(issue) ?? 'A payload'} is required` : issue.message,
  );
}

const NOUNS: Partial<Record<Entity, string>> = { user: 'person', equipment: 'unit', delay: 'report' };

export function existing<E extends Entity>({ draft }: Tap, entity: E, id: string): RecordTypes[E] {
  return draft.get(entity, id) ?? refuse('not_found', `That ${NOUNS[entity] ?? entity} was not found`);
}

export function theMine({ draft }: Tap): Mine {
  return draft.all('mine')[0] ?? refuse('not_found', 'That mine was not found');
}

/** The id for a record that the item creates. */
export function unusedId({ draft, item }: Tap, entity: Entity): string {
  if (draft.get(entity, item.recordId)) refuse('duplicate', 'A record with that id already exists');
  return item.recordId;
}

export function requireManager({ author }: Tap): void {
  if (author.role !== 'manager') refuse('forbidden', 'Only a Manager can do that');
}

export function requireSupervisor({ author }: Tap): void {
  if (author.role === 'operator') refuse('forbidden', 'Only a supervisor or Manager can do that');
}

/** A rule's last check, since it counts the record as added. */
export function takeRoom({ draft }: Tap, key: string, most: number, what: string, count: () => number): void {
  if (draft.tally(key, count) > most) refuse('limit', `The limit is ${formatNumber(most)} ${what}`);
}
