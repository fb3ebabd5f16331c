import { Observable } from '../../src/services/Observable';

/** A switch that the dev bar shows and that tests flip. */
export class DevSwitch extends Observable<boolean> {
  readonly label: string;

  constructor(label: string) {
    super(false);
    this.label = label;
  }
}
