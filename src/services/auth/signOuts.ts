import { call } from '../api/call';
import { bare } from '../api/replies';
import type { Context } from '../Context';
import { Vault, type Credentials } from './Vault';

/** Keeps the list within the size of one value in the secure store. */
const MOST_OWED = 5;

export async function oweSignOut(context: Context, credentials: Credentials): Promise<void> {
  const vault = new Vault(context);
  const owed = (await vault.read('signOuts')) ?? [];
  await vault.write('signOuts', [...owed, credentials].slice(-MOST_OWED));
}

/** Tells the server of the sessions that ended here. It rejects if one is still owed. */
export async function finishSignOuts(context: Context): Promise<void> {
  const vault = new Vault(context);
  for (const { token, refreshToken } of (await vault.read('signOuts')) ?? []) {
    const body = refreshToken ? { refreshToken } : {};
    await call(context, { method: 'POST', path: '/auth/sign-out', token, body }, bare(204));
    const rest = (await vault.read('signOuts'))?.filter((owed) => owed.token !== token) ?? [];
    await (rest.length > 0 ? vault.write('signOuts', rest) : vault.remove('signOuts'));
  }
}
