import { useState, type ReactElement } from 'react';
import { shiftStateAt } from '../../../../domain/shifts';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { useNow } from '../../../hooks/useNow';
import { useRecords } from '../../../hooks/useRecords';
import { useUser } from '../../../hooks/useUser';
import { useWide } from '../../../theme/theme';
import { useChosenShift } from '../useChosenShift';
import { StatusHistory } from './StatusHistory';
import { StatusSheet } from './StatusSheet';
import type { OpenUnit } from './UnitCard';
import { UnitList } from './UnitList';
import { UnitPane } from './UnitPane';
import { UnitStatus } from './UnitStatus';

export function Fleet({ openId, onOpen }: { openId: string | undefined; onOpen: OpenUnit }): ReactElement {
  const wide = useWide();
  const now = useNow();
  const { role } = useUser();
  const chosen = useChosenShift(now);
  const unit = useRecords((records) => records.get('equipment', openId));
  const closed = !chosen.shift || shiftStateAt(chosen.shift, now) === 'closed';
  const editable = !closed || role === 'manager';

  // A phone has no room for the pane, so a tap opens the form. It then stays open if the device is turned.
  const [setting, setSetting] = useState(false);
  const showsForm = unit !== undefined && (setting || (editable && !wide));
  if (setting !== showsForm) setSetting(showsForm);

  const close = (): void => onOpen({ equipmentId: undefined });
  return (
    <Screen width="full" scroll={false}>
      <Row grow gap={0} align="stretch">
        <Stack grow>
          <UnitList
            chosen={chosen}
            now={now}
            closed={closed}
            editable={editable}
            openId={openId}
            onOpen={onOpen}
          />
        </Stack>
        {unit && wide && (
          <UnitPane
            unit={unit}
            now={now}
            onSetStatus={editable ? () => setSetting(true) : undefined}
            onClose={close}
          />
        )}
      </Row>
      {showsForm && (
        <StatusSheet
          key={unit.id}
          unit={unit}
          shift={chosen.shift}
          onClose={wide ? () => setSetting(false) : close}
        />
      )}
      {unit && !wide && !showsForm && (
        <Sheet
          title={unit.code}
          subtitle="This shift is closed. Choose the running one to set a status."
          onClose={close}
        >
          <UnitStatus unit={unit} now={now} />
          <StatusHistory unitId={unit.id} now={now} />
        </Sheet>
      )}
    </Screen>
  );
}
