import type { Equipment, WorkingPlace } from '../../domain/records';
import type { EquipmentKind, PlaceType, Role } from '../../domain/vocabulary';
import { label } from '../../domain/words';
import { inTurn } from './dice';
import type { DemoOptions } from './options';

export const MINE_NAME = 'Kestrel Deeps';
export const CREW_NAMES = ['A Crew', 'B Crew', 'C Crew'];

// 31 and 29 have no common factor, so the first 899 names all differ.
const GIVEN_NAMES = (
  'Grace Sipho Elena Tomas Abena Rudo Kofi Marta Daniel Naledi Jorge Aisha Liam Thandi Mateo Ingrid ' +
  'Kwame Priya Owen Zanele Hugo Amara Erik Lucia Yaw Chloe Farid Nomsa Callum Rosa Tendai'
).split(' ');
const FAMILY_NAMES = (
  'Okafor Nkosi Vargas Lindqvist Mensah Dube Boateng Kowalska Tremblay Molefe Quispe Diallo Walsh Zulu ' +
  'Rojas Halonen Asante Naidoo Pritchard Khumalo Ferreira Traore Nyberg Huaman Owusu Gagnon Karimov Banda Reid'
).split(' ');

const PLACE_MIX: PlaceType[] = [
  'heading',
  'stope',
  'heading',
  'other',
  'drawpoint',
  'heading',
  'stope',
  'heading',
  'other',
  'ramp',
];
const FLEET_MIX: EquipmentKind[] = [
  'loader',
  'drill_jumbo',
  'truck',
  'bolter',
  'charger',
  'scaler',
  'utility',
];
const MORE_OF: EquipmentKind[] = ['loader', 'drill_jumbo', 'truck'];
const FLEET: EquipmentKind[] = [...FLEET_MIX, ...MORE_OF, 'loader', 'bolter', ...MORE_OF];

const MODELS: Record<EquipmentKind, { prefix: string; capacities?: number[] }> = {
  drill_jumbo: { prefix: 'DJ' },
  loader: { prefix: 'LH', capacities: [14, 17] },
  truck: { prefix: 'TR', capacities: [45, 40] },
  bolter: { prefix: 'RB' },
  charger: { prefix: 'CH' },
  scaler: { prefix: 'SC' },
  utility: { prefix: 'UV' },
};

/** Counts from 1 for each kind of thing. */
function numbering(): (kind: string) => number {
  const counts: Record<string, number> = {};
  return (kind) => (counts[kind] = (counts[kind] ?? 0) + 1);
}

export function demoPlaces(count: number): Pick<WorkingPlace, 'name' | 'level' | 'type'>[] {
  const perLevel = Math.ceil(Math.sqrt(count * 1.25));
  const next = numbering();
  return Array.from({ length: count }, (_, i) => {
    const level = 3 + Math.floor(i / perLevel);
    const type = inTurn(PLACE_MIX, i);
    const number = next(type) + (type === 'heading' ? 9 : 0);
    return {
      name: `L${level} ${type === 'other' ? 'Stockpile' : label(type)} ${number}`,
      level: `Level ${level}`,
      type,
    };
  });
}

export function demoUnits(count: number): Pick<Equipment, 'code' | 'kind' | 'capacityT'>[] {
  const next = numbering();
  return Array.from({ length: count }, (_, i) => {
    const kind = inTurn(FLEET, i);
    const { prefix, capacities } = MODELS[kind];
    const number = next(kind);
    const code = `${prefix}-${String(number).padStart(2, '0')}`;
    return { code, kind, capacityT: capacities ? inTurn(capacities, number - 1) : null };
  });
}

interface DemoPerson {
  email: string;
  displayName: string;
  role: Role;
}

/** Person 0 is the manager, and each crew's supervisor comes next. */
export function demoPerson({ domain }: DemoOptions, i: number): DemoPerson {
  const lap = Math.floor(i / (GIVEN_NAMES.length * FAMILY_NAMES.length));
  const secondName = lap > 0 ? `-${inTurn(FAMILY_NAMES, i + lap)}` : '';
  const displayName = `${inTurn(GIVEN_NAMES, i)} ${inTurn(FAMILY_NAMES, i)}${secondName}`;
  const role = i === 0 ? 'manager' : i <= CREW_NAMES.length ? 'supervisor' : 'operator';
  return { email: `${displayName.toLowerCase().replace(' ', '.')}@${domain}`, displayName, role };
}
