import { DAY, instant, MINUTE, type Instant } from '../../../domain/time';
import { Observable } from '../Observable';
import type { Clock } from '../Services';

export interface ClockReading {
  /** The device's own time. */
  wall: number;
  /** The server's time minus the device's, when they last met. */
  offset: number;
  /** The time that was given out. */
  time: number;
}

const NEAR = 5 * MINUTE;
const LONGEST_SLEEP = 30 * DAY;

/** The server's time as well as this device can tell it. Only a reply from the server sets it back. */
export class CorrectedClock {
  /** Counts the corrections that are large enough to show on a screen. */
  readonly jumps = new Observable(0);
  private last: ClockReading;
  private lastUptime: number;

  constructor(private readonly clock: Clock) {
    const wall = clock.now();
    this.last = { wall, offset: 0, time: wall };
    this.lastUptime = clock.uptime();
  }

  readonly now = (): Instant => instant(this.read().time);

  /** Carries on from a reading that was stored before a restart. */
  resume(reading: ClockReading): void {
    this.last = reading;
  }

  read(): ClockReading {
    const wall = this.clock.now();
    const uptime = this.clock.uptime();
    const { time: before } = this.last;
    // A clock that was far behind has been set right, so its offset no longer applies.
    const offset = this.last.offset > LONGEST_SLEEP && wall > before - NEAR ? 0 : this.last.offset;
    let time = wall + offset;
    if (time < before) {
      // The clock was turned back. Time goes on from where it was, so durations and deadlines hold.
      const ticked = wall - this.last.wall;
      const countsSleep = time < before - NEAR && ticked < LONGEST_SLEEP;
      time = before + Math.max(uptime - this.lastUptime, countsSleep ? ticked : 0);
    }
    this.lastUptime = uptime;
    return (this.last = { wall, offset, time });
  }

  /** Call as a request leaves, and call the result with the time in its reply. */
  beginExchange(): (serverTime: Instant) => void {
    const sent = { wall: this.clock.now(), uptime: this.clock.uptime() };
    return (serverTime) => {
      const { wall, time: believed } = this.read();
      const roundTrip = Math.max(wall - sent.wall, this.lastUptime - sent.uptime);
      // The reply is up to a round trip old. A time within that stands, or a slow reply would reorder taps.
      const earliest = Date.parse(serverTime);
      const time = Math.min(Math.max(believed, earliest), earliest + roundTrip);
      this.last = { wall, offset: time - wall, time };
      if (Math.abs(time - believed) >= MINUTE) this.jumps.set(this.jumps.get() + 1);
    };
  }
}
