import { ApiError } from '../api/ApiError';
import type { Context } from '../Context';
import type { Change } from '../sync/changes';
import type { Workspace } from '../Workspace';

export type Departure = 'leave' | 'deleteOrganization';

function changeFor(departure: Departure, { user, view }: Workspace): Change {
  if (departure === 'leave') {
    return { entity: 'user', op: 'update', recordId: user.get().id, payload: { active: false } };
  }
  return { entity: 'mine', op: 'delete', recordId: view.records.get().all('mine')[0]?.id, payload: {} };
}

/**
 * Ends the user's membership. It goes straight to the server, after everything in the Outbox, because
 * nothing that was queued behind it could ever be sent.
 */
export async function depart(context: Context, workspace: Workspace, departure: Departure): Promise<void> {
  await workspace.sync.syncNow();
  if (workspace.outbox.unsynced.get().length > 0) {
    const message = 'Your unsynced changes must reach the server first. Try again when there is signal.';
    throw new ApiError({ code: 'no_signal', message }, null);
  }
  const { recordId = '', ...change } = changeFor(departure, workspace);
  const baseVersion = workspace.view.confirmedVersion(change.entity, recordId);
  const item = { ...change, id: context.newId(), recordId, baseVersion, createdAt: context.time.now() };
  const [result] = (await workspace.api.push([item])).results;
  if (result && result.status !== 'applied') {
    throw new ApiError({ code: result.code, message: result.reason }, 200);
  }
}
