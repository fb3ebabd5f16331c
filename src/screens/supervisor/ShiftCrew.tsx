import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../../domain/records';
import { useToast } from '../../components/feedback/Toast';
import { PickerField } from '../../components/form/PickerField';
import { useCrewOptions } from '../../hooks/useCrewOptions';
import { useSend } from '../../hooks/useSend';

interface ShiftCrewProps {
  shift: Shift;
  editable: boolean;
  label?: string;
}

export function ShiftCrew({
  shift,
  editable,
  label = 'Crew on this shift',
}: ShiftCrewProps): ReactElement | null {
  const crews = useCrewOptions();
  const { send } = useSend();
  const toast = useToast();
  if (crews.length === 0) return null;

  async function roster(crewId: string | null): Promise<void> {
    const result = await send({ entity: 'shift', op: 'update', recordId: shift.id, payload: { crewId } });
    if (!result.ok) toast(`Not saved: ${result.reason}`, 'brick');
  }

  return (
    <View style={styles.field}>
      <PickerField
        label={label}
        hideLabel
        placeholder="No crew on this shift"
        options={crews}
        value={shift.crewId}
        disabled={!editable}
        onChange={roster}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, minWidth: 180, maxWidth: '100%' } });
