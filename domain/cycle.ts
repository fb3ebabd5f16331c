import { ACTIVITIES, type Activity, type PlaceType } from './vocabulary';

type Cycle = readonly [Activity, ...Activity[]];

/** Nobody enters an open stope to scale or support it, and a drawpoint is only ever mucked. */
const SHORTER_CYCLES: Partial<Record<PlaceType, Cycle>> = {
  stope: ['drill', 'charge', 'blast', 'ventilate', 'muck'],
  drawpoint: ['muck'],
};

export function stageAfter(activity: Activity | null, type: PlaceType): Activity {
  const cycle = SHORTER_CYCLES[type] ?? ACTIVITIES;
  return cycle[cycle.findIndex((stage) => stage === activity) + 1] ?? cycle[0];
}
