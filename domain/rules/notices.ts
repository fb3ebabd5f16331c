import { derivedId } from '../ids';
import { noticeUpdate } from '../payloads';
import type { Notice, Shift } from '../records';
import { later } from '../time';
import type { Verdict } from '../wire';
import { APPLIED, existing, payloadOf, refuse, type Tap } from './tap';

/** Tells an operator of an order, unless the shift is still a draft. */
export function notify(
  { draft, item }: Tap,
  shift: Shift,
  userId: string | null,
  notice: Pick<Notice, 'kind' | 'text' | 'taskId'>,
): void {
  if (!userId || !shift.publishedAt) return;
  draft.add('notice', {
    id: derivedId('notice', item.id, userId),
    userId,
    shiftId: shift.id,
    ...notice,
    text: shift.state === 'closed' ? `${notice.text} (that shift has closed)` : notice.text,
    orderId: item.id,
    createdAt: item.createdAt,
    deliveredAt: null,
    acknowledgedAt: null,
    owedTotal: null,
  });
}

export function signForNotice(tap: Tap): Verdict {
  const notice = existing(tap, 'notice', tap.item.recordId);
  if (notice.userId !== tap.author.id) refuse('forbidden', 'That notice is for someone else');
  const { action } = payloadOf(tap, noticeUpdate);
  const at = later(tap.item.createdAt, notice.deliveredAt ?? notice.createdAt);
  tap.draft.amend('notice', notice, {
    deliveredAt: notice.deliveredAt ?? at,
    acknowledgedAt: notice.acknowledgedAt ?? (action === 'acknowledged' ? at : null),
  });
  return APPLIED;
}
