import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { briefingOf } from './briefing';

function drilling() {
  const mine = new TestMine();
  const [ama, ben] = [mine.person('Ama'), mine.person('Ben')];
  const work = {
    placeId: mine.place('L4 Heading 12'),
    equipmentId: mine.unit('DJ-02', { kind: 'drill_jumbo', capacityT: null }),
    activity: 'drill',
    unit: 'holes',
  };
  const id = mine.task({ ...work, operatorId: ama, targetQty: 60 });
  mine.publish();
  mine.act(ama, id, '07:00', 'start');
  mine.act(ama, id, '08:00', 'progress', { qty: 38 });
  const briefing = (operatorId: string, taskId = id) =>
    briefingOf(mine.records, mine.get('task', taskId), operatorId);
  return { mine, ama, ben, work, id, briefing };
}

describe('a task’s briefing', () => {
  it('asks whoever takes a task over for their own total', () => {
    const { mine, ben, id, briefing } = drilling();
    mine.act(mine.supervisor, id, '09:00', 'assign', { operatorId: ben });
    expect(briefing(ben)).toMatchObject({
      ownQty: 0,
      nextQty: 1,
      undoTo: null,
      counted: ['Others did 38 holes. Report only your own total.'],
      reported: false,
    });
  });

  it('says what a carried task has already counted', () => {
    const { mine, ben, work, id, briefing } = drilling();
    const carried = mine.clock('20:00').task({ ...work, operatorId: ben, targetQty: 22, carriedFromId: id });
    expect(briefing(ben, carried)).toMatchObject({
      ownQty: 0,
      counted: ['Carried over with 38 holes already counted. Report only this shift’s work.'],
    });
  });

  it('says that the unit is down, and why, until the task is finished', () => {
    const { mine, ama, work, id, briefing } = drilling();
    mine.setStatus(work.equipmentId, '09:00', 'down');
    expect(briefing(ama).outage).toEqual({
      title: 'DJ-02 is down',
      message: expect.stringContaining('Hose'),
    });
    mine.act(ama, id, '09:10', 'complete', { qty: 38 });
    expect(briefing(ama).outage).toBeNull();
  });
});
