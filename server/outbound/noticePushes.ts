import { MINUTE, plus } from '../../domain/time';
import { claimNoticePushes, dropNoticePushes, postponeNoticePushes } from '../db/noticePushes';
import type { Context } from '../services';
import { retryAt } from './retryAt';

const AT_ONCE = 100;

/** Hands committed notices to the push gateway, for phones whose app is closed. */
export async function sendNoticePushes(
  { db, now, pushSender, log }: Context,
  stopping: AbortSignal,
): Promise<void> {
  while (pushSender && !stopping.aborted) {
    const due = await claimNoticePushes(db, now(), plus(now(), MINUTE), AT_ONCE);
    if (due.length === 0) return;
    const messages = due.flatMap((push) => push.messages);
    try {
      if (messages.length > 0) await pushSender.send(messages);
    } catch (err) {
      log.warn({ err }, 'The push gateway did not take the notices, which will be tried again');
      const retries = due.map(({ id, tries }) => ({ id, dueAt: retryAt(now(), tries, 5 * MINUTE) }));
      return postponeNoticePushes(db, retries);
    }
    await dropNoticePushes(
      db,
      due.map(({ id }) => id),
    );
  }
}
