import { sameValue } from '../../../domain/sameValue';
import { Observable } from '../Observable';
import type { Store } from './Store';

/** A few named values that outlast a restart. */
export class Remembered<T extends object> {
  readonly values: Observable<T>;

  constructor(
    private readonly store: Store,
    readonly key: string,
    defaults: T,
  ) {
    this.values = new Observable(defaults, sameValue);
  }

  async load(): Promise<void> {
    const stored = await this.store.read<Partial<T>>(this.key);
    this.values.set({ ...this.values.get(), ...stored });
  }

  set<Name extends keyof T>(name: Name, value: T[Name]): void {
    this.values.set({ ...this.values.get(), [name]: value });
    void this.store.remember(this.key, this.values.get());
  }
}
