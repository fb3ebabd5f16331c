import { rawTimeZones } from '@vvo/tzdb';
import { dotted } from '../../../../domain/descriptions';
import type { Choice } from '../../../components/form/Chooser';

const spaced = (zone: string): string => zone.replace(/_/g, ' ');

/** Every zone, the mine's own first. They come from a data package because Hermes cannot list its own. */
export function timeZoneChoices(current: string): Choice[] {
  const zones = rawTimeZones.map(({ name, countryName, alternativeName, mainCities }) => ({
    id: name,
    title: spaced(name),
    reason: dotted(countryName, alternativeName, mainCities.join(', ')),
  }));
  zones.push({ id: 'UTC', title: 'UTC', reason: 'Coordinated Universal Time' });
  return [
    zones.find(({ id }) => id === current) ?? { id: current, title: spaced(current) },
    ...zones.filter(({ id }) => id !== current).sort((a, b) => (a.id < b.id ? -1 : 1)),
  ];
}
