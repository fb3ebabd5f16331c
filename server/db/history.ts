import type { DateRange } from '../../domain/figures/dateRange';
import type { ShiftFigures } from '../../domain/figures/shiftFigures';
import { LOOK_BACK } from '../../domain/figures/stageTimes';
import type { RecordSet, Shift } from '../../domain/records';
import { compareInstants, plus, type Instant } from '../../domain/time';
import type { Db } from './database';
import { among, EVERY, idsOf, inShifts, readRecords, unitEventsDuring, type Period } from './records';

export async function readShifts(db: Db, orgId: string, range: DateRange, after?: Instant): Promise<Shift[]> {
  const { shift = [] } = await readRecords(db, orgId, {
    shift: ['date BETWEEN $2 AND $3 AND start_at > $4', range.from, range.to, after ?? '-infinity'],
  });
  return shift.sort((a, b) => compareInstants(a.startAt, b.startAt));
}

export async function readShift(db: Db, orgId: string, id: string): Promise<Shift | undefined> {
  return (await readRecords(db, orgId, { shift: among('id', [id]) })).shift?.[0];
}

export function readShiftRecords(db: Db, orgId: string, shift: Shift): Promise<RecordSet> {
  const equipmentEvent = unitEventsDuring({ from: shift.startAt, to: shift.endAt });
  return readRecords(db, orgId, { equipmentEvent, ...inShifts([shift.id]) });
}

/** What an export is made from: tasks, the entries that carry a note, delays and attendance. */
export function readReports(db: Db, orgId: string, shifts: Shift[]): Promise<RecordSet> {
  const {
    task,
    taskEntry: [ofShifts, ...values],
    delay,
    attendance,
  } = inShifts(idsOf(shifts));
  return readRecords(db, orgId, {
    task,
    taskEntry: [`${ofShifts} AND note <> ''`, ...values],
    delay,
    attendance,
  });
}

/** Everything that the figures of a period's shifts are worked out from. */
export async function readFigureInputs(db: Db, orgId: string, period: Period): Promise<RecordSet> {
  const { shift } = await readRecords(db, orgId, {
    shift: ['end_at > $2 AND start_at <= $3', plus(period.from, -LOOK_BACK), period.to],
  });
  // Figures ask only whether anyone came.
  const oneEach =
    'SELECT DISTINCT ON (shift_id) id FROM attendance WHERE org_id = $1 AND shift_id = ANY($2::uuid[])';
  const rest = await readRecords(db, orgId, {
    equipment: EVERY,
    equipmentEvent: unitEventsDuring(period),
    task: [
      'shift_id = ANY($2::uuid[]) OR (held_until > $3 AND held_from < $4)',
      idsOf(shift),
      period.from,
      period.to,
    ],
    delay: among('shift_id', idsOf(shift)),
    attendance: [`id = ANY(ARRAY(${oneEach}))`, idsOf(shift)],
  });
  return { shift, ...rest };
}

export interface ClosedShift extends Period {
  shiftId: string;
  figures: ShiftFigures | null;
  asOf: number | null;
}

const CLOSED_SHIFTS = `
  SELECT id AS "shiftId", start_at AS "from", end_at AS "to", figures,
    CASE WHEN figures IS NOT NULL THEN stored.seq END AS "asOf"
  FROM shifts shift LEFT JOIN shift_figures stored ON stored.org_id = $1 AND stored.shift_id = shift.id
  WHERE shift.org_id = $1 AND state = 'closed'`;

/** For each closed shift in a range, the commit that its figures are stored as of, or null if they are not. */
export async function storedAsOf(
  db: Db,
  orgId: string,
  { from, to }: DateRange,
): Promise<[shiftId: string, seq: number | null][]> {
  const [row] = await db.query<{ stamps: [string, number | null][] | null }>(
    `SELECT json_agg(json_build_array("shiftId", "asOf")) AS stamps FROM (${CLOSED_SHIFTS} AND date BETWEEN $2 AND $3) closed`,
    [orgId, from, to],
  );
  return row?.stamps ?? [];
}

export function closedShiftsAmong(db: Db, orgId: string, shiftIds: string[]): Promise<ClosedShift[]> {
  return db.query(`${CLOSED_SHIFTS} AND id = ANY($2::uuid[]) ORDER BY start_at`, [orgId, shiftIds]);
}

export function closedShiftsWithoutFigures(db: Db, orgId: string): Promise<ClosedShift[]> {
  return db.query(`${CLOSED_SHIFTS} AND figures IS NULL ORDER BY start_at`, [orgId]);
}

/** The latest closed shift that counts, or whose figures must be worked out to tell. */
export async function latestShiftThatMayCount(db: Db, orgId: string): Promise<ClosedShift | undefined> {
  const sql = `${CLOSED_SHIFTS} AND figures ->> 'counts' IS DISTINCT FROM 'false' ORDER BY start_at DESC LIMIT 1`;
  return (await db.query<ClosedShift>(sql, [orgId]))[0];
}

/** Stores figures worked out as of a commit, except those that a later commit has made void. */
export async function storeFigures(
  db: Db,
  orgId: string,
  seq: number,
  figures: ShiftFigures[],
): Promise<void> {
  // Sharing the head's lock keeps this from deadlocking with a commit that voids the same rows.
  await db.query(
    `WITH head AS MATERIALIZED (SELECT org_id FROM sync_heads WHERE org_id = $1 FOR SHARE)
     INSERT INTO shift_figures AS stored (org_id, shift_id, seq, figures)
     SELECT org_id, (figures ->> 'shiftId')::uuid, $2, figures FROM head, json_array_elements($3) figures
     ON CONFLICT (org_id, shift_id) DO UPDATE SET seq = excluded.seq, figures = excluded.figures
     WHERE stored.seq <= excluded.seq`,
    [orgId, seq, JSON.stringify(figures)],
  );
}
