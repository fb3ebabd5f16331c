export type Stop = () => void;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT';
  /** With its query, as in `/sync/pull?since=4`. */
  path: string;
  body?: unknown;
  token?: string;
  signal: AbortSignal;
}

export interface HttpReply {
  status: number;
  /** Parsed if it is JSON, otherwise the text. */
  body: unknown;
}

export interface LiveHandlers {
  onFrame: (text: string) => void;
  onClose: () => void;
}

export interface Transport {
  /** Resolves whatever the status, and rejects only when nothing answered. */
  request(request: HttpRequest): Promise<HttpReply>;
  /** Opens `/live` and says hello. No handler is called before this returns. */
  openLive(token: string, handlers: LiveHandlers): Stop;
}

export interface Secrets {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The part of AsyncStorage that the app uses. A write rejects when storage is full. */
export interface Storage extends Secrets {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  /** The device's own time in epoch milliseconds, which may be wrong or jump. */
  now(): number;
  /** Milliseconds from any origin. It never goes back, but may stand still while the device sleeps. */
  uptime(): number;
  after(ms: number, run: () => void): Stop;
}

/** The other browser tabs that share this storage. */
export interface Tabs {
  exclusive<T>(name: string, job: () => Promise<T>): Promise<T>;
  /** Another tab wrote or removed this key. */
  onStorageChange(handler: (key: string) => void): Stop;
}

export interface Lifecycle {
  /** A hint that the server may have come into reach, or gone out of it. */
  onNetworkChange(handler: () => void): Stop;
  onForeground(handler: () => void): Stop;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  noticeId: string;
  taskId: string | null;
  title: string;
  text: string;
}

export type PushTarget = Pick<PushMessage, 'noticeId' | 'taskId'>;

export interface PushChannel {
  platform: string;
  /** This device's token for the mine's push gateway, if it has one. */
  register(): Promise<string | null>;
  permission(): Promise<PushPermission>;
  /** Asks for permission or, where the system will not ask again, opens its settings. */
  requestPermission(): Promise<PushPermission>;
  /** A push arrived while the app was running. */
  onMessage(handler: () => void): Stop;
  raise(message: PushMessage): Promise<void>;
  /** A notification was tapped, including the one that launched the app. */
  onOpen(handler: (target: PushTarget) => void): Stop;
  /** Takes down every notification, so that the next user reads none of them. */
  clear(): Promise<void>;
}

export interface CrashReporter {
  identify(user: { id: string; role: string } | null): void;
  /** Sends a handled error. `context` says what the app was doing. */
  report(error: unknown, context: string): void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export type Haptic = 'tap' | 'success' | 'warning';

/** Everything outside the app's own memory. An entry point hands these in. */
export interface Services {
  transport: Transport;
  storage: Storage;
  /** Null in a browser, where the refresh token is an HttpOnly cookie. */
  secrets: Secrets | null;
  clock: Clock;
  tabs: Tabs;
  lifecycle: Lifecycle;
  push: PushChannel;
  crashReporter: CrashReporter;
  newId: () => string;
  shareFile: (file: TextFile) => Promise<void>;
  vibrate: (haptic: Haptic) => Promise<void>;
}
