import { useState } from 'react';
import { changedFields } from '../../../../domain/changedFields';
import type { RecordTypes } from '../../../../domain/records';
import { useToast } from '../../../components/Toast';
import { useSend } from '../../../hooks/useSend';
import type { ChangeRequest } from '../../../../domain/payloads';
import type { ListedEntity } from './steps';

export interface RecordFormProps<E extends ListedEntity> {
  /** Left out, the form adds a record. */
  record?: RecordTypes[E];
  onClose: () => void;
}

type Addition = Extract<ChangeRequest, { entity: ListedEntity; op: 'create' }>;

interface Saving {
  /** Adds the record, or edits what differs. Resolves to true when the form should go on to another. */
  save: (addition: Addition, name: string, another: boolean) => Promise<boolean>;
  /** For the field that has to be unique. */
  duplicate?: string;
  clearRefusal: () => void;
  /** What the Enter key does: once one has been added with "Save and add another", the same again. */
  onEnter: { another: boolean };
  footer: { adding: boolean; saved?: string; refusal?: string };
}

export function useSaving({ record, onClose }: RecordFormProps<ListedEntity>): Saving {
  const { send } = useSend();
  const toast = useToast();
  const [saved, setSaved] = useState<string>();
  const [refused, setRefused] = useState<{ duplicate?: string; refusal?: string }>();

  async function save(addition: Addition, name: string, another: boolean): Promise<boolean> {
    const edited = record && changedFields<object>(record, addition.payload);
    if (!edited || Object.keys(edited).length > 0) {
      const result = await send(
        record
          ? { entity: addition.entity, op: 'update', recordId: record.id, payload: { ...edited } }
          : addition,
      );
      if (!result.ok) {
        setSaved(undefined);
        setRefused(result.code === 'duplicate' ? { duplicate: result.reason } : { refusal: result.reason });
        return false;
      }
      const news = `${name} ${record ? 'saved' : addition.entity === 'user' ? 'invited' : 'added'}`;
      if (another) setSaved(news);
      else toast(news);
    }
    if (!another) onClose();
    return another;
  }

  return {
    save,
    duplicate: refused?.duplicate,
    clearRefusal: () => setRefused(undefined),
    onEnter: { another: saved !== undefined },
    footer: { adding: !record, saved, refusal: refused?.refusal },
  };
}
