import { DAY, HOUR, MINUTE, plus } from '../domain/time';
import { Chore } from './Chore';
import { forgetCodes } from './db/codes';
import { forgetCommits } from './db/commits';
import { forgetInvitations } from './db/invitations';
import type { Listener } from './db/listener';
import { forgetNoticePushes } from './db/noticePushes';
import { forgetExpiredSessions } from './db/sessions';
import type { Consequences } from './db/writeCommit';
import { storeMissingFigures } from './history/storedFigures';
import { HEARTBEAT_MS, type LiveServer } from './live/LiveServer';
import { sendInvitations } from './outbound/invitations';
import { sendNoticePushes } from './outbound/noticePushes';
import type { Backend } from './routes/callers';
import { tickShiftClock } from './shifts/shiftClock';

export interface Background {
  /** Starts at once on whatever a commit queued. */
  follow(orgId: string, consequences: Consequences): void;
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

async function tidy({ db, now, lanes }: Backend): Promise<void> {
  lanes.dropIdle();
  await forgetCodes(db, plus(now(), -HOUR));
  await forgetNoticePushes(db, plus(now(), -12 * HOUR));
  await forgetInvitations(db, plus(now(), -DAY));
  await forgetCommits(db, plus(now(), -7 * DAY));
  await forgetExpiredSessions(db, now());
}

/** Everything that the server does unasked. Each process does all of it; PostgreSQL keeps them apart. */
export function startBackground(
  backend: Backend,
  live: LiveServer,
  listener: Listener,
  publicUrl: string,
): Background {
  const every = (ms: number, chore: string, work: (stopping: AbortSignal) => Promise<void>): Chore =>
    new Chore(backend.log.child({ chore }), ms, work);

  const lackingFigures = new Set<string>();
  const invitations = every(5000, 'invitations', (stopping) => sendInvitations(backend, publicUrl, stopping));
  const noticePushes = every(5000, 'notice pushes', (stopping) => sendNoticePushes(backend, stopping));
  const chores = [
    every(2000, 'listener', async () => {
      if (await listener.keepAlive()) await live.beat();
    }),
    every(2000, 'shift clock', (stopping) => tickShiftClock(backend, backend.lanes, stopping)),
    every(5000, 'figures', async () => {
      for (const orgId of Array.from(lackingFigures)) {
        lackingFigures.delete(orgId);
        await storeMissingFigures(backend, orgId);
      }
    }),
    every(HEARTBEAT_MS, 'heartbeat', () => live.beat()),
    every(5000, 'presence', () => backend.presence.save()),
    every(5 * MINUTE, 'tidying', () => tidy(backend)),
    invitations,
    noticePushes,
  ];

  return {
    follow(orgId, { invited, noticeIds, staleFigures }) {
      if (invited.length > 0) invitations.wake();
      if (noticeIds.length > 0) noticePushes.wake();
      if (staleFigures.length > 0) lackingFigures.add(orgId);
    },
    async runAll() {
      for (const chore of chores) await chore.run();
    },
    async stop() {
      await Promise.all(chores.map((chore) => chore.stop()));
    },
  };
}
