import type { Instant } from '../../../domain/time';
import type { Services } from '../Services';
import { leastNeededFirst } from './storageKeys';

const FORMAT = 1;

export function encode(value: unknown, format = FORMAT): string {
  return JSON.stringify({ format, value });
}

/** Storage of versioned values, in which the cache gives way to anything that is needed more. */
export class Store {
  /** Whose cache is the last to go. */
  userId = '';

  constructor(
    private readonly services: Pick<Services, 'storage' | 'crashReporter'>,
    private readonly now: () => Instant,
  ) {}

  /** Null for a value that is missing, damaged or in another format. */
  decode<T>(text: string | null, format = FORMAT): T | null {
    if (text === null) return null;
    try {
      const stored = JSON.parse(text) as { format: number; value: T };
      return stored.format === format ? stored.value : null;
    } catch (error) {
      this.services.crashReporter.report(error, 'Reading storage');
      return null;
    }
  }

  async read<T>(key: string, format = FORMAT): Promise<T | null> {
    return this.decode<T>(await this.services.storage.getItem(key), format);
  }

  /** What cannot be read is passed over and left in place. */
  async readAll<T>(keys: readonly string[]): Promise<T[]> {
    const pairs = keys.length > 0 ? await this.services.storage.multiGet(keys) : [];
    return pairs.flatMap(([, text]) => this.decode<T>(text) ?? []);
  }

  async keys(prefix: string): Promise<string[]> {
    return (await this.services.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.services.storage.multiRemove(keys);
  }

  /** Rejects only once everything that is needed less has given way. */
  async write(pairs: [key: string, text: string][]): Promise<void> {
    const key = pairs[0]?.[0];
    while (key) {
      try {
        return await this.services.storage.multiSet(pairs);
      } catch (error) {
        if (!(await this.makeRoomFor(key))) throw error;
      }
    }
  }

  /** For a value that the app can do without: a failure is reported, not thrown. */
  async remember(key: string, value: unknown, format = FORMAT): Promise<void> {
    try {
      await this.write([[key, encode(value, format)]]);
    } catch (error) {
      this.services.crashReporter.report(error, 'Writing storage');
    }
  }

  private async makeRoomFor(key: string): Promise<boolean> {
    const keys = [...(await this.services.storage.getAllKeys()), key];
    const [leastNeeded] = leastNeededFirst(keys, this.userId, this.now());
    if (!leastNeeded || leastNeeded.includes(key)) return false;
    await this.remove(leastNeeded);
    return true;
  }
}
