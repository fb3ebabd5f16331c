import type { Instant } from '../../../domain/time';
import type { SessionReply } from '../../../domain/wire';
import type { Context } from '../Context';
import { DEVICE_KEYS } from '../device/storageKeys';
import { encode } from '../device/Store';

/** Held while tokens are exchanged, so that a browser's one cookie changes hands in order. */
export const SESSION_LOCK = 'caplamp/session';

export interface Credentials {
  userId: string;
  token: string;
  /** Null in a browser, where it is a cookie that no script can read. */
  refreshToken: string | null;
  expiresAt: Instant;
}

export function credentialsOf({ user, token, refreshToken, expiresAt }: SessionReply): Credentials {
  return { userId: user.id, token, refreshToken, expiresAt };
}

interface Contents {
  credentials: Credentials;
  /** Sessions that ended here and that the server has not yet been told of. */
  signOuts: Credentials[];
}

/** Where tokens are kept: the secure store on a phone. */
export class Vault {
  constructor(private readonly context: Context) {}

  /** A keystore that the system has reset cannot be read, and then its user signs in again. */
  async read<Name extends keyof Contents>(name: Name): Promise<Contents[Name] | null> {
    const { secrets, storage, store, crashReporter } = this.context;
    try {
      return store.decode(await (secrets ?? storage).getItem(DEVICE_KEYS[name]));
    } catch (error) {
      crashReporter.report(error, 'Reading tokens');
      return null;
    }
  }

  write<Name extends keyof Contents>(name: Name, value: Contents[Name]): Promise<void> {
    const { secrets, store } = this.context;
    const key = DEVICE_KEYS[name];
    return secrets ? secrets.setItem(key, encode(value)) : store.write([[key, encode(value)]]);
  }

  remove(name: keyof Contents): Promise<void> {
    const { secrets, storage } = this.context;
    return (secrets ?? storage).removeItem(DEVICE_KEYS[name]);
  }
}
