import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { rankOperators, rankUnits, type Candidate } from './candidates';

const lines = (candidates: Candidate[]) => candidates.map(({ name, reason }) => `${name}: ${reason}`);

describe('ranking operators', () => {
  it('puts those who are clocked in and free first, and says what holds the others', () => {
    const mine = new TestMine();
    const [ama, ben, cy, dee] = ['Ama', 'Ben', 'Cy', 'Dee'].map((name) => mine.person(name));
    mine.person('Abe');
    mine.person('Left', 'operator', { active: false });
    const running = mine.task({ operatorId: ama });
    mine.task({ operatorId: ben, activity: 'scale' });
    mine.publish();
    for (const id of [ama, ben, cy]) mine.create(id!, 'attendance');
    mine.send(dee!, 'attendance', 'update', mine.create(dee!, 'attendance'), { action: 'clockOut' }, '07:00');
    mine.act(ama!, running, '07:10', 'start');

    expect(
      lines(rankOperators(mine.records, { shiftId: mine.shift.id, activity: 'muck' }, mine.now)),
    ).toEqual([
      'Cy: Clocked in · No other tasks',
      'Ben: Clocked in · Next: Scale at Heading 2',
      'Ama: Working: Muck at Heading 1',
      'Abe: Not clocked in',
      'Dee: Clocked out at 07:00',
    ]);
  });

  it('goes by the roster for a shift that has not begun, whatever people are doing now', () => {
    const mine = new TestMine();
    const crewId = mine.create(mine.manager, 'crew', { name: 'B crew' });
    mine.person('Ama');
    const zed = mine.person('Zed', 'operator', { crewId });
    const running = mine.task({ operatorId: zed });
    mine.publish();
    mine.act(zed, running, '07:00', 'start');
    const night = mine.records.all('shift').find(({ startAt }) => startAt === mine.at('18:00'))!;
    mine.send(mine.supervisor, 'shift', 'update', night.id, { crewId });

    expect(lines(rankOperators(mine.records, { shiftId: night.id, activity: null }, mine.now))).toEqual([
      'Zed: B crew, rostered · No other tasks',
      'Ama: No other tasks',
    ]);
  });
});

describe('ranking units', () => {
  it('offers free units of the same kind first and broken ones last, each with what holds it', () => {
    const mine = new TestMine();
    const ama = mine.person('Ama');
    const broken = mine.unit('LH-01');
    const busy = mine.unit('LH-02');
    mine.unit('LH-10');
    mine.unit('LH-9');
    mine.unit('DJ-01', { kind: 'drill_jumbo', capacityT: null });
    mine.unit('TR-01', { kind: 'truck', capacityT: 40 });
    const stranded = mine.task({ equipmentId: broken });
    const running = mine.task({ equipmentId: busy, operatorId: ama });
    mine.publish();
    mine.act(ama, running, '07:00', 'start');
    mine.setStatus(broken, '08:00', 'down');

    const work = { shiftId: mine.shift.id, activity: 'muck' as const, taskIds: [stranded] };
    expect(lines(rankUnits(mine.records, work, mine.at('08:25')))).toEqual([
      'LH-9: Loader · 14 t · Available',
      'LH-10: Loader · 14 t · Available',
      'LH-02: Loader · 14 t · With Ama at Heading 2',
      'TR-01: Truck · 40 t · Available',
      'DJ-01: Drill jumbo · Available · Not the usual kind for this work',
      'LH-01: Loader · 14 t · Down for 25 min: Hose',
    ]);
  });
});
