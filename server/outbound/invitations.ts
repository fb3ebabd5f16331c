import { DAY, HOUR, MINUTE, plus } from '../../domain/time';
import { label } from '../../domain/words';
import { claimInvitations, markInvitationSent, postponeInvitation, type Invitation } from '../db/invitations';
import type { Context, Mail } from '../services';
import { retryAt } from './retryAt';

const MOST_A_DAY = 1000;
const AT_ONCE = 5;

function mailFor({ email, role, mineName }: Invitation, publicUrl: string): Mail {
  return {
    to: email,
    subject: 'You are invited to Caplamp',
    text: [
      `You have been added to ${mineName} in Caplamp, with the role of ${label(role)}.`,
      `Open ${publicUrl} and sign in as ${email}. There is no password: a code is mailed to you.`,
    ].join('\n\n'),
  };
}

async function deliver(
  { db, now, mailer, log }: Context,
  invitation: Invitation,
  publicUrl: string,
): Promise<boolean> {
  try {
    await mailer.send(mailFor(invitation, publicUrl));
  } catch (err) {
    log.warn({ err, tries: invitation.tries }, 'An invitation could not be sent and will be tried again');
    await postponeInvitation(db, invitation.id, retryAt(now(), invitation.tries, 6 * HOUR));
    return false;
  }
  await markInvitationSent(db, invitation.id);
  return true;
}

/** Sends the invitations that are due, until none is left or the mail server takes none. */
export async function sendInvitations(
  context: Context,
  publicUrl: string,
  stopping: AbortSignal,
): Promise<void> {
  while (!stopping.aborted) {
    const now = context.now();
    const limit = { most: MOST_A_DAY, since: plus(now, -DAY) };
    const due = await claimInvitations(context.db, {
      now,
      until: plus(now, 5 * MINUTE),
      each: AT_ONCE,
      limit,
    });
    const sent = await Promise.all(due.map((invitation) => deliver(context, invitation, publicUrl)));
    if (!sent.includes(true)) return;
  }
}
