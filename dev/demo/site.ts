import type { ChangeRequest } from '../../domain/payloads';
import type { User } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import type { Instant } from '../../domain/time';
import type { PushItem, Verdict } from '../../domain/wire';

/** A server, real or fake, whose clock the demo may move. */
export interface DemoSite {
  setTime(at: Instant): void;
  signIn(email: string, timeZone: string): Promise<User>;
  /** Does what fell due while the server was off. */
  passTime(member: User): Promise<void>;
  push(author: User, items: PushItem[]): Promise<Verdict[]>;
  /** What that person's device would hold now. */
  read(viewer: User): Promise<Records>;
}

/** One change that someone makes in the app. */
export type Tap = ChangeRequest & { by: User; at: Instant; recordId: string };
