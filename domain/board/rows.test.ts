import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { unitTimes } from '../figures/unitTime';
import { NO_FILTER, unitsInFocus, type BoardFilter } from './filter';
import { placeRow, rowsByLevel } from './rows';
import { scopeOf } from './scope';
import { foldLines } from './taskLine';
import { boardTotals, shareElapsed } from './totals';

function smallMine() {
  const mine = new TestMine();
  const [andre, ben] = [mine.person('André'), mine.person('Ben')];
  const loader = mine.unit('LH-07');
  const stope = mine.place('Stope 3', { level: '10' });
  const heading = mine.place('Heading 10');
  mine.place('Heading 9');
  mine.place('Heading 11');
  mine.place('Old drive', { archived: true });
  mine.place('Portal', { level: '' });
  const muck = mine.task({ placeId: heading, operatorId: andre, equipmentId: loader });
  mine.task({ placeId: heading, operatorId: ben, activity: 'support', unit: 'bolts' });
  mine.task({ placeId: stope, activity: 'drill', unit: 'm', targetQty: 4, countsAsAdvance: true });
  mine.publish();
  mine.act(andre, muck, '07:00', 'start');

  const view = (filter: Partial<BoardFilter> = {}, shiftId?: string) => ({
    scope: scopeOf(mine.records, shiftId, mine.now)!,
    filter: { ...NO_FILTER, ...filter },
    queued: new Set<string>(),
  });
  const names = (only: Partial<BoardFilter> = {}) => {
    const { scope, filter } = view(only);
    return rowsByLevel(mine.records, scope, filter).flatMap(({ placeIds }) =>
      placeIds.map((id) => mine.get('place', id).name),
    );
  };
  return { mine, andre, loader, heading, muck, view, names };
}

describe('the board’s rows', () => {
  it('go by level and name in natural order, with tasks first and archived places left out', () => {
    expect(smallMine().names()).toEqual(['Heading 10', 'Heading 9', 'Heading 11', 'Stope 3', 'Portal']);
  });

  it.each([
    [{ search: 'andre' }, ['Heading 10']],
    [{ search: 'lh07' }, ['Heading 10']],
    [{ search: 'heading 11' }, ['Heading 11']],
    [{ status: 'planned' }, ['Heading 10', 'Stope 3']],
    [{ status: 'in_progress', activity: 'support' }, []],
    [{ level: '' }, ['Portal']],
    [{ focus: 'tonnes' }, ['Heading 10']],
    [{ focus: 'metres' }, ['Stope 3']],
    [{ focus: 'tasks' }, ['Heading 10', 'Stope 3']],
  ] as const)('are narrowed by %j', (filter, expected) => {
    expect(smallMine().names(filter)).toEqual(expected);
  });

  it('keep only the tasks of the person who was searched for', () => {
    const { mine, heading, view } = smallMine();
    expect(placeRow(mine.records, heading, view({ search: 'ben' }))?.tasks).toMatchObject([
      { operator: 'Ben' },
    ]);
  });

  it('fold the finished tasks of a busy place into a count, and never the unfinished ones', () => {
    const { mine, heading, view } = smallMine();
    const folded = () => foldLines(placeRow(mine.records, heading, view())!.tasks);
    const added = [1, 2, 3, 4].map(() => mine.task({ placeId: heading }));
    expect(folded()).toMatchObject({ lines: { length: 6 }, others: null });
    for (const id of added) mine.act(mine.supervisor, id, '08:00', 'cancel');
    expect(folded()).toMatchObject({ lines: { length: 3 }, others: 'and 3 more cancelled' });
  });

  it('follow a focus on availability to the work of the units that were down', () => {
    const { mine, loader, names } = smallMine();
    mine.setStatus(loader, '08:00', 'down');
    mine.setStatus(loader, '10:00', 'available');
    const units = unitsInFocus('availability', unitTimes(mine.records, mine.shift, mine.now));
    expect(units).toEqual([{ id: loader, minutes: 120 }]);
    expect(names({ focus: 'availability', unitIds: [loader] })).toEqual(['Heading 10']);
  });

  it('follow the shift change, keeping work that is under way until its shift closes', () => {
    const { mine, heading, view } = smallMine();
    mine.clock('18:05');
    expect(view().scope).toEqual({ shiftId: mine.shift.id, when: 'current' });
    expect(placeRow(mine.records, heading, view())?.tasks).toMatchObject([
      { otherShift: 'Day shift', status: 'in_progress' },
    ]);
    mine.clock('20:00');
    expect(placeRow(mine.records, heading, view())?.tasks).toEqual([]);
  });

  it('open on the next shift in a gap', () => {
    const mine = new TestMine({ shiftStarts: ['06:00', '18:00'], shiftHours: 10 }).clock('17:00');
    const scope = scopeOf(mine.records, undefined, mine.now)!;
    expect(mine.get('shift', scope.shiftId).startAt).toBe(mine.at('18:00'));
  });

  it('show a past shift’s own stage, and what was last done at a place that is idle now', () => {
    const { mine, andre, heading, muck, view } = smallMine();
    const day = mine.shift.id;
    mine.act(andre, muck, '09:00', 'complete', { qty: 100 });
    mine.clock('21:00');
    expect(placeRow(mine.records, heading, view({}, day))).toMatchObject({ stage: 'muck', since: null });
    expect(placeRow(mine.records, heading, view())).toMatchObject({ stage: 'idle', lastDone: 'muck' });
  });
});

it('totals a shift against its plan and its time', () => {
  const { mine, andre, loader, muck } = smallMine();
  mine.act(andre, muck, '08:00', 'complete', { qty: 90 });
  mine.setStatus(loader, '09:00', 'maintenance');
  expect(boardTotals(mine.records, mine.shift)).toMatchObject({
    tonnes: 90,
    targetTonnes: 100,
    targetMetres: 4,
    tasksDone: 1,
    tasksPlanned: 3,
    unitsDown: 1,
  });
  expect(['05:00', '09:00', '19:00'].map((time) => shareElapsed(mine.shift, mine.at(time)))).toEqual([
    0, 0.25, 1,
  ]);
});

it('times a stage from its first start when a truck joins the loader', () => {
  const mine = new TestMine();
  const placeId = mine.place('Heading 10');
  const [ama, ben] = [mine.person('Ama'), mine.person('Ben')];
  const [loading, hauling] = [ama, ben].map((operatorId) => mine.task({ placeId, operatorId }));
  mine.publish();
  mine.act(ama, loading, '07:00', 'start');
  mine.act(ben, hauling, '07:30', 'start');
  const scope = scopeOf(mine.records, undefined, mine.now)!;
  expect(placeRow(mine.records, placeId, { scope, filter: NO_FILTER, queued: new Set() })).toMatchObject({
    stage: 'muck',
    since: mine.at('07:00'),
  });
});
