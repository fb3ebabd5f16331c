import type { Clock, Stop } from './Services';

export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in order. A failure goes to its own caller and does not hold up the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}

/** Calls made while the job is running share the one run that follows it. */
export function coalesced(job: () => Promise<void>): () => Promise<void> {
  const inTurn = createQueue();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return job();
    }));
}

export function backoff(failures: number, firstMs: number, longestMs: number): number {
  return Math.min(longestMs, firstMs * 2 ** (failures - 1));
}

/** One timeout that can be set again or cleared. */
export class Timer {
  private cancel: Stop | null = null;

  constructor(private readonly clock: Clock) {}

  get isSet(): boolean {
    return this.cancel !== null;
  }

  set(ms: number, run: () => void): void {
    this.clear();
    this.cancel = this.clock.after(ms, () => {
      this.cancel = null;
      run();
    });
  }

  clear(): void {
    this.cancel?.();
    this.cancel = null;
  }
}

export function every(clock: Clock, ms: number, run: () => void): Stop {
  const timer = new Timer(clock);
  const tick = (): void => {
    timer.set(ms, tick);
    run();
  };
  timer.set(ms, tick);
  return () => timer.clear();
}

const LONGEST_REST_MS = 1000;

export interface Throttled {
  ask(): void;
  stop: Stop;
}

/** Runs at once, then rests: for `restMs`, or longer after a slow run so that the screen keeps responding. */
export function throttled(clock: Clock, restMs: number, run: () => void): Throttled {
  const rest = new Timer(clock);
  let asked = false;
  const ask = (): void => {
    asked = rest.isSet;
    if (asked) return;
    const began = clock.uptime();
    run();
    const earned = Math.min(LONGEST_REST_MS, 4 * (clock.uptime() - began));
    rest.set(Math.max(restMs, earned), () => {
      if (asked) ask();
    });
  };
  return { ask, stop: () => rest.clear() };
}

export const LONGEST_SPELL_MS = 16;

/** For a long job. Awaited between its steps, it lets the screen draw about once a frame. */
export function pacer(clock: Clock): () => Promise<void> {
  let restedAt = clock.uptime();
  return async () => {
    if (clock.uptime() - restedAt <= LONGEST_SPELL_MS) return;
    await new Promise<void>((resume) => clock.after(0, resume));
    restedAt = clock.uptime();
  };
}
