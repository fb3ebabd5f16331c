import { createLocalLocks } from '../../src/services/device/localLocks';
import type { Storage, Tabs } from '../../src/services/Services';

/** One run of the app. After its last allowed write it is dead: whatever it awaits never answers. */
export interface Power {
  writesLeft: number;
  /** A frozen tab hears nothing of the others’ writes. */
  asleep?: boolean;
}

export const never = () => new Promise<never>(() => undefined);

/** A device's storage. Like a browser's, it writes one key at a time and tells the other tabs. */
export class TestStorage {
  readonly values = new Map<string, string>();
  /** In characters, keys included. */
  capacity = Infinity;
  /** Every key written or removed, in order. */
  readonly writes: string[] = [];
  private readonly listeners = new Map<(key: string) => void, Power>();
  private locks = createLocalLocks();

  size(keyPart = '') {
    return this.keys(keyPart).reduce((sum, key) => sum + key.length + this.values.get(key)!.length, 0);
  }

  keys(keyPart = '') {
    return [...this.values.keys()].filter((key) => key.includes(keyPart));
  }

  /** Frees the locks that a dead run still held. */
  releaseLocks() {
    this.locks = createLocalLocks();
  }

  open(power: Power): Storage & Tabs {
    const write = async (key: string, value: string | null) => {
      if (power.writesLeft <= 0) return never();
      if (value === null) this.values.delete(key);
      else if (this.fits(key, value)) this.values.set(key, value);
      else throw new Error('Storage is full');
      power.writesLeft--;
      this.writes.push(key);
      for (const [listener, owner] of this.listeners)
        if (owner !== power && !owner.asleep) setImmediate(listener, key);
    };
    const read = (key: string) => this.values.get(key) ?? null;
    return {
      getItem: async (key) => read(key),
      multiGet: async (keys) => keys.map((key) => [key, read(key)] as const),
      getAllKeys: async () => this.keys(),
      setItem: write,
      removeItem: (key) => write(key, null),
      multiSet: async (pairs) => void (await Promise.all(pairs.map(([key, value]) => write(key, value)))),
      multiRemove: async (keys) => void (await Promise.all(keys.map((key) => write(key, null)))),
      exclusive: (name, job) => (power.writesLeft > 0 ? this.locks(name, job) : never()),
      onStorageChange: (listener) => {
        this.listeners.set(listener, power);
        return () => void this.listeners.delete(listener);
      },
    };
  }

  private fits(key: string, value: string) {
    const growth = value.length - (this.values.get(key)?.length ?? -key.length);
    return growth <= 0 || this.capacity === Infinity || this.size() + growth <= this.capacity;
  }
}
