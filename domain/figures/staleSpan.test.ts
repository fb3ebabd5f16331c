import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { ENTITIES } from '../records';
import { RecordStore } from '../RecordStore';
import { MINUTE, plus } from '../time';
import { EQUIPMENT_STATUSES, STEP_ACTIONS } from '../vocabulary';
import { shiftFigures } from './shiftFigures';
import { staleSpan } from './staleSpan';

const taps = fc.array(
  fc.record({
    what: fc.constantFrom(...STEP_ACTIONS, 'start', 'complete', ...EQUIPMENT_STATUSES, 'archive', 'report'),
    which: fc.nat(7),
    minute: fc.integer({ min: -120, max: 830 }),
  }),
  { minLength: 25, maxLength: 40 },
);

it('marks as stale every closed shift whose figures a late change alters', () => {
  fc.assert(
    fc.property(taps, (changes) => {
      const mine = new TestMine();
      const placeId = mine.place('L4 Heading 12');
      const units = [mine.unit('LH-07'), mine.unit('TR-01', { kind: 'truck' })];
      const operators = [mine.person('Ama'), mine.person('Ben')];
      const tasks = ['18:00', '30:00', '42:00', '54:00'].flatMap((start) => {
        mine.clock(start).publish();
        return ['drill', 'muck'].map((activity, i) =>
          mine.get('task', mine.task({ placeId, activity, operatorId: operators[i], equipmentId: units[i] })),
        );
      });
      const closed = mine.clock('96:00').records.where('shift', 'state', 'closed');

      for (const { what, which, minute } of changes) {
        const before = new RecordStore().absorb(mine.records.writes());
        const { id, shiftId, operatorId, equipmentId } = tasks[which]!;
        const at = plus(mine.get('shift', shiftId).startAt, minute * MINUTE);
        const archived = !mine.get('equipment', equipmentId!).archived;
        if (what === 'archive')
          mine.send(mine.manager, 'equipment', 'update', equipmentId!, { archived }, at);
        else if (what === 'report')
          mine.create(operatorId!, 'delay', { category: 'breakdown', equipmentId, unitDown: true }, at);
        else if (EQUIPMENT_STATUSES.some((status) => status === what)) mine.setStatus(equipmentId!, at, what);
        else mine.act(operatorId!, id, at, what, { qty: which + 0.1, category: 'other' });

        const spans = ENTITIES.flatMap((entity) =>
          mine.records.all(entity).flatMap((record) => {
            const old = before.get(entity, record.id);
            return (old !== record && staleSpan(mine.records, entity, old, record)) || [];
          }),
        );
        for (const shift of closed) {
          if (spans.some(({ from, to }) => shift.endAt > from && (!to || shift.startAt < to))) continue;
          expect(shiftFigures(mine.records, shift, mine.now)).toEqual(shiftFigures(before, shift, mine.now));
        }
      }
    }),
    { seed: 7, numRuns: 25 },
  );
});
