import type { Clock } from '../../src/services/Services';

/** A device's clock and timers, driven by the true time that the test moves. */
export class DeviceClock implements Clock {
  /** How far the device's clock is ahead of the true time. */
  error = 0;
  private readonly timers = new Set<{ at: number; run: () => void }>();

  constructor(private readonly trueTime: { now(): number }) {}

  now() {
    return this.trueTime.now() + this.error;
  }

  uptime() {
    return this.trueTime.now();
  }

  after(ms: number, run: () => void) {
    const timer = { at: this.uptime() + ms, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Runs each timer that has fallen due, as on waking from sleep. */
  runDue() {
    const due = [...this.timers].filter(({ at }) => at <= this.uptime()).sort((a, b) => a.at - b.at);
    for (const timer of due) if (this.timers.delete(timer)) timer.run();
  }

  get timerCount() {
    return this.timers.size;
  }
}
