import type { User } from '../../domain/records';
import { instant, type Instant } from '../../domain/time';
import type { Transport } from '../../src/services/Services';
import { DevSwitch } from '../app/DevSwitch';
import { cutOffBy } from '../app/noSignal';
import type { DemoOptions } from '../demo/options';
import { playDemo, type Demo } from '../demo/playDemo';
import type { DemoSite } from '../demo/site';
import type { FakeOrganization } from './FakeOrganization';
import { FakeSignIn, type Member } from './FakeSignIn';
import { openLive } from './live';
import { answer } from './routes';

const SLOW_MS = 4000;

/** As over a network, neither side gets to keep the other's objects. */
const copied = <T>(value: T): T => value && JSON.parse(JSON.stringify(value));

/** A whole server in memory, behind the app's own Transport. */
export class FakeServer {
  readonly offline = new DevSwitch('No signal');
  readonly slow = new DevSwitch('Slow');
  /** Every change to a task finds that a colleague has just cancelled it. */
  readonly conflict = new DevSwitch('Conflict');
  /** Called when a commit makes a Notice: where the real server would call its push gateway. */
  readonly onNotice = new Set<() => void>();
  private readonly signIn = new FakeSignIn(({ changes }) => {
    if (changes.notice?.some(({ deliveredAt }) => !deliveredAt))
      this.onNotice.forEach((tell) => queueMicrotask(tell));
  });
  private readonly clock: { now(): number };

  constructor(clock: { now(): number } = Date) {
    this.clock = clock;
  }

  readonly transport: Transport = cutOffBy(this.offline, {
    request: async (request) => {
      if (this.slow.get()) await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
      const arrived = { ...request, body: copied(request.body) };
      return copied(answer(this.signIn, arrived, this.now(), this.conflict.get()));
    },
    openLive: (token, handlers) => openLive(this.signIn, token, handlers),
  });

  /** Signs someone in without a device, and gives their organization to read or to change. */
  member(email: string): Member {
    return this.signIn.admit(email, 'UTC', this.now());
  }

  /** Enters a demo mine, with a user for each role. */
  seed(options?: Partial<DemoOptions>, playedUntil?: Instant): Promise<Demo> {
    let time = this.now();
    const organizationOf = ({ email }: User): FakeOrganization => this.member(email ?? '').organization;
    const site: DemoSite = {
      setTime: (at) => (time = at),
      signIn: async (email, timeZone) => this.signIn.admit(email, timeZone, time).user,
      read: async (viewer) => organizationOf(viewer).records,
      passTime: async (member) => organizationOf(member).passTime(time),
      push: async (author, items) => {
        const organization = organizationOf(author);
        organization.passTime(time);
        organization.lastHeard[author.id] = time;
        return organization.receive([{ authorId: author.id, items }], time);
      },
    };
    return playDemo(site, time, options, playedUntil);
  }

  private now(): Instant {
    return instant(this.clock.now());
  }
}
