import * as v from 'valibot';
import { describePlace, describeUnit, dotted } from '../descriptions';
import { capacityField, nameField } from '../fields';
import { LIMITS } from '../limits';
import { nameFromEmail } from '../nameFromEmail';
import { equipmentFields, placeFields, userFields, type ChangeRequest } from '../payloads';
import type { Records } from '../RecordStore';
import { asTyped, readingsOf, typedNumber } from '../typedNumber';
import { EQUIPMENT_KINDS, PLACE_TYPES, ROLES } from '../vocabulary';
import { label, type Term } from '../words';
import type { Layout } from './columns';
import { kindNamed, placeTypeNamed, roleNamed } from './everydayNames';

/** What one good row asks for. */
export interface Entry {
  /** The name, code or email that makes it unique. */
  key: string;
  /** The rest of it, in words. */
  detail: string;
  request: Extract<ChangeRequest, { entity: 'place' | 'equipment' | 'user'; op: 'create' }>;
  crewName?: string;
}

export interface List<Field extends string> extends Layout<Field> {
  plural: string;
  limit: number;
  /** The entry, or why the row gives none. */
  read(cell: (field: Field) => string, hasOtherColumns: boolean): Entry | string;
  /** How the mine already has this key, in words. */
  existing(records: Records, key: string): string | undefined;
}

const words = (list: string): string[] => list.split(', ');
const standing = (setAside: string | false): string => `Already there${setAside ? `, ${setAside}` : ''}`;

function notOneOf(what: string, cell: string, terms: readonly Term[]): string {
  const cause = cell ? `“${cell.slice(0, 40)}” is not a ${what}` : `It has no ${what}`;
  return `${cause}. Use one of: ${terms.map(label).join(', ')}`;
}

const places: List<'name' | 'level' | 'type'> = {
  plural: 'places',
  limit: LIMITS.places,
  key: 'name',
  columns: [
    {
      field: 'name',
      headings: words(
        'name, place name, place, working place, workplace, work place, location, heading, stope, places, working places, nombre, nom',
      ),
    },
    {
      field: 'level',
      headings: words('level, lvl, level name, mine level, sublevel, rl, elevation, nivel, niveau'),
      looksLike: (cell) => /^(l|lvl?|level|rl)? ?[-−]?\d+ ?(l|m|m?rl|level)?$/i.test(cell),
    },
    {
      field: 'type',
      headings: words('type, place type, type of place, kind, category, tipo'),
      looksLike: (cell) => !/\d/.test(cell) && placeTypeNamed(cell) !== undefined,
      unmistakable: true,
    },
  ],
  read(cell, hasOtherColumns) {
    const type = placeTypeNamed(cell('type') || cell('name'));
    if (!type && cell('type')) return notOneOf('type of place', cell('type'), PLACE_TYPES);
    if (!type && !cell('level') && hasOtherColumns) {
      return 'It reads like a title or a note. If it is a place, give it a level or a type';
    }
    // A spreadsheet may show level 4 as 4.00.
    const level = cell('level').replace(/^(-?\d+)[.,]00?$/, '$1');
    const parsed = v.safeParse(placeFields, { name: cell('name'), level, type: type ?? 'other' });
    if (!parsed.success) return parsed.issues[0].message;
    const payload = parsed.output;
    return {
      key: payload.name,
      detail: describePlace(payload),
      request: { entity: 'place', op: 'create', payload },
    };
  },
  existing: (records, key) =>
    records.where('place', 'name', key).map((place) => standing(place.archived && 'archived'))[0],
};

/** The number in "14 t", or in the "1.45E+01" of a narrow spreadsheet column. */
function bareTonnes(cell: string): string {
  if (/^\d([.,]\d+)?e[-+]\d+$/i.test(cell)) return asTyped(Number(cell.replace(',', '.')));
  return cell.replace(/ ?(t|tonnes?|tons?)\.?$/i, '');
}

const typedCapacity = typedNumber('Capacity', capacityField);

const units: List<'code' | 'kind' | 'capacity'> = {
  plural: 'units',
  limit: LIMITS.units,
  key: 'code',
  columns: [
    {
      field: 'code',
      headings: words(
        'code, unit code, unit id, unit no, unit number, fleet no, fleet number, equipment code, equipment id, call sign, unit, asset no, asset id, asset, id, name, equipment, machine, units, fleet, codigo',
      ),
    },
    {
      field: 'kind',
      headings: words(
        'kind, type, unit type, unit kind, equipment type, machine type, class, category, tipo',
      ),
      looksLike: (cell) => kindNamed(cell) !== undefined,
      unmistakable: true,
    },
    {
      field: 'capacity',
      headings: words('capacity, payload, capacidad, capacite, size')
        .flatMap((word) => ['', 't', ' t', ' tonnes', ' tons', ' in tonnes'].map((unit) => word + unit))
        .concat('tonnes', 'tons', 't'),
      looksLike: (cell) => readingsOf(bareTonnes(cell)).length > 0,
    },
  ],
  read(cell) {
    const kind = kindNamed(cell('kind') || cell('code'));
    if (!kind) return notOneOf('kind of unit', cell('kind'), EQUIPMENT_KINDS);
    const tonnes = bareTonnes(cell('capacity'));
    // Lists often show 0 for a unit that carries nothing.
    const capacity = tonnes && readingsOf(tonnes)[0] !== 0 ? v.safeParse(typedCapacity, tonnes) : null;
    if (capacity && !capacity.success) return capacity.issues[0].message;
    const capacityT = capacity?.output ?? null;
    const parsed = v.safeParse(equipmentFields, { code: cell('code'), kind, capacityT });
    if (!parsed.success) return parsed.issues[0].message;
    return {
      key: parsed.output.code,
      detail: describeUnit({ kind, capacityT }),
      request: { entity: 'equipment', op: 'create', payload: parsed.output },
    };
  },
  existing: (records, key) =>
    records.where('equipment', 'code', key).map((unit) => standing(unit.archived && 'archived'))[0],
};

const personFields = v.object({ ...userFields.entries, crewName: v.optional(nameField('Crew')) });

const people: List<'name' | 'email' | 'role' | 'crew' | 'firstName' | 'lastName'> = {
  plural: 'people',
  limit: LIMITS.people,
  key: 'email',
  columns: [
    {
      field: 'name',
      headings: words(
        'name, full name, display name, displayname, employee name, person, employee, nombre, nom',
      ),
    },
    {
      field: 'email',
      headings: words('email, e mail, email address, e mail address, work email, mail, correo, courriel'),
      looksLike: (cell) => cell.includes('@'),
      unmistakable: true,
    },
    {
      field: 'role',
      headings: words('role, position, job title, job, occupation, rol'),
      looksLike: (cell) => !/[@\d]/.test(cell) && roleNamed(cell) !== undefined,
      unmistakable: true,
    },
    { field: 'crew', headings: words('crew, crew name, team, gang, shift crew, cuadrilla, equipe') },
    { field: 'firstName', headings: words('first name, firstname, given name, forename'), headedOnly: true },
    { field: 'lastName', headings: words('last name, lastname, family name, surname'), headedOnly: true },
  ],
  read(cell) {
    // A mail program copies people as "Ama Mensah <ama@mine.example>".
    const [, shownName, address = cell('email')] = /^([^<]*)<([^>]*)>$/.exec(cell('email')) ?? [];
    const email = address.replace(/^mailto:/i, '');
    const given = cell('firstName') || cell('name');
    const name = given.includes(cell('lastName')) ? given : `${given} ${cell('lastName')}`;
    const role = cell('role') ? roleNamed(cell('role')) : 'operator';
    const parsed = v.safeParse(personFields, {
      email,
      displayName: name || shownName || nameFromEmail(email),
      role: role ?? 'operator',
      crewName: cell('crew') || undefined,
    });
    if (!parsed.success) return parsed.issues[0].message;
    if (!role) return notOneOf('role', cell('role'), ROLES);
    const { crewName, ...payload } = parsed.output;
    return {
      key: payload.email,
      detail: dotted(payload.displayName, label(role), crewName),
      request: { entity: 'user', op: 'create', payload },
      crewName,
    };
  },
  existing: (records, key) =>
    records.where('user', 'email', key).map((person) => standing(!person.active && 'deactivated'))[0],
};

export type PastedEntity = Entry['request']['entity'];

export const LISTS: Record<PastedEntity, List<string>> = { place: places, equipment: units, user: people };
