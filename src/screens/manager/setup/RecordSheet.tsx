import { useState, type ComponentType, type ReactElement } from 'react';
import { useRecords } from '../../../hooks/useRecords';
import { CrewSheet } from './CrewSheet';
import { PersonSheet } from './PersonSheet';
import { PlaceSheet } from './PlaceSheet';
import type { ListedEntity } from './steps';
import { UnitSheet } from './UnitSheet';
import type { RecordFormProps } from './useRecordForm';

interface RecordSheetProps<E> {
  entity: E;
  /** Left out, the sheet adds a record. */
  id?: string;
  onClose: () => void;
}

const SHEETS: { [E in ListedEntity]: ComponentType<RecordFormProps<E>> } = {
  place: PlaceSheet,
  equipment: UnitSheet,
  crew: CrewSheet,
  user: PersonSheet,
};

export function RecordSheet<E extends ListedEntity>({
  entity,
  id,
  onClose,
}: RecordSheetProps<E>): ReactElement {
  // As it was when the sheet opened: a sync must not overwrite what is being typed.
  const [record] = useState(useRecords((records) => records.get(entity, id)));
  const Form: ComponentType<RecordFormProps<E>> = SHEETS[entity];
  return <Form record={record} onClose={onClose} />;
}
