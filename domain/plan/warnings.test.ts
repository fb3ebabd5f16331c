import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { inPlanOrder, planRows } from './rows';
import { planWarnings } from './warnings';

const warningsOf = (mine) => planWarnings(mine.records, mine.shift);
const textsOf = (mine) => warningsOf(mine).map((warning) => warning.text);

describe('the warnings on a plan', () => {
  it('are none when one operator keeps one unit for two tasks', () => {
    const mine = new TestMine();
    const pair = { operatorId: mine.person('Ama'), equipmentId: mine.unit('LH-07') };
    mine.task(pair);
    mine.task({ ...pair, unit: 'loads' });
    expect(warningsOf(mine)).toEqual([]);
  });

  it('put a unit that is out of service first, and block only on that', () => {
    const mine = new TestMine();
    const equipmentId = mine.unit('LH-03');
    const [bare, risky] = [mine.task(), mine.task({ equipmentId })];
    mine.setStatus(equipmentId, '06:30', 'maintenance');
    expect(warningsOf(mine)).toEqual([
      { text: 'LH-03 is in maintenance', blocking: true, taskIds: [risky] },
      { text: 'No operator', blocking: false, taskIds: [bare, risky] },
    ]);
  });

  it('name two operators who share a unit, until one of them is finished with it', () => {
    const mine = new TestMine();
    const equipmentId = mine.unit('LH-07');
    mine.task({ equipmentId, operatorId: mine.person('Ben') });
    const second = mine.task({ equipmentId, operatorId: mine.person('Ama') });
    expect(textsOf(mine)).toEqual(['LH-07 is given to Ama and Ben']);
    mine.act(mine.supervisor, second, '06:10', 'cancel');
    expect(textsOf(mine)).toEqual([]);
  });

  it('name an operator outside the crew once the shift has one', () => {
    const mine = new TestMine();
    const crewId = mine.create(mine.manager, 'crew', { name: 'Crew A' });
    mine.task({ operatorId: mine.person('Ama', 'operator', { crewId }) });
    mine.task({ operatorId: mine.person('Ben') });
    expect(textsOf(mine)).toEqual([]);
    mine.send(mine.supervisor, 'shift', 'update', mine.shift.id, { crewId });
    expect(textsOf(mine)).toEqual(['Ben is not in Crew A']);
  });

  it('catch loads with no capacity, and what was set aside after it was planned', () => {
    const mine = new TestMine();
    const [operatorId, equipmentId] = [mine.person('Ama'), mine.unit('UT-01', { capacityT: null })];
    mine.task({ operatorId, equipmentId, unit: 'loads' });
    mine.send(mine.manager, 'user', 'update', operatorId, { active: false });
    mine.send(mine.manager, 'equipment', 'update', equipmentId, { archived: true });
    expect(textsOf(mine)).toEqual([
      'Ama is no longer an operator',
      'Loads need a unit with a capacity to count as tonnes',
      'UT-01 is archived',
    ]);
  });

  it('stay one short line when 5,000 tasks share a fault', () => {
    const mine = new TestMine();
    const ama = mine.get('user', mine.person('Ama'));
    const task = mine.get('task', mine.task({ operatorId: ama.id, equipmentId: mine.unit('LH-07') }));
    for (let i = 1; i < 5000; i++) {
      mine.records.put('user', { ...ama, id: `person-${i % 99}` });
      mine.records.put('task', { ...task, id: `task-${i}`, operatorId: `person-${i % 99}` });
    }
    expect(warningsOf(mine).map(({ text, taskIds }) => [text, taskIds.length])).toEqual([
      ['LH-07 is given to 100 operators', 5000],
    ]);
  });

  it('show on the rows that they concern, which go by place with cancelled tasks last', () => {
    const mine = new TestMine();
    mine.task({ placeId: mine.place('Heading 10') });
    mine.task({ placeId: mine.place('Heading 2'), operatorId: mine.person('Ama') });
    mine.act(mine.supervisor, mine.task({ placeId: mine.place('Heading 1') }), '06:10', 'cancel');
    const rows = inPlanOrder(planRows(mine.records, mine.shift, warningsOf(mine)));
    expect(rows.map(({ place, operator, warnings }) => [place, operator, warnings])).toEqual([
      ['Heading 2', 'Ama', []],
      ['Heading 10', null, [{ text: 'No operator', blocking: false }]],
      ['Heading 1', null, []],
    ]);
  });
});
