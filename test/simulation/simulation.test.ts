import { expect, it } from 'vitest';
import { simulate } from './simulate';

it('keeps every promise through shifts of lost, repeated and late messages, power cuts and wrong clocks', async () => {
  const counts = await simulate({ seed: 1, numRuns: 25 });
  expect(counts.changes).toBeGreaterThan(300);
  expect(counts.restarts).toBeGreaterThan(15);
}, 240_000);

const planted = { seed: 1, numRuns: 100, endOnFailure: true };

it('catches a server that answers for a change which it has not stored', async () => {
  const answerEarly = async ({ path, body }, forward) => {
    if (path !== '/sync/push' || !body.items.some(({ payload }) => payload.action === 'progress'))
      return forward();
    const results = body.items.map(({ id }) => ({ id, status: 'applied' }));
    return { status: 200, body: { results, serverTime: body.items[0].createdAt } };
  };
  await expect(simulate(planted, answerEarly)).rejects.toThrow('A saved change has no verdict');
});

it('catches a pull that does not say when a task has left an operator', async () => {
  const forgetRemovals = async (_, forward) => {
    const reply = await forward();
    return reply.body?.removed ? { ...reply, body: { ...reply.body, removed: {} } } : reply;
  };
  await expect(simulate(planted, forgetRemovals)).rejects.toThrow('devicesHoldTheirView');
});
