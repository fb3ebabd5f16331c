import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { Instant } from '../domain/time';
import type { Database } from './db/database';
import type { Bearer } from './db/sessions';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface PushMessage {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  text: string;
  noticeId: string;
  taskId: string | null;
}

export interface PushSender {
  send(messages: PushMessage[]): Promise<void>;
}

/** What an entry point hands to the server. */
export interface Services {
  clock: { now(): number };
  mailer: Mailer;
  pushSender: PushSender | null;
  log: Logger;
  /** Sees every request ahead of the server's own routes. */
  before?: RequestHandler;
}

/** What the server's parts work with. */
export interface Context extends Pick<Services, 'mailer' | 'pushSender' | 'log'> {
  db: Database;
  findBearer(token: string): Promise<Bearer | undefined>;
  now: () => Instant;
}
