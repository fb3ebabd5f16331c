import type { DashboardReply } from '../../../domain/figures/dashboard';
import type { DateRange } from '../../../domain/figures/dateRange';
import type { PresenceReply, PullReply, PushItem, PushReply, PushRequest } from '../../../domain/wire';
import type { Tokens } from '../auth/Tokens';
import type { HttpReply } from '../Services';
import {
  bare,
  dashboardReply,
  historyReply,
  presenceReply,
  pullReply,
  pushReply,
  type Expected,
  type HistoryReply,
} from './replies';

type Query = Record<string, string | null>;

/** The routes that a signed-in user calls. */
export class Api {
  constructor(private readonly tokens: Tokens) {}

  /** The reply counts only if it answers every item, in order. */
  push(items: PushItem[]): Promise<PushReply> {
    const body: PushRequest = { items, verdictsOnly: true };
    const answersAll = (reply: HttpReply): reply is HttpReply & { body: PushReply } =>
      pushReply(reply) &&
      reply.body.results.length === items.length &&
      reply.body.results.every(({ id }, i) => id === items[i]?.id);
    return this.tokens.call({ method: 'POST', path: '/sync/push', body }, answersAll);
  }

  pull(since: string | null): Promise<PullReply> {
    return this.get('/sync/pull', { since }, pullReply);
  }

  async registerPushToken(token: string, platform: string): Promise<void> {
    await this.tokens.call({ method: 'PUT', path: '/push-token', body: { token, platform } }, bare(204));
  }

  presence(): Promise<PresenceReply> {
    return this.get('/presence', {}, presenceReply);
  }

  dashboard(range: DateRange | null): Promise<DashboardReply> {
    return this.get('/history/dashboard', { ...range }, dashboardReply);
  }

  shifts(range: DateRange): Promise<HistoryReply> {
    return this.get('/history/shifts', { ...range }, historyReply);
  }

  shift(id: string): Promise<HistoryReply> {
    return this.get(`/history/shifts/${encodeURIComponent(id)}`, {}, historyReply);
  }

  records(range: DateRange, after: string | null): Promise<HistoryReply> {
    return this.get('/history/records', { ...range, after }, historyReply);
  }

  private get<T>(route: string, query: Query, expected: Expected<T>): Promise<T> {
    const pairs = Object.entries(query).flatMap(([name, value]) =>
      value === null ? [] : `${name}=${encodeURIComponent(value)}`,
    );
    const path = pairs.length > 0 ? `${route}?${pairs.join('&')}` : route;
    return this.tokens.call({ method: 'GET', path }, expected);
  }
}
