import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../../../domain/records';
import { PickerField } from '../../../components/PickerField';
import { useToast } from '../../../components/Toast';
import { useCrewOptions } from '../../../hooks/useCrewOptions';
import { useSend } from '../../../hooks/useSend';

export function ShiftCrew({ shift, editable }: { shift: Shift; editable: boolean }): ReactElement | null {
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
        label="Crew on this shift"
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

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 220, maxWidth: 420 } });
