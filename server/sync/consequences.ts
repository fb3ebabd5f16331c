import { nextDueAt } from '../../domain/authority/nextDue';
import { staleSpan } from '../../domain/figures/staleSpan';
import { ENTITIES, type Span } from '../../domain/records';
import { RecordStore, type Records, type Writes } from '../../domain/RecordStore';
import { unclosedShifts } from '../../domain/shifts';
import { earliest, later, type Instant } from '../../domain/time';
import { idsOf } from '../db/records';
import type { Consequences } from '../db/writeCommit';

function staleFigures(before: Records, { changes, removed }: Writes, after: Records): Span[] {
  // Removed records stay at hand here, because a removed task's span is found through its shift.
  const atHand = Object.keys(removed).length > 0 ? new RecordStore(before).absorb({ changes }) : after;
  const spans = new Map<Instant, Span>();
  for (const entity of ENTITIES) {
    const touched = [
      ...(changes[entity] ?? []).map((record) =>
        staleSpan(atHand, entity, before.get(entity, record.id), record),
      ),
      ...(removed[entity] ?? []).map((id) => staleSpan(atHand, entity, before.get(entity, id), undefined)),
    ];
    for (const span of touched) {
      if (!span) continue;
      const { to } = spans.get(span.from) ?? span;
      spans.set(span.from, { from: span.from, to: to && span.to && later(to, span.to) });
    }
  }
  // Shifts close in order, so nothing is stored from the first unclosed one on: an ordinary tap voids nothing.
  const [was, is] = [before, atHand].map((records) =>
    earliest(unclosedShifts(records).map(({ startAt }) => startAt)),
  );
  return Array.from(spans.values()).filter(({ from }) => !was || !is || from < later(was, is));
}

export function consequencesOf(before: Records, writes: Writes, after: Records, now: Instant): Consequences {
  const { user: users = [], notice: notices = [] } = writes.changes;
  return {
    dueAt: nextDueAt(after, now),
    invited: users.filter((user) => {
      const was = before.get('user', user.id);
      return user.active && user.invited && !(was?.active && was.invited && was.email === user.email);
    }),
    signedOutIds: idsOf(
      users.filter((user) => (!user.active || user.invited) && before.get('user', user.id)),
    ),
    noticeIds: idsOf(notices.filter((notice) => !before.get('notice', notice.id))),
    staleFigures: staleFigures(before, writes, after),
  };
}
