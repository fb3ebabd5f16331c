import { later, type Instant } from '../../domain/time';
import { readPresence, savePresence, type Heard } from '../db/presence';
import type { Context } from '../services';

/** When each person's device last reached the server. Noted in memory, and saved in one write now and then. */
export class Presence {
  private readonly unsaved = new Map<string, Heard>();

  constructor(private readonly context: Context) {}

  note({ orgId, userId }: Omit<Heard, 'at'>): void {
    this.unsaved.set(orgId + userId, { orgId, userId, at: this.context.now() });
  }

  async save(): Promise<void> {
    const saving = new Map(this.unsaved);
    if (saving.size > 0) await savePresence(this.context.db, Array.from(saving.values()));
    for (const [key, heard] of saving) if (this.unsaved.get(key) === heard) this.unsaved.delete(key);
  }

  async of(orgId: string): Promise<Record<string, Instant>> {
    const fresh = Array.from(this.unsaved.values()).filter((heard) => heard.orgId === orgId);
    const lastHeard = await readPresence(this.context.db, orgId);
    for (const { userId, at } of fresh) lastHeard[userId] = later(at, lastHeard[userId]);
    return lastHeard;
  }
}
