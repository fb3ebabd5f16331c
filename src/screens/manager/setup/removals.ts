import type { RecordTypes, User } from '../../../../domain/records';
import type { IconName } from '../../../components/Icon';
import type { Change } from '../../../services/sync/changes';
import type { Tone } from '../../../theme/theme';
import type { ListedEntity } from './steps';

/** A way to take a record out of use, or to bring it back. */
export interface Removal {
  verb: 'Delete' | 'Archive' | 'Restore' | 'Deactivate' | 'Reactivate';
  effect: string;
  icon: IconName;
  tone?: Tone;
  undoes?: boolean;
  change: Change;
}

function deleting(entity: ListedEntity, recordId: string, effect: string): Removal {
  return {
    verb: 'Delete',
    effect,
    icon: 'trash',
    tone: 'brick',
    change: { entity, op: 'delete', recordId, payload: {} },
  };
}

export function archiving(entity: 'place' | 'equipment', recordId: string, archived = true): Removal {
  const change = { entity, op: 'update', recordId, payload: { archived } } as const;
  return archived
    ? {
        verb: 'Archive',
        effect: 'It keeps its history and takes no new tasks. You can restore it later.',
        icon: 'archive',
        change,
      }
    : { verb: 'Restore', effect: 'It can be given tasks again.', icon: 'arrow-undo', undoes: true, change };
}

function deactivating({ id: recordId, active }: User): Removal {
  const change = { entity: 'user', op: 'update', recordId, payload: { active: !active } } as const;
  return active
    ? {
        verb: 'Deactivate',
        effect: 'They are signed out and take no new tasks. What they have synced is kept.',
        icon: 'ban',
        change,
      }
    : {
        verb: 'Reactivate',
        effect: 'They can sign in and be given tasks again.',
        icon: 'arrow-undo',
        undoes: true,
        change,
      };
}

export function removalsOf(record: RecordTypes[ListedEntity]): { deletion?: Removal; setAside?: Removal } {
  if ('archived' in record) {
    const entity = 'code' in record ? 'equipment' : 'place';
    return {
      deletion: deleting(entity, record.id, 'This cannot be undone.'),
      setAside: archiving(entity, record.id, !record.archived),
    };
  }
  if ('role' in record) {
    // Someone who has signed in is named in the mine's records.
    const deletion = record.joinedAt
      ? undefined
      : deleting('user', record.id, 'Their invitation is withdrawn.');
    return { deletion, setAside: deactivating(record) };
  }
  return { deletion: deleting('crew', record.id, 'Its people and shifts stay, with no crew.') };
}
