import { HOUR, MINUTE, plus } from '../../domain/time';
import { formatNumber } from '../../domain/words';
import { addCode, countCodes, tryCode, withdrawCode, type CodeCounts, type CodeRequest } from '../db/codes';
import { Problem } from '../problems';
import type { Context } from '../services';
import { hashCode, newCode } from './secrets';

const LIFE_MINUTES = 10;
const WRONG_TRIES = 5;

/** The last is high because a whole mine signs in from behind one address. */
const HOURLY_LIMITS: [count: keyof CodeCounts, most: number, whose: string][] = [
  ['emailHere', 5, 'for one email from one network'],
  ['email', 20, 'for one email'],
  ['address', 1000, 'from one network'],
];

/** Never looks the email up, so it answers alike for those that are known and those that are not. */
export async function sendCode({ db, now, mailer, log }: Context, request: CodeRequest): Promise<void> {
  const code = newCode();
  const hash = await hashCode(request.email, code);
  const reached = await db.transaction(async (tx) => {
    const counts = await countCodes(tx, request, plus(now(), -HOUR));
    const limit = HOURLY_LIMITS.find(([count, most]) => counts[count] >= most);
    if (!limit) await addCode(tx, request, hash, now());
    return limit;
  });
  if (reached) {
    const [, most, whose] = reached;
    const message = `At most ${formatNumber(most)} codes an hour can be asked ${whose}. Try again later.`;
    throw new Problem('too_many_codes', { message });
  }

  try {
    await mailer.send({
      to: request.email,
      subject: `${code} is your Caplamp sign-in code`,
      text: [
        `Enter ${code} in Caplamp to sign in. It works once, for ${LIFE_MINUTES} minutes.`,
        'If you did not ask for it, you need do nothing.',
      ].join('\n\n'),
    });
  } catch (error) {
    // A mail server's refusal may quote the subject.
    log.error({ reason: String(error).replaceAll(code, '[code]') }, 'A sign-in mail could not be sent');
    await withdrawCode(db, request.email, hash);
    throw new Problem('mail_failed');
  }
}

/** Returns the code's id without using it up. */
export async function checkCode({ db, now }: Context, email: string, code: string): Promise<number> {
  const live = { since: plus(now(), -LIFE_MINUTES * MINUTE), tries: WRONG_TRIES };
  const id = await tryCode(db, email, await hashCode(email, code), live);
  if (id === undefined) throw new Problem('wrong_code');
  return id;
}
