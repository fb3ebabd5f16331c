import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { counted } from '../../../../domain/words';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { VStack } from '../../../components/layout/VStack';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';
import { DeleteMineDialog } from './DeleteMineDialog';
import { MineSheet } from './MineSheet';
import { RefusedChange } from './RefusedChange';

export function MineStep(): ReactElement {
  const mine = useMine();
  const hasTasks = useRecords((records) => records.all('task').length > 0);
  const [open, setOpen] = useState<'edit' | 'delete' | null>(null);
  const edit = (): void => setOpen('edit');
  const close = (): void => setOpen(null);
  const pattern = `${counted(mine.shiftHours, 'hour')}, starting at ${mine.shiftStarts.join(', ')}`;
  return (
    <VStack style={styles.column}>
      <RefusedChange entity="mine" />
      <RowGroup>
        <ListRow icon="business" title="Name" description={mine.name} onPress={edit} />
        <ListRow
          icon="globe"
          title="Time zone"
          description={mine.timeZone.replace(/_/g, ' ')}
          onPress={edit}
        />
        <ListRow icon="time" title="Shift pattern" description={pattern} onPress={edit} />
      </RowGroup>
      {!hasTasks && (
        <RowGroup title="Started by mistake?">
          <ListRow
            icon="trash"
            tone="brick"
            title="Delete this mine"
            description="Frees your email to join the mine that invites you. Only a mine with no tasks can be deleted"
            onPress={() => setOpen('delete')}
          />
        </RowGroup>
      )}
      {open === 'edit' && <MineSheet onClose={close} />}
      {open === 'delete' && <DeleteMineDialog name={mine.name} onCancel={close} />}
    </VStack>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: 868 } });
