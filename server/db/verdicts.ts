import type { KeptVerdict } from '../../domain/authority/receivePushes';
import type { TaskEntry } from '../../domain/records';
import { isStep } from '../../domain/taskLog';
import { STEP_ACTIONS } from '../../domain/vocabulary';
import type { Verdict } from '../../domain/wire';
import type { Db } from './database';
import { idsOf } from './records';

// A step's log entry has its item's id and author and is never deleted, so an applied step needs no other verdict.

type VerdictRow = Verdict & { id: string; authorId: string };

/** The verdicts that these new entries do not stand for. */
export function verdictRows(
  verdicts: ReadonlyMap<string, KeptVerdict>,
  entries: TaskEntry[] = [],
): VerdictRow[] {
  const logged = new Set(idsOf(entries.filter(isStep)));
  const rows: VerdictRow[] = [];
  verdicts.forEach(({ authorId, verdict }, id) => {
    if (verdict.status !== 'applied' || !logged.has(id)) rows.push({ id, authorId, ...verdict });
  });
  return rows;
}

export async function readVerdicts(
  db: Db,
  orgId: string,
  itemIds: string[],
): Promise<Map<string, KeptVerdict>> {
  if (itemIds.length === 0) return new Map();
  const rows = await db.query<KeptVerdict & { item: string }>(
    `SELECT item, kept.* FROM unnest($2::uuid[]) item, LATERAL (
       SELECT author_id AS "authorId", true AS outright,
              json_strip_nulls(json_build_object('status', status, 'code', code, 'reason', reason)) AS verdict
       FROM verdicts WHERE item_id = item AND org_id = $1
       UNION ALL
       SELECT recorded_by, false, '{"status":"applied"}'
       FROM task_entries WHERE org_id = $1 AND id = item AND action = ANY($3)
       ORDER BY outright DESC LIMIT 1) kept`,
    [orgId, itemIds, STEP_ACTIONS],
  );
  return new Map(rows.map(({ item, authorId, verdict }) => [item, { authorId, verdict }]));
}
