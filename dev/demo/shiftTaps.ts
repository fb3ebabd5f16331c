import { derivedId } from '../../domain/ids';
import type { Equipment } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { MINUTE, plus } from '../../domain/time';
import { isOutOfService, type EquipmentStatus } from '../../domain/vocabulary';
import { demoTaskId, minutesInto, planTaps, type ShiftPlan } from './shiftPlan';
import type { Tap } from './site';

const HANDOVER_MINUTE = -25;

function setStatus(
  plan: ShiftPlan,
  unit: Equipment,
  minute: number,
  status: EquipmentStatus,
  reason: string,
): Tap {
  const at = minutesInto(plan.shift, minute);
  const payload = { equipmentId: unit.id, status, reason };
  return {
    by: plan.supervisor,
    at,
    entity: 'equipmentEvent',
    op: 'create',
    recordId: derivedId(unit.id, at),
    payload,
  };
}

/** Before the shift: the supervisor takes repaired units back, replaces the demo's own draft, and publishes. */
export function handoverTaps(records: Records, plan: ShiftPlan): Tap[] {
  const { shift, supervisor: by } = plan;
  const at = minutesInto(shift, HANDOVER_MINUTE);
  const repaired = records.all('equipment').filter((unit) => isOutOfService(unit.status));
  const drafted = plan.jobs.flatMap((_, i) => records.get('task', demoTaskId(shift, 'draft', i)) ?? []);
  return [
    ...repaired.map((unit) => setStatus(plan, unit, HANDOVER_MINUTE, 'available', 'Back from the workshop')),
    ...drafted.map(({ id }): Tap => ({ by, at, entity: 'task', op: 'delete', recordId: id, payload: {} })),
    ...planTaps(plan, at),
    { by, at, entity: 'shift', op: 'update', recordId: shift.id, payload: { action: 'publish' } },
  ];
}

function attendanceTaps(records: Records, { shift, operators, dice }: ShiftPlan): Tap[] {
  return operators.flatMap((by) => {
    const at = minutesInto(shift, dice.between(-22, -10));
    const attendance = { by, entity: 'attendance', recordId: derivedId(shift.id, by.id) } as const;
    const taps: Tap[] = [{ ...attendance, at, op: 'create', payload: {} }];
    for (const { id, shiftId } of records.where('notice', 'userId', by.id)) {
      if (shiftId !== shift.id) continue;
      taps.push({
        by,
        at,
        entity: 'notice',
        op: 'update',
        recordId: id,
        payload: { action: 'acknowledged' },
      });
    }
    const out = plus(shift.endAt, dice.between(-8, 12) * MINUTE);
    // Now and then someone forgets, and the server closes and flags their attendance.
    if (dice.chance(96)) taps.push({ ...attendance, at: out, op: 'update', payload: { action: 'clockOut' } });
    return taps;
  });
}

/** Everything that happens between the first clock-in and the last clock-out. */
export function workTaps(records: Records, plan: ShiftPlan): Tap[] {
  const taps = attendanceTaps(records, plan);
  for (const unit of plan.serviced) {
    taps.push(
      setStatus(plan, unit, 0, 'maintenance', plan.dice.pick(['250-hour service', 'Weekly service'])),
    );
    taps.push(setStatus(plan, unit, plan.dice.between(360, 600), 'available', 'Service done'));
  }
  for (const { taskId, operator, unit, steps } of plan.jobs) {
    for (const [i, { minute, step }] of steps.entries()) {
      const before = steps[i - 1]?.step;
      if (unit && before?.action === 'pause' && before.unitDown) {
        taps.push(setStatus(plan, unit, minute - 3, 'available', 'Repaired'));
      }
      const at = minutesInto(plan.shift, minute);
      taps.push({ by: operator, at, entity: 'task', op: 'update', recordId: taskId, payload: step });
    }
  }
  return taps;
}
