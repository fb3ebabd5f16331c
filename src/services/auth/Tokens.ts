import { HOUR, plus, type Instant } from '../../../domain/time';
import { ApiError, failureOf, unreached } from '../api/ApiError';
import { call, type Call } from '../api/call';
import { sessionReply, type Expected } from '../api/replies';
import type { Context } from '../Context';
import { credentialsOf, SESSION_LOCK, Vault, type Credentials } from './Vault';

const OFFLINE_USE = 12 * HOUR;
/** A token lasts 12 hours, so one renewed at this point still covers a shift underground. */
const RENEW_WITH_LEFT = 11.5 * HOUR;

/** One user's session. It signs that user's calls and no others, and none once it is closed. */
export class Tokens {
  private readonly vault: Vault;
  private readonly closing = new AbortController();
  private renewal: Promise<void> | null = null;

  constructor(
    private readonly context: Context,
    public credentials: Credentials,
    private readonly onRefused: () => Promise<void>,
  ) {
    this.vault = new Vault(context);
  }

  /** Once the token has expired, when use without signal ends. */
  signInBy(): Instant | null {
    const { expiresAt } = this.credentials;
    return this.context.time.now() < expiresAt ? null : plus(expiresAt, OFFLINE_USE);
  }

  hasLapsed(): boolean {
    const deadline = this.signInBy();
    return deadline !== null && this.context.time.now() > deadline;
  }

  async call<T>(request: Call, expected: Expected<T>): Promise<T> {
    const { signal } = this.closing;
    const { token } = this.credentials;
    try {
      return await call(this.context, { ...request, token, signal }, expected);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
    }
    if (this.credentials.token === token) await this.renew();
    return call(this.context, { ...request, token: this.credentials.token, signal }, expected);
  }

  async renewIfDue(): Promise<void> {
    if (plus(this.context.time.now(), RENEW_WITH_LEFT) > this.credentials.expiresAt) await this.renew();
  }

  renew(): Promise<void> {
    return (this.renewal ??= this.context.tabs
      .exclusive(SESSION_LOCK, () => this.exchange())
      .finally(() => (this.renewal = null)));
  }

  close(): void {
    this.closing.abort();
  }

  private async exchange(): Promise<void> {
    const { signal } = this.closing;
    const stored = await this.vault.read('credentials');
    const { userId, token, expiresAt } = this.credentials;
    if (stored && stored.userId !== userId) throw unreached('no_signal');
    if (stored && stored.token !== token && stored.expiresAt >= expiresAt) {
      // Another tab got there first.
      this.credentials = stored;
      if (this.signInBy() === null) return;
    }

    const { refreshToken } = this.credentials;
    // Naming the user makes the server refuse anyone else's cookie.
    const body = refreshToken ? { refreshToken } : { userId };
    try {
      const request: Call = { method: 'POST', path: '/auth/refresh', body, signal };
      this.credentials = credentialsOf(await call(this.context, request, sessionReply));
    } catch (error) {
      if (failureOf(error).code === 'session_ended') await this.onRefused();
      throw error;
    }
    if (signal.aborted) return;
    // Full storage must not stop the sync that would empty it.
    await this.vault
      .write('credentials', this.credentials)
      .catch((error: unknown) => this.context.crashReporter.report(error, 'Storing tokens'));
  }
}
