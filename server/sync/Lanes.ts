import { MINUTE } from '../../domain/time';
import type { Context } from '../services';
import { Lane } from './Lane';
import type { LedgerWatcher } from './Ledger';

const IDLE_MS = 10 * MINUTE;

/** The organizations that this process has worked for lately. */
export class Lanes {
  private readonly lanes = new Map<string, { lane: Lane; usedAt: number }>();

  constructor(
    private readonly context: Context,
    private readonly watcher: LedgerWatcher,
  ) {}

  of(orgId: string): Lane {
    const lane = this.lanes.get(orgId)?.lane ?? new Lane(this.context, orgId, this.watcher);
    this.lanes.set(orgId, { lane, usedAt: performance.now() });
    return lane;
  }

  dropIdle(): void {
    for (const [orgId, { usedAt }] of this.lanes) {
      if (performance.now() - usedAt > IDLE_MS) this.lanes.delete(orgId);
    }
  }
}
