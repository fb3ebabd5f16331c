import { dueOrganizations } from '../db/commits';
import type { Context } from '../services';
import type { Lanes } from '../sync/Lanes';

/** Moves shifts on in every organization that has a change due, whether or not anyone is connected. */
export async function tickShiftClock(
  { db, now, log }: Context,
  lanes: Lanes,
  stopping: AbortSignal,
): Promise<void> {
  for (const orgId of await dueOrganizations(db, now())) {
    if (stopping.aborted) return;
    try {
      await lanes.of(orgId).read();
    } catch (err) {
      log.error({ err, orgId }, 'Shifts could not be moved on');
    }
  }
}
