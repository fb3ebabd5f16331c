import type { Notice } from '../../../domain/records';
import { compareInstants } from '../../../domain/time';
import type { NoticeKind } from '../../../domain/vocabulary';
import type { Api } from '../api/Api';
import { isNoSignal } from '../api/ApiError';
import type { Context } from '../Context';
import { keptFor } from '../device/storageKeys';
import { coalesced } from '../scheduling';
import type { Sender } from './Sender';
import type { View } from './View';

const TITLES: Partial<Record<NoticeKind, string>> = {
  published: 'Shift plan published',
  assigned: 'New task',
  changed: 'Task changed',
  moved: 'Task moved',
  cancelled: 'Task cancelled',
  completed: 'Task completed',
};

/** A notice needs remembering only until its receipt is stored. */
const MOST_REMEMBERED = 200;

interface Parts {
  api: Api;
  view: View;
  sender: Sender;
  wantsNotifications(): boolean;
}

/** Raises each of the user's notices once, however it came, and tells the server that it arrived. */
export class Notices {
  private readonly handledIds = new Set<string>();
  private isRegistered = false;

  constructor(
    private readonly context: Context,
    private readonly userId: string,
    private readonly parts: Parts,
  ) {}

  readonly deliver = coalesced(async () => {
    const { view, sender } = this.parts;
    const fresh = view.records
      .get()
      .where('notice', 'userId', this.userId)
      .filter(({ id, deliveredAt }) => !deliveredAt && !this.handledIds.has(id))
      .filter(({ id }) => view.confirmedVersion('notice', id) > 0)
      .sort((a, b) => compareInstants(a.createdAt, b.createdAt));
    if (fresh.length === 0) return;
    await this.raise(fresh).catch((error: unknown) => this.report(error));
    for (const { id } of fresh) {
      const payload = { action: 'delivered' } as const;
      const result = await sender.send({ entity: 'notice', op: 'update', recordId: id, payload });
      if (result.ok || result.code !== 'not_stored') this.handledIds.add(id);
    }
  });

  /** Gives the server this device's token, which takes it from whoever had the device before. */
  readonly register = coalesced(async () => {
    const { push } = this.context;
    if (this.isRegistered) return;
    try {
      const token = await push.register();
      // A phone gets its token over the internet, which the mine's network may lack until a later sync.
      if (!token) return;
      await this.parts.api.registerPushToken(token, push.platform);
      this.isRegistered = true;
    } catch (error) {
      this.report(error);
    }
  });

  registerAgain(): Promise<void> {
    this.isRegistered = false;
    return this.register();
  }

  private async raise(notices: Notice[]): Promise<void> {
    const { push, store, tabs } = this.context;
    if (!this.parts.wantsNotifications() || (await push.permission()) !== 'granted') return;
    const key = `${keptFor(this.userId)}raised`;
    const unraised = await tabs.exclusive(key, async () => {
      const raisedIds = (await store.read<string[]>(key)) ?? [];
      const mine = notices.filter(({ id }) => !raisedIds.includes(id));
      await store.remember(key, [...raisedIds, ...mine.map(({ id }) => id)].slice(-MOST_REMEMBERED));
      return mine;
    });
    for (const { id, taskId, kind, text } of unraised) {
      if (!this.parts.wantsNotifications()) return;
      await push.raise({ noticeId: id, taskId, title: TITLES[kind] ?? 'Caplamp', text });
    }
  }

  private report(error: unknown): void {
    if (!isNoSignal(error)) this.context.crashReporter.report(error, 'Notifications');
  }
}
