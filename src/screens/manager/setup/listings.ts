import type { User } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import { describePlace, describeUnit, dotted } from '../../../../domain/descriptions';
import { counted, label } from '../../../../domain/words';
import type { IconName } from '../../../components/Icon';
import { equipmentIcon } from '../../../components/icons';
import type { ListedEntity } from './steps';

export interface Listed {
  id: string;
  title: string;
  description: string;
  email?: string | null;
  /** A person has initials instead. */
  icon?: IconName;
  standing: 'Archived' | 'Deactivated' | 'Invited' | null;
}

interface Listing {
  plural: string;
  addLabel: string;
  empty: { icon: IconName; title: string; message: string };
  select: (records: Records) => Listed[];
}

function standingOf({ active, invited }: User): Listed['standing'] {
  if (!active) return 'Deactivated';
  return invited ? 'Invited' : null;
}

export const LISTINGS: Record<ListedEntity, Listing> = {
  place: {
    plural: 'places',
    addLabel: 'Add place',
    empty: {
      icon: 'location',
      title: 'Add your first working place',
      message: 'Tasks are planned at headings, stopes, drawpoints and ramps. Add one, or paste them all.',
    },
    select: (records) =>
      records.all('place').map((place) => ({
        id: place.id,
        title: place.name,
        description: describePlace(place),
        icon: 'location',
        standing: place.archived ? 'Archived' : null,
      })),
  },
  equipment: {
    plural: 'units',
    addLabel: 'Add unit',
    empty: {
      icon: 'bus',
      title: 'Add your first unit',
      message: 'Jumbos, loaders, trucks and the rest. A capacity turns counted loads into tonnes.',
    },
    select: (records) =>
      records.all('equipment').map((unit) => ({
        id: unit.id,
        title: unit.code,
        description: describeUnit(unit),
        icon: equipmentIcon(unit.kind),
        standing: unit.archived ? 'Archived' : null,
      })),
  },
  crew: {
    plural: 'crews',
    addLabel: 'Add crew',
    empty: {
      icon: 'people',
      title: 'No crews yet',
      message: 'A crew works a shift together. You can skip this: a pasted list of people brings its crews.',
    },
    select: (records) =>
      records.all('crew').map(({ id, name }) => {
        const members = records.where('user', 'crewId', id).filter((person) => person.active);
        const description = counted(members.length, 'person', 'people');
        return { id, title: name, description, icon: 'people', standing: null };
      }),
  },
  user: {
    plural: 'people',
    addLabel: 'Invite person',
    empty: {
      icon: 'person',
      title: 'Invite your people',
      message: 'Operators and supervisors sign in with a code sent by email. Invite one, or paste them all.',
    },
    select: (records) =>
      records.all('user').map((person) => ({
        id: person.id,
        title: person.displayName,
        description: dotted(label(person.role), records.get('crew', person.crewId)?.name),
        email: person.email,
        standing: standingOf(person),
      })),
  },
};
