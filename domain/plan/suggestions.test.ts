import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { shiftAt } from '../shifts';
import { nextActivity, usualTarget, usualUnitId } from './suggestions';

const next = (mine, placeId, shift = mine.shift) =>
  nextActivity(mine.records, mine.get('place', placeId), shift, mine.now);
const usual = (mine, placeId, activity) => usualTarget(mine.records, mine.get('place', placeId), activity);

describe('the suggested stage', () => {
  it.each([
    ['heading', 'drill charge blast ventilate muck scale support survey drill'],
    ['stope', 'drill charge blast ventilate muck drill'],
    ['drawpoint', 'muck muck'],
  ])('follows the cycle of a %s as its tasks are planned', (type, stages) => {
    const mine = new TestMine();
    const placeId = mine.place('A', { type });
    for (const activity of stages.split(' ')) {
      expect(next(mine, placeId)).toBe(activity);
      mine.task({ placeId, activity });
    }
  });

  it('counts on a running shift to finish, repeats what an ended one left, and moves on once it is done', () => {
    const mine = new TestMine();
    const [placeId, operatorId] = [mine.place('A'), mine.person('Ama')];
    const night = shiftAt(mine.records, mine.at('19:00'));
    const task = mine.task({ placeId, operatorId, activity: 'charge' });
    mine.publish();
    mine.act(operatorId, task, '07:00', 'start');
    expect(next(mine, placeId, night)).toBe('blast');
    expect(next(mine.clock('18:30'), placeId, night)).toBe('charge');
    mine.act(operatorId, task, '17:50', 'complete', { qty: 60 });
    expect(next(mine, placeId, night)).toBe('blast');
  });

  it('ignores what is planned for a later shift', () => {
    const mine = new TestMine();
    const placeId = mine.place('A');
    mine.task({ placeId, shiftId: shiftAt(mine.records, mine.at('19:00')).id });
    expect(next(mine, placeId)).toBe('drill');
  });
});

describe('the suggested target', () => {
  it('is only the usual measure in a new mine', () => {
    const mine = new TestMine();
    const heading = mine.place('A');
    expect(usual(mine, heading, 'support')).toEqual({
      unit: 'bolts',
      targetQty: null,
      countsAsAdvance: false,
    });
    expect(usual(mine, heading, 'blast')).toEqual({ unit: 'm', targetQty: null, countsAsAdvance: true });
  });

  it('is the last one at the place, or else at another of its type', () => {
    const mine = new TestMine();
    const [a, b, c] = ['A', 'B', 'C'].map((name) => mine.place(name));
    mine.task({ placeId: a, targetQty: 255 });
    mine.clock('06:05').task({ placeId: b, targetQty: 18, unit: 'loads' });
    expect(usual(mine, a, 'muck')).toMatchObject({ unit: 't', targetQty: 255 });
    expect(usual(mine, c, 'muck')).toMatchObject({ unit: 'loads', targetQty: 18 });
    expect(usual(mine, mine.place('D', { type: 'stope' }), 'muck')).toMatchObject({ targetQty: null });
  });
});

it('suggests the unit that an operator last had for that work, unless it is down', () => {
  const mine = new TestMine();
  const [operatorId, equipmentId] = [mine.person('Ama'), mine.unit('LH-07')];
  mine.task({ operatorId, equipmentId });
  expect(usualUnitId(mine.records, operatorId, 'muck')).toBe(equipmentId);
  expect(usualUnitId(mine.records, operatorId, 'drill')).toBeNull();
  mine.setStatus(equipmentId, '07:00', 'down');
  expect(usualUnitId(mine.records, operatorId, 'muck')).toBeNull();
});
