import * as v from 'valibot';
import { Draft } from '../Draft';
import type { Records, Writes } from '../RecordStore';
import { applyChange, type Change } from '../rules/applyChanges';
import { passTime } from '../rules/passTime';
import { resettle } from '../settle/resettle';
import type { Instant } from '../time';
import { pushItemSchema, type PushItem, type PushResult, type Verdict } from '../wire';
import { isShortOfShifts, layOutShifts } from './layOutShifts';
import { boundTapTimes } from './tapTimes';

export interface Push {
  authorId: string;
  items: unknown[];
}

export interface ReadPush {
  authorId: string;
  /** Those that are well formed. */
  items: PushItem[];
  /** All of them, each under the id that it came with. */
  sent: { id: string; item: PushItem | undefined; fault: string }[];
}

/** Kept for every item, so that one sent again gets the same answer and has no second effect. */
export interface KeptVerdict {
  authorId: string;
  verdict: Verdict;
}

export interface Reception {
  /** For each push, one result per item, in order. */
  results: PushResult[][];
  /** The verdicts to keep, by item id. */
  verdicts: Map<string, KeptVerdict>;
  writes: Writes;
  /** The records with those writes. */
  after: Records;
}

const TAKEN_ID: Verdict = {
  status: 'rejected',
  code: 'duplicate',
  reason: 'Someone else has used that item id',
};

/** These name no shift, so they belong to whichever the pattern has at their time. */
const PLACED_BY_TIME = ['attendance', 'delay', 'equipmentEvent'];
const inShift = v.object({ shiftId: v.string() });

function shiftsNamedBy(pushes: readonly ReadPush[]): string[] {
  return pushes
    .flatMap(({ items }) => items)
    .flatMap(({ entity, recordId, payload }) => {
      if (entity === 'shift') return recordId;
      return v.is(inShift, payload) ? payload.shiftId : [];
    });
}

function idAsSent(item: unknown): string {
  return typeof item === 'object' && item && 'id' in item && typeof item.id === 'string' ? item.id : '';
}

/** Checks the form of a push's items. */
export function readPush({ authorId, items }: Push): ReadPush {
  const parsed = items.map((item) => v.safeParse(pushItemSchema, item, { abortEarly: true }));
  return {
    authorId,
    items: parsed.filter((item) => item.success).map(({ output }) => output),
    sent: parsed.map(({ success, output, issues }, i) => ({
      id: idAsSent(items[i]),
      item: success ? output : undefined,
      fault: issues?.[0].message ?? '',
    })),
  };
}

/** What a server does with one organization's pushes. With none, it only lets time pass. */
export function receivePushes(
  records: Records,
  pushes: readonly ReadPush[],
  known: ReadonlyMap<string, KeptVerdict>,
  now: Instant,
): Reception {
  const draft = new Draft(records, now);
  const verdicts = new Map<string, KeptVerdict>();
  let mineChanged = false;
  passTime(draft);
  if (pushes.length === 0 || isShortOfShifts(draft)) followPattern();

  function followPattern(spokenFor?: string[]): void {
    layOutShifts(draft, spokenFor);
    passTime(draft);
    mineChanged = false;
  }

  function decide(change: Change): Verdict {
    const { item, authorId } = change;
    const kept = verdicts.get(item.id) ?? known.get(item.id);
    if (kept) return kept.authorId === authorId ? kept.verdict : TAKEN_ID;
    if (mineChanged && PLACED_BY_TIME.includes(item.entity)) followPattern(shiftsNamedBy(pushes));
    const verdict = applyChange(draft, change);
    verdicts.set(item.id, { authorId, verdict });
    mineChanged ||= item.entity === 'mine' && verdict.status === 'applied';
    return verdict;
  }

  const results = pushes.map(({ authorId, items, sent }) => {
    const decided = boundTapTimes(items, now)
      .map(({ item, movedBy }) => decide({ item, movedBy, authorId }))
      .reverse();
    return sent.map(({ id, item, fault }): PushResult => ({
      id,
      ...((item && decided.pop()) ?? { status: 'rejected', code: 'invalid', reason: fault }),
    }));
  });

  // Last, because the other items were made for the shifts that their devices showed.
  if (mineChanged) followPattern();
  resettle(draft);
  if (draft.mineDeleted) for (const { id } of draft.all('mine')) draft.remove('mine', id);
  return { results, verdicts, writes: draft.writes(), after: draft };
}
