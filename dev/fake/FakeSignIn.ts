import { foundOrganization, joinOrganization } from '../../domain/authority/founding';
import { derivedId } from '../../domain/ids';
import type { News } from '../../domain/outgoing';
import type { User } from '../../domain/records';
import { HOUR, plus, type Instant } from '../../domain/time';
import type { SessionReply } from '../../domain/wire';
import { FakeOrganization } from './FakeOrganization';

/** The fake sends no mail, and takes this code for any email. */
export const FAKE_CODE = '12345678';

export interface Member {
  organization: FakeOrganization;
  user: User;
}

/** A token names its user, so a session outlives the reload that builds the fake server anew. */
export class FakeSignIn {
  private readonly organizations: FakeOrganization[] = [];
  private readonly signedOut = new Set<string | undefined>();
  private readonly onCommit: (news: News) => void;

  constructor(onCommit: (news: News) => void) {
    this.onCommit = onCommit;
  }

  /** Joins the organization that invited this email, or else starts one. */
  admit(email: string, timeZone: string, now: Instant): Member {
    const member = this.find(({ records }) => records.where('user', 'email', email)[0]);
    if (member && !member.user.invited) return member;
    if (member) {
      member.organization.commit(joinOrganization(member.organization.records, member.user.id, now));
    } else {
      const id = (what: string): string => derivedId(what, email, String(this.organizations.length));
      const founding = { orgId: id('organization'), mineId: id('mine'), userId: id('user'), email, timeZone };
      const organization = new FakeOrganization();
      organization.listeners.add(this.onCommit);
      organization.commit(foundOrganization(founding, now));
      this.organizations.push(organization);
    }
    return this.admit(email, timeZone, now);
  }

  session(user: User, now: Instant, token = `${user.id}/${Math.random()}`): SessionReply {
    return { token, refreshToken: token, expiresAt: plus(now, 12 * HOUR), user, serverTime: now };
  }

  holderOf(token: string | undefined): Member | undefined {
    const member = this.find(({ records }) => records.get('user', token?.split('/')[0]));
    return this.signedOut.has(token) || member?.user.invited ? undefined : member;
  }

  signOut(token: string | undefined): void {
    this.signedOut.add(token);
  }

  private find(userIn: (organization: FakeOrganization) => User | undefined): Member | undefined {
    for (const organization of this.organizations) {
      const user = userIn(organization);
      if (user?.active && organization.records.all('mine').length > 0) return { organization, user };
    }
    return undefined;
  }
}
