import { useState, type ReactElement } from 'react';
import { mayChange, shiftStateAt } from '../../../domain/shifts';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { useWide } from '../../theme/theme';
import { useChosenShift } from './useChosenShift';
import { UnitHistory } from './fleet/UnitHistory';
import { StatusSheet } from './fleet/StatusSheet';
import { UnitList } from './fleet/UnitList';
import { UnitPane } from './fleet/UnitPane';
import { UnitStatus } from './fleet/UnitStatus';

export function FleetScreen({ route, navigation }: ScreenProps<'Fleet'>): ReactElement {
  const openId = route.params?.equipmentId;
  const wide = useWide();
  const now = useNow();
  const { role } = useUser();
  const chosen = useChosenShift(now);
  const unit = useRecords((records) => records.get('equipment', openId));
  const state = chosen.shift ? shiftStateAt(chosen.shift, now) : 'closed';
  const editable = mayChange(state, role);

  // A phone has no room for the pane, so a tap opens the form. It then stays open if the device is turned.
  const [setting, setSetting] = useState(false);
  const showsForm = unit !== undefined && (setting || (editable && !wide));
  if (setting !== showsForm) setSetting(showsForm);

  const close = (): void => navigation.setParams({ equipmentId: undefined });
  return (
    <Screen width="full" scroll={false}>
      <Row grow gap={0} align="stretch">
        <Stack grow>
          <UnitList
            chosen={chosen}
            now={now}
            closed={state === 'closed'}
            editable={editable}
            openId={openId}
            onOpen={navigation.setParams}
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
          <UnitHistory unitId={unit.id} now={now} />
        </Sheet>
      )}
    </Screen>
  );
}
