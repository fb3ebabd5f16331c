import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { foundOrganization, joinOrganization } from '../../domain/authority/founding';
import { emailField, idField, timeZoneField } from '../../domain/fields';
import type { User } from '../../domain/records';
import { RecordStore } from '../../domain/RecordStore';
import type { SessionReply } from '../../domain/wire';
import { spendCode } from '../db/codes';
import { createHead } from '../db/commits';
import { isSecondMembership, membershipsOf, type Membership } from '../db/sessions';
import { commitStatement } from '../db/writeCommit';
import { parse, Problem } from '../problems';
import type { Context } from '../services';
import { consequencesOf } from '../sync/consequences';
import type { Lanes } from '../sync/Lanes';
import { checkCode, sendCode } from './codes';
import { memberOf, openSession } from './sessions';

export interface SignIn {
  start(email: unknown, address: string): Promise<void>;
  /** Takes a `VerifyRequest`. */
  verify(request: unknown): Promise<SessionReply>;
}

const verifyRequest = v.object(
  {
    email: emailField,
    code: v.pipe(
      v.string('Enter the code from the mail'),
      v.transform((typed) => typed.replace(/\s/g, '')),
    ),
    // A device with a zone that the server does not know must still be able to sign in.
    timeZone: v.fallback(timeZoneField, 'UTC'),
    orgId: v.nullish(idField),
  },
  'Send an email address and its code',
);

/** Where the email belongs, or undefined if it is to start an organization. */
function choose(memberships: Membership[], orgId: string | null | undefined): Membership | undefined {
  const chosen =
    memberships.find(({ invited }) => !invited) ?? memberships.find((each) => each.orgId === orgId);
  if (chosen || memberships.length === 0) return chosen;
  if (memberships.length === 1 && !orgId) return memberships[0];
  const organizations = memberships.map((each) => ({ id: each.orgId, name: each.mineName }));
  throw new Problem('choose_organization', { organizations });
}

async function found(context: Context, email: string, timeZone: string): Promise<User> {
  const [orgId, mineId, userId] = [randomUUID(), randomUUID(), randomUUID()];
  const now = context.now();
  const writes = foundOrganization({ orgId, mineId, userId, email, timeZone }, now);
  const first = {
    ...consequencesOf(new RecordStore(), writes, new RecordStore().absorb(writes), now),
    orgId,
    now,
    news: { ...writes, moves: [] },
  };
  await context.db.transaction(async (db) =>
    commitStatement({
      ...first,
      parent: await createHead(db, orgId, now),
      verdicts: new Map(),
      presumedNew: [],
    }).run(db),
  );
  return memberOf(new RecordStore().absorb(writes), userId);
}

function join(lanes: Lanes, { orgId, userId }: Membership, email: string): Promise<User> {
  return lanes.of(orgId).commit(({ replica: { records }, now }) => {
    const user = records.get('user', userId);
    if (!user?.active || user.email !== email) throw new Problem('wrong_code');
    const writes = user.invited ? joinOrganization(records, userId, now) : { changes: {}, removed: {} };
    return { before: records, writes, outcome: memberOf(new RecordStore(records).absorb(writes), userId) };
  });
}

export function createSignIn(context: Context, lanes: Lanes, signupDomains: string[]): SignIn {
  const mayFound = (email: string): boolean =>
    signupDomains.length === 0 || signupDomains.some((domain) => email.endsWith(`@${domain}`));

  return {
    async start(email, address) {
      await sendCode(context, { email: parse(emailField, email), address });
    },

    async verify(request) {
      const { email, code, timeZone, orgId } = parse(verifyRequest, request);
      const codeId = await checkCode(context, email, code);
      const membership = choose(await membershipsOf(context.db, email), orgId);
      if (!membership && !mayFound(email)) throw new Problem('signup_closed');
      if (!(await spendCode(context.db, codeId))) throw new Problem('wrong_code');
      try {
        const user = await (membership ? join(lanes, membership, email) : found(context, email, timeZone));
        return await openSession(context, user, email);
      } catch (error) {
        // Another code took this email into another organization in the same moment.
        throw isSecondMembership(error) ? new Problem('wrong_code') : error;
      }
    },
  };
}
