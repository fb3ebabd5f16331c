import * as v from 'valibot';
import { derivedId } from '../../domain/ids';
import { LIMITS } from '../../domain/limits';
import { isEntity } from '../../domain/records';
import type { Instant } from '../../domain/time';
import { visibleTo } from '../../domain/visibility';
import { pushItemSchema, type PushReply } from '../../domain/wire';
import { FakeFailure, parsed } from './FakeFailure';
import type { Member } from './FakeSignIn';

const pushRequest = v.object({ items: v.array(v.unknown()), verdictsOnly: v.optional(v.boolean()) });

/** Has a colleague cancel each task just before its change arrives, so that the real rules find a conflict. */
function forestall({ organization, user }: Member, items: unknown[], now: Instant): void {
  const colleague = organization.records
    .all('user')
    .find(({ id, role, active }) => active && role !== 'operator' && id !== user.id);
  const cancellations = items.flatMap((item) =>
    v.is(pushItemSchema, item) && item.entity === 'task' && item.op === 'update'
      ? { ...item, id: derivedId(item.id, 'forestalled'), payload: { action: 'cancel' } }
      : [],
  );
  if (colleague) organization.receive([{ authorId: colleague.id, items: cancellations }], now);
}

export function push(member: Member, body: unknown, now: Instant, conflict: boolean): PushReply {
  const { organization, user } = member;
  const { items, verdictsOnly } = parsed(pushRequest, body);
  if (items.length > LIMITS.pushItems) {
    throw new FakeFailure(413, 'limit', `A push can hold at most ${LIMITS.pushItems} items`);
  }
  if (conflict) forestall(member, items, now);

  const results = organization.receive([{ authorId: user.id, items }], now).map((result, i) => {
    const item = items[i];
    if (verdictsOnly || result.status === 'rejected' || !v.is(pushItemSchema, item) || !isEntity(item.entity))
      return result;
    const record = organization.records.get(item.entity, item.recordId);
    return { ...result, record: record ? visibleTo(user, item.entity, record, organization.records) : null };
  });
  return { results, serverTime: now };
}
