import { clearInterval, setInterval } from 'node:timers';
import type { Logger } from 'pino';

/** Background work that runs on a timer or when woken, never two runs at once. A failed run is logged. */
export class Chore {
  private latest: Promise<void> = Promise.resolve();
  private queued = false;
  private readonly stopping = new AbortController();
  private readonly timer: NodeJS.Timeout;

  constructor(
    private readonly log: Logger,
    everyMs: number,
    private readonly work: (stopping: AbortSignal) => Promise<void>,
  ) {
    this.timer = setInterval(() => this.wake(), everyMs);
  }

  wake(): void {
    if (this.queued) return;
    this.queued = true;
    this.latest = this.latest
      .then(() => {
        this.queued = false;
        return this.stopping.signal.aborted ? undefined : this.work(this.stopping.signal);
      })
      .catch((err: unknown) => this.log.error({ err }, 'Background work failed and will be tried again'));
  }

  /** Resolves after a run that began no earlier than this call. */
  run(): Promise<void> {
    this.wake();
    return this.latest;
  }

  stop(): Promise<void> {
    this.stopping.abort();
    clearInterval(this.timer);
    return this.latest;
  }
}
