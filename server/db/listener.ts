import pg from 'pg';
import type { Logger } from 'pino';
import * as v from 'valibot';
import { connectionTo } from './database';

export const CHANNEL = 'caplamp';

const signalSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.union([
    v.object({ orgId: v.string(), seq: v.number(), mark: v.string() }),
    v.object({ orgId: v.string(), endedSessionId: v.string() }),
  ]),
);

/** What one process tells the others: a commit was made, or a session ended. */
export type Signal = v.InferOutput<typeof signalSchema>;

export interface Listener {
  /** Proves the connection, which can die without a sign, or opens another. True if it is a new one. */
  keepAlive(): Promise<boolean>;
  close(): void;
}

export function createListener(url: string, log: Logger, onSignal: (signal: Signal) => void): Listener {
  let current: pg.Client | undefined;

  function drop(client: pg.Client | undefined): void {
    if (current === client) current = undefined;
    // A polite goodbye would wait for ever on a connection that has gone silent.
    client?.connection.stream.destroy();
  }

  function open(): pg.Client {
    const client = new pg.Client({ ...connectionTo(url), query_timeout: 5000 });
    client.on('error', (err) => {
      if (current === client) log.warn({ err }, 'The listening connection was lost');
      drop(client);
    });
    return client.on('notification', ({ payload }) => {
      const signal = v.safeParse(signalSchema, payload);
      if (signal.success) onSignal(signal.output);
      else log.warn('Passed over a notification that this release does not understand');
    });
  }

  return {
    async keepAlive() {
      const isNew = !current;
      const client = (current ??= open());
      try {
        if (isNew) await client.connect();
        await client.query(`LISTEN ${CHANNEL}`);
        return isNew;
      } catch (error) {
        drop(client);
        throw error;
      }
    },
    close: () => drop(current),
  };
}
