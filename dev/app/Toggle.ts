import type { Stop } from '../../src/services/Services';

/** A switch that the dev bar shows and that tests flip. */
export class Toggle {
  readonly label: string;
  private on = false;
  private readonly listeners = new Set<() => void>();

  constructor(label: string) {
    this.label = label;
  }

  isOn = (): boolean => this.on;

  set(on: boolean): void {
    this.on = on;
    for (const listener of [...this.listeners]) listener();
  }

  subscribe = (listener: () => void): Stop => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
