import type { User } from '../../../domain/records';
import type { VerifyRequest } from '../../../domain/wire';
import { isNoSignal } from '../api/ApiError';
import { call } from '../api/call';
import { bare, sessionReply } from '../api/replies';
import type { Context } from '../Context';
import { DEVICE_KEYS } from '../device/storageKeys';
import { encode } from '../device/Store';
import { coalesced, createQueue } from '../scheduling';
import { finishSignOuts, oweSignOut } from './signOuts';
import { Tokens } from './Tokens';
import { credentialsOf, SESSION_LOCK, Vault } from './Vault';

export type EndReason = 'signedOut' | 'expired' | 'refused' | 'left';
export type SignIn = Pick<VerifyRequest, 'email' | 'code' | 'orgId'>;

export interface EndedSession {
  reason: EndReason;
  userId: string;
  /** Kept only for someone who did not choose to go. */
  email: string | null;
}

export interface OpenSession {
  user: User;
  tokens: Tokens;
}

interface StoredSession {
  user?: User;
  ended?: EndedSession;
}

interface SessionHandlers {
  onOpen(session: OpenSession): Promise<void>;
  onEnd(ended: EndedSession | null): Promise<void>;
}

/** Who is signed in. Storage is the authority, so that a browser's tabs agree. */
export class Auth {
  private readonly vault: Vault;
  private readonly inTurn = createQueue();
  private current: OpenSession | null = null;
  private expectsRefusal = false;

  constructor(
    private readonly context: Context,
    private readonly handlers: SessionHandlers,
  ) {
    this.vault = new Vault(context);
  }

  /** Takes up the stored session: at the start, after a sign-in, and when another tab changes it. */
  follow(): Promise<void> {
    return this.inTurn(() => this.takeUpStored());
  }

  async requestCode(email: string): Promise<void> {
    await call(this.context, { method: 'POST', path: '/auth/start', body: { email } }, bare(202));
  }

  async verify(signIn: SignIn): Promise<void> {
    const { tabs, secrets, store } = this.context;
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const body: VerifyRequest = { ...signIn, timeZone, useCookie: secrets === null };
    await tabs.exclusive(SESSION_LOCK, async () => {
      const reply = await call(this.context, { method: 'POST', path: '/auth/verify', body }, sessionReply);
      await this.vault.write('credentials', credentialsOf(reply));
      await store.write([[DEVICE_KEYS.session, encode({ user: reply.user } satisfies StoredSession)]]);
    });
    await this.follow();
    void this.finishSignOuts();
  }

  /** Ends the session here at once. The server hears of it as soon as it can be reached. */
  end(reason: EndReason, session = this.current): Promise<void> {
    return this.inTurn(async () => {
      if (!session || session !== this.current) return;
      const { user, tokens } = session;
      // Another tab may have renewed them, or signed someone else in, since this one last heard.
      const credentials = (await this.vault.read('credentials')) ?? tokens.credentials;
      if (credentials.userId !== user.id) return this.takeUpStored();
      const email = reason === 'expired' || reason === 'refused' ? user.email : null;
      const ended: EndedSession = { reason, userId: user.id, email };
      await oweSignOut(this.context, credentials).catch((error: unknown) => this.report(error));
      await this.vault.remove('credentials');
      this.close();
      await this.context.store.remember(DEVICE_KEYS.session, { ended } satisfies StoredSession);
      await this.handlers.onEnd(ended);
      void this.finishSignOuts();
    });
  }

  /** For a job that ends the session at the server too, whose refusal may arrive before the job is done. */
  async endAfter(reason: EndReason, job: () => Promise<void>): Promise<void> {
    this.expectsRefusal = true;
    try {
      await job();
      await this.end(reason);
    } finally {
      this.expectsRefusal = false;
    }
  }

  /** A session past its hours of offline use ends, unless the server can be reached to renew it. */
  readonly endIfLapsed = coalesced(async () => {
    const session = this.current;
    if (!session?.tokens.hasLapsed()) return;
    await session.tokens.renew().catch((error: unknown) => this.report(error));
    if (session.tokens.hasLapsed()) await this.end('expired', session);
  });

  readonly finishSignOuts = coalesced(() =>
    this.context.tabs
      .exclusive(SESSION_LOCK, () => finishSignOuts(this.context))
      .catch((error: unknown) => this.report(error)),
  );

  close(): void {
    this.current?.tokens.close();
    this.current = null;
  }

  private async takeUpStored(): Promise<void> {
    const { user, ended = null } = (await this.context.store.read<StoredSession>(DEVICE_KEYS.session)) ?? {};
    const credentials = await this.vault.read('credentials');
    if (!user || credentials?.userId !== user.id) {
      this.close();
      return this.handlers.onEnd(ended);
    }
    if (this.current?.user.id === user.id) return;
    this.close();
    const tokens = new Tokens(this.context, credentials, async () => {
      if (!this.expectsRefusal) await this.end('refused', session);
    });
    const session: OpenSession = { user, tokens };
    this.current = session;
    await this.handlers.onOpen(session);
  }

  private report(error: unknown): void {
    if (!isNoSignal(error)) this.context.crashReporter.report(error, 'Ending a session');
  }
}
