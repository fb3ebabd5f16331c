import fc from 'fast-check';
import { expect, it } from 'vitest';
import { claimedBy, newsOf, outgoingTo, splitForOperators } from './outgoing';
import { RecordStore } from './RecordStore';
import { visibleTo } from './visibility';

const OPERATORS = ['abena', 'boadi', 'cudjoe'];
const PERSONAL = ['task', 'taskEntry', 'delay'];
const viewer = { id: 'abena', role: 'operator' };

const turn = fc.record({
  kind: fc.constantFrom('publish', 'assign', 'assign', 'log', 'pause', 'pause', 'unpause'),
  taskId: fc.constantFrom('muck', 'drill'),
  operatorId: fc.constantFrom(...OPERATORS),
  pulls: fc.constantFrom(false, false, true),
});

function writesOf(records, { kind, taskId, operatorId }, id) {
  if (kind === 'publish') return { changes: { shift: [{ id: 'day', publishedAt: 'dawn' }] }, removed: {} };
  if (kind === 'assign' || !records.get('task', taskId)) {
    return { changes: { task: [{ id: taskId, shiftId: 'day', operatorId }] }, removed: {} };
  }
  if (kind === 'log') return { changes: { taskEntry: [{ id, taskId }] }, removed: {} };
  if (kind === 'pause') return { changes: { delay: [{ id, taskId, reportedBy: operatorId }] }, removed: {} };
  return {
    changes: {},
    removed: { delay: records.where('delay', 'taskId', taskId).map((delay) => delay.id) },
  };
}

const idsIn = (records, keep = () => true) =>
  PERSONAL.flatMap((entity) => records.all(entity).filter((record) => keep(entity, record)))
    .map(({ id }) => id)
    .sort();

it('an operator ends with exactly what they may see, by live events or by pulls, and hears of no other task', () => {
  const holds = fc.property(fc.array(turn, { minLength: 30, maxLength: 30 }), (turns) => {
    const records = new RecordStore().absorb({ changes: { shift: [{ id: 'day', publishedAt: null }] } });
    const [listening, pulling] = [new RecordStore(), new RecordStore()];
    const everSeen = new Set();
    let [written, moves] = [new RecordStore(), []];

    for (const [i, next] of turns.entries()) {
      const news = newsOf(records, writesOf(records, next, `record ${i}`));
      records.absorb(news);
      written.absorb(news);
      moves.push(...news.moves);
      const visible = idsIn(records, (entity, record) => visibleTo(viewer, entity, record, records));
      visible.forEach((id) => everSeen.add(id));

      const { common, own } = splitForOperators(news, records);
      for (const part of [common, own.get(viewer.id)])
        if (part) listening.absorb(outgoingTo(viewer, part, records));
      expect(idsIn(listening)).toEqual(visible);
      expect(idsIn(new RecordStore().absorb({ changes: claimedBy(records, viewer.id) }))).toEqual(
        expect.arrayContaining(visible),
      );
      if (!next.pulls) continue;

      const pulled = outgoingTo(viewer, { ...written.writes(), moves }, records);
      expect(idsIn(pulling.absorb(pulled))).toEqual(visible);
      expect((pulled.removed.task ?? []).filter((id) => !everSeen.has(id))).toEqual([]);
      [written, moves] = [new RecordStore(), []];
    }
  });
  fc.assert(holds, { seed: 7, numRuns: 300 });
});
