import { revalidateLogic } from '@tanstack/react-form';
import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { changedFields } from '../../../../domain/changedFields';
import { recordName } from '../../../../domain/descriptions';
import type { ChangeRequest } from '../../../../domain/payloads';
import type { RecordTypes } from '../../../../domain/records';
import { useToast } from '../../../components/feedback/Toast';
import { useSend } from '../../../hooks/useSend';
import type { ListedEntity } from './steps';

export interface RecordFormProps<E extends ListedEntity> {
  /** Left out, the form adds a record. */
  record?: RecordTypes[E];
  onClose: () => void;
}

type Addition = Extract<ChangeRequest, { entity: ListedEntity; op: 'create' }>;

type Next = { another: boolean };

interface Fields<E, Values> {
  entity: E;
  schema: v.GenericSchema<NoInfer<Values>, Extract<Addition, { entity: NoInfer<E> }>['payload']>;
  values: Values;
  /** What "Save and add another" empties. The rest stays, since the next record is often alike. */
  emptied: Partial<NoInfer<Values>>;
}

interface RecordForm<Values> {
  /** For `useAppForm`. */
  options: {
    defaultValues: Values;
    validationLogic: ReturnType<typeof revalidateLogic>;
    validators: { onDynamic: v.GenericSchema<Values, unknown> };
    listeners: { onChange: () => void };
    onSubmitMeta: Next;
    onSubmit: (sent: {
      value: Values;
      meta: Next;
      formApi: { reset: (to: Values) => void };
    }) => Promise<void>;
  };
  firstField: RefObject<TextInput | null>;
  /** For the field that has to be unique. */
  duplicate?: string;
  /** What the Enter key does: once one has been added with "Save and add another", the same again. */
  onEnter: Next;
  footer: { adding: boolean; saved?: string; refusal?: string };
}

/** Adds a record, or edits what differs. */
export function useRecordForm<E extends ListedEntity, Values>(
  { record, onClose }: RecordFormProps<ListedEntity>,
  { entity, schema, values, emptied }: Fields<E, Values>,
): RecordForm<Values> {
  const { send } = useSend();
  const toast = useToast();
  const firstField = useRef<TextInput>(null);
  const [defaultValues, setDefaults] = useState(values);
  const [saved, setSaved] = useState<string>();
  const [refused, setRefused] = useState<{ duplicate?: string; refusal?: string }>();

  async function save(addition: Addition, tell: (news: string) => void): Promise<boolean> {
    const edited = changedFields<object>(record ?? {}, addition.payload);
    if (Object.keys(edited).length === 0) return true;
    const result = await send(
      record
        ? { entity: addition.entity, op: 'update', recordId: record.id, payload: { ...edited } }
        : addition,
    );
    if (result.ok) {
      tell(`${recordName(addition.payload)} ${record ? 'saved' : entity === 'user' ? 'invited' : 'added'}`);
    } else {
      setSaved(undefined);
      setRefused(result.code === 'duplicate' ? { duplicate: result.reason } : { refusal: result.reason });
    }
    return result.ok;
  }

  return {
    options: {
      defaultValues,
      validationLogic: revalidateLogic(),
      validators: { onDynamic: schema },
      listeners: { onChange: () => setRefused(undefined) },
      onSubmitMeta: { another: false },
      async onSubmit({ value, meta: { another }, formApi }) {
        const addition = { entity, op: 'create', payload: v.parse(schema, value) } as Addition;
        if (!(await save(addition, another ? setSaved : toast))) return;
        if (!another) return onClose();
        const next = { ...value, ...emptied };
        setDefaults(next);
        formApi.reset(next);
        firstField.current?.focus();
      },
    },
    firstField,
    duplicate: refused?.duplicate,
    onEnter: { another: saved !== undefined },
    footer: { adding: !record, saved, refusal: refused?.refusal },
  };
}
