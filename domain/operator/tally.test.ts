import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { briefingOf } from './briefing';
import { tallyStep } from './tally';

function mucking(unit = 't', capacityT = 14) {
  const mine = new TestMine();
  const ama = mine.person('Ama');
  const id = mine.task({ operatorId: ama, unit, equipmentId: mine.unit('LH-07', { capacityT }) });
  mine.publish();
  mine.act(ama, id, '07:00', 'start');
  const briefing = () => briefingOf(mine.records, mine.get('task', id), ama);
  const total = (qty: number | null) => {
    mine.act(ama, id, mine.now, 'progress', { qty });
    return briefing().ownQty;
  };
  const radio = (qty: number) =>
    mine.act(mine.supervisor, id, mine.now, 'progress', { qty, operatorId: ama });
  return {
    briefing,
    total,
    radio,
    add: () => total(briefing().nextQty),
    undo: () => total(briefing().undoTo),
  };
}

describe('the progress button', () => {
  it.each([
    ['t', 14, { qty: 14, words: '+ 1 load (14 t)' }],
    ['loads', 40, { qty: 1, words: '+ 1 load (40 t)' }],
    ['loads', null, { qty: 1, words: '+ 1 load' }],
    ['holes', 14, { qty: 1, words: '+ 1 hole' }],
    ['bolts', null, { qty: 1, words: '+ 1 bolt' }],
    ['t', null, null],
    ['m', 14, null],
  ] as const)('fits a task in %s on a unit that carries %s t', (unit, capacityT, step) => {
    expect(tallyStep({ unit }, { capacityT })).toEqual(step);
  });

  it('adds a hundred loads of 10.2 t with no drift', () => {
    const { add } = mucking('t', 10.2);
    for (let loads = 1; loads <= 100; loads++) expect(add()).toBe((loads * 102) / 10);
  });
});

describe('Undo', () => {
  it('goes one further back each time, down to nothing', () => {
    const { add, undo, briefing } = mucking();
    expect(briefing().undoTo).toBeNull();
    expect([add(), add(), add(), undo(), add(), undo(), undo(), undo()]).toEqual([
      14, 28, 42, 28, 42, 28, 14, 0,
    ]);
    expect(briefing().undoTo).toBeNull();
  });

  it('takes back a typed total whole, whether it was too high or too low', () => {
    const { add, total, undo } = mucking();
    expect([add(), total(140), total(1400), undo(), total(15), undo(), undo()]).toEqual([
      14, 140, 1400, 140, 15, 140, 14,
    ]);
  });

  it('takes back a tap that happens to return to an earlier total', () => {
    const { add, total, undo } = mucking('loads');
    expect([total(10), total(9), add(), undo()]).toEqual([10, 9, 10, 9]);
  });

  it('counts on from a total given by radio, and stops there on the way back', () => {
    const { add, radio, undo, briefing } = mucking('loads');
    add();
    radio(8);
    expect(briefing().radioQty).toBe(8);
    expect([add(), undo(), briefing().undoTo]).toEqual([9, 8, null]);
  });
});
