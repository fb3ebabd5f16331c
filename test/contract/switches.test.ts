import { afterEach, describe, expect, test, vi } from 'vitest';
import { plannedMine, startFakeServer } from './servers';

async function running() {
  const server = await startFakeServer();
  const mine = await plannedMine(server);
  await mine.publish();
  return { ...mine, fake: server.fake };
}

afterEach(() => vi.useRealTimers());

describe("the fake server's switches", () => {
  test('offline fails requests and drops the socket, until it is turned off', async () => {
    const { fake, a } = await running();
    const live = await a.listen();
    fake.offline.set(true);
    expect(live.closed).toBe(true);
    await expect(a.pull()).rejects.toThrow('No signal');
    fake.offline.set(false);
    expect((await a.pull()).changes.task).toHaveLength(1);
  });

  test('slow holds each reply back for four seconds', async () => {
    const { fake, a } = await running();
    vi.useFakeTimers();
    fake.slow.set(true);
    const answered = vi.fn();
    void a.pull().then(answered);
    await vi.advanceTimersByTimeAsync(3999);
    expect(answered).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(answered).toHaveBeenCalled();
  });

  test('conflict has a task cancelled just before its report arrives', async () => {
    const { fake, a, taskId } = await running();
    fake.conflict.set(true);
    expect(await a.act(taskId, { action: 'start' })).toMatchObject({
      status: 'conflict',
      code: 'task_cancelled',
    });
  });
});
