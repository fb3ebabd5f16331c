import type { CorrectedClock } from './device/CorrectedClock';
import type { Store } from './device/Store';
import type { Services } from './Services';

/** What every part of one device works with. */
export interface Context extends Services {
  store: Store;
  time: CorrectedClock;
}
