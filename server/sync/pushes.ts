import type { Logger } from 'pino';
import {
  readPush,
  receivePushes,
  type KeptVerdict,
  type ReadPush,
} from '../../domain/authority/receivePushes';
import { isEntity } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { visibleTo } from '../../domain/visibility';
import type { PushItem, PushResult, Verdict } from '../../domain/wire';
import { DatabaseUnavailable } from '../db/database';
import { idsOf } from '../db/records';
import { readVerdicts } from '../db/verdicts';
import { Problem } from '../problems';
import type { Attempt, Decide, Decision, Ledger } from './Ledger';
import { withinReach } from './reach';
import type { Replica } from './Replica';

export interface Push {
  authorId: string;
  items: unknown[];
  verdictsOnly: boolean;
}

function withRecord(
  result: PushResult,
  item: PushItem | undefined,
  authorId: string,
  records: Records,
): PushResult {
  if (result.status === 'rejected') return result;
  const author = records.get('user', authorId);
  if (!author?.active || !item || !isEntity(item.entity)) return { ...result, record: null };
  const record =
    records.get(item.entity, item.recordId) ??
    (item.entity === 'attendance' ? records.where('attendance', 'clockInId', item.recordId)[0] : undefined);
  return { ...result, record: record ? visibleTo(author, item.entity, record, records) : null };
}

export function decideOn(pushes: Push[]): Decide<PushResult[][]> {
  let read: ReadPush[] | undefined;
  return async (attempt) => {
    read ??= pushes.map(readPush);
    const itemIds = read.flatMap(({ items }) => idsOf(items));
    const { db, orgId, now, locked } = attempt;
    const known = locked ? await readVerdicts(db, orgId, itemIds) : new Map<string, KeptVerdict>();
    const before = await withinReach(attempt, read);
    const { results, verdicts, writes, after } = receivePushes(before, read, known, now);
    const outcome = read.map(({ authorId, sent }, i) => {
      const own = results[i] ?? [];
      if (pushes[i]?.verdictsOnly) return own;
      return own.map((result, j) => withRecord(result, sent[j]?.item, authorId, after));
    });
    return { before, writes, after, verdicts, presumedNew: locked ? [] : itemIds, outcome };
  };
}

/** The shift clock's tick: lays out, activates and closes shifts. */
export function passTime({ replica, held, now }: Attempt): Decision<Replica> {
  return { before: held, writes: receivePushes(held, [], new Map(), now).writes, outcome: replica };
}

const UNSTORABLE: Verdict = {
  status: 'rejected',
  code: 'invalid',
  reason: 'The server could not store this change',
};

function refuse({ id }: PushItem, authorId: string): Decide<PushResult[]> {
  return async ({ db, orgId, held }) => {
    const kept = (await readVerdicts(db, orgId, [id])).get(id);
    return {
      before: held,
      writes: { changes: {}, removed: {} },
      verdicts: new Map(kept ? [] : [[id, { authorId, verdict: UNSTORABLE }]]),
      outcome: [{ id, ...(kept?.authorId === authorId ? kept.verdict : UNSTORABLE) }],
    };
  };
}

function mayBeAnItemsFault(error: unknown): boolean {
  return !(error instanceof DatabaseUnavailable || error instanceof Problem);
}

/** Halves a push until the item that cannot be committed stands alone, and rejects that one. */
async function receiveAlone(ledger: Ledger, push: Push, log: Logger): Promise<PushResult[]> {
  try {
    return (await ledger.commit(decideOn([push]))).flat();
  } catch (err) {
    const [suspect] = readPush(push).items;
    if (!mayBeAnItemsFault(err) || !suspect) throw err;
    if (push.items.length === 1) {
      log.error({ err, itemId: suspect.id }, 'Rejected a change that could not be stored');
      return ledger.commit(refuse(suspect, push.authorId));
    }
    const half = push.items.length >> 1;
    const first = await receiveAlone(ledger, { ...push, items: push.items.slice(0, half) }, log);
    return first.concat(await receiveAlone(ledger, { ...push, items: push.items.slice(half) }, log));
  }
}

/** Commits pushes that failed together: one item never fails another or blocks its Outbox. */
export async function receiveApart(
  ledger: Ledger,
  pushes: Push[],
  err: unknown,
  log: Logger,
): Promise<PushResult[][]> {
  if (!mayBeAnItemsFault(err)) throw err;
  log.warn({ err }, 'Pushes could not be committed together');
  // If a commit fails even with no items, none is to blame, and they all stay in their Outboxes.
  await ledger.commit(passTime);
  const results: PushResult[][] = [];
  for (const push of pushes) results.push(await receiveAlone(ledger, push, log));
  return results;
}
