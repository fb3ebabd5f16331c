import { expect } from 'vitest';
import { MINUTE, plus } from '../../domain/time';
import { call, TestClient } from '../support/client';
import { setUpMine } from '../support/mine';
import { MORNING, startTestServer } from '../support/server';
import type { Site } from './site';

const OPERATORS = 12;
const ROUNDS = 20;
const ITEMS_A_PUSH = 3;

/** One tap a minute: Start, then a load and a one-minute pause each round, then Complete. */
function shiftOfWork(operator: TestClient, taskId: string) {
  const rounds = Array.from({ length: ROUNDS }, (_, i) => [
    { action: 'progress', qty: i },
    { action: 'pause', category: 'ventilation' },
    { action: 'resume' },
  ]);
  return [{ action: 'start' }, ...rounds.flat(), { action: 'complete', qty: ROUNDS }].map((payload, i) =>
    operator.item('task', 'update', taskId, payload, { createdAt: plus(MORNING, (i - 90) * MINUTE) }),
  );
}

/** A cage of operators who reach the surface together, each with a shift's work in their Outbox. */
export class Surge {
  private readonly acknowledged: string[] = [];
  /** The status of each push that failed, or 0 if nothing answered. */
  readonly failures: number[] = [];

  private constructor(
    private readonly site: Site,
    readonly supervisor: TestClient,
    private readonly devices: { token: string; outbox: { id: string }[] }[],
  ) {}

  static async gather(site: Site) {
    const server = await startTestServer({ databaseUrl: site.databaseUrl });
    const mine = await setUpMine(server);
    const devices = [];
    for (let i = 0; i < OPERATORS; i++) {
      const operator = await mine.join(`Op${i}`, 'operator');
      const taskId = await mine.addTask({ operatorId: operator.user.id, equipmentId: null });
      devices.push({ token: operator.token, outbox: shiftOfWork(operator, taskId) });
    }
    await mine.publish();
    await mine.supervisor.pull();
    await server.stop();
    return new Surge(site, mine.supervisor, devices);
  }

  get waiting() {
    return this.devices.reduce((sum, { outbox }) => sum + outbox.length, 0);
  }

  /**
   * Each device pushes, to each server in turn, until its Outbox is empty or no server answers.
   * The fault strikes once that many items have been acknowledged, with the other devices' pushes in flight.
   */
  async send(servers: { url: string }[], fault?: { after: number; strike(): unknown }) {
    let struck;
    const drain = async ({ token, outbox }, turn: number) => {
      for (let failed = 0; outbox.length > 0 && failed < servers.length; turn++) {
        const body = { items: outbox.slice(0, ITEMS_A_PUSH), verdictsOnly: true };
        const reply = await call(servers[turn % servers.length].url, 'POST', '/sync/push', {
          token,
          body,
        }).catch(() => ({ status: 0 }));
        if (reply.status !== 200) {
          this.failures.push(reply.status);
          failed++;
          continue;
        }
        failed = 0;
        expect(reply.body.results).toEqual(body.items.map(({ id }) => ({ id, status: 'applied' })));
        this.acknowledged.push(...outbox.splice(0, ITEMS_A_PUSH).map(({ id }) => id));
        if (fault && this.acknowledged.length >= fault.after) struck ??= Promise.resolve(fault.strike());
      }
    };
    await Promise.all(this.devices.map(drain));
    return struck;
  }

  /** How what PostgreSQL holds differs from what the devices were told. */
  async compare() {
    const stored = new Set((await this.site.sql('SELECT id FROM task_entries')).map(({ id }) => id));
    const lost = this.acknowledged.filter((id) => !stored.delete(id)).length;
    return { lost, unacknowledged: stored.size };
  }

  /** Every tap counts once: in PostgreSQL, on a board that was last synced before the surge, and in the figures. */
  async expectWhole(server) {
    const { supervisor } = this;
    expect([this.waiting, await this.compare()]).toEqual([0, { lost: 0, unacknowledged: 0 }]);
    supervisor.server = server;
    expect((await supervisor.pull()).map(({ reset }) => reset)).not.toContain(true);
    const done = { status: 'done', actualQty: ROUNDS, activeMinutes: 2 * ROUNDS + 1 };
    expect(supervisor.records.all('task')).toMatchObject(Array(OPERATORS).fill(done));
    expect(supervisor.records.all('taskEntry')).toHaveLength(this.acknowledged.length);
    expect((await supervisor.get('/history/dashboard')).body).toMatchObject({
      totals: { tonnes: OPERATORS * ROUNDS },
      pareto: [{ category: 'ventilation', count: OPERATORS * ROUNDS, minutes: OPERATORS * ROUNDS }],
    });
  }
}
