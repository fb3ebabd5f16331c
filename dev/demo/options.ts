import { HOUR, type Instant } from '../../domain/time';

export interface DemoOptions {
  places: number;
  units: number;
  /** One manager, a supervisor for each of three crews, and the rest operators. */
  people: number;
  /** Fewer are planned when the people, units or places run out of hours. */
  tasksPerShift: number;
  /** Days of history before the running shift. */
  days: number;
  seed: string;
  /** Everyone's email is in this domain, so mines with different ones can share a server. */
  domain: string;
  timeZone: string;
}

// Mining regions without clock changes, by their hours ahead of UTC.
const ZONES = {
  'Africa/Accra': 0,
  'Africa/Johannesburg': 2,
  'Africa/Dar_es_Salaam': 3,
  'Asia/Tashkent': 5,
  'America/Lima': -5,
  'Australia/Perth': 8,
  'Australia/Brisbane': 10,
};

/** A zone in which a shift from 06:00 or 18:00 is nearly half done, so that there is plenty to see. */
function zoneInMidShift(now: Instant): string {
  const miss = (ahead: number): number => Math.abs(((Date.parse(now) / HOUR + ahead - 6) % 12) - 5);
  return Object.entries(ZONES).reduce((best, zone) => (miss(zone[1]) < miss(best[1]) ? zone : best))[0];
}

/** Whatever is not chosen is in proportion to the number of places. */
export function demoOptions(now: Instant, chosen: Partial<DemoOptions> = {}): DemoOptions {
  const places = chosen.places ?? 20;
  return {
    places,
    units: Math.ceil(Math.min(places * 0.75, 10 + places / 4)),
    people: 4 + 3 * Math.ceil(Math.min(places * 0.45, 4 + places / 4)),
    tasksPerShift: Math.ceil(Math.min(places * 1.7, 18 + places * 0.8)),
    days: 14,
    seed: 'caplamp',
    domain: 'kestrel.example',
    timeZone: zoneInMidShift(now),
    ...chosen,
  };
}
