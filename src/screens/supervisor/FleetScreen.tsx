import { useState, type ReactElement } from 'react';
import { mayChange, shiftStateAt } from '../../../domain/shifts';
import { HStack } from '../../components/layout/HStack';
import { Screen } from '../../components/layout/Screen';
import { VStack } from '../../components/layout/VStack';
import { Sheet } from '../../components/sheets/Sheet';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { useWide } from '../../theme/theme';
import { StatusSheet } from './fleet/StatusSheet';
import { UnitHistory } from './fleet/UnitHistory';
import { UnitList } from './fleet/UnitList';
import { UnitPane } from './fleet/UnitPane';
import { UnitStatus } from './fleet/UnitStatus';
import { useChosenShift } from './useChosenShift';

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
      <HStack grow gap={0} align="stretch">
        <VStack grow>
          <UnitList
            chosen={chosen}
            now={now}
            closed={state === 'closed'}
            editable={editable}
            openId={openId}
            onOpen={navigation.setParams}
          />
        </VStack>
        {unit && wide && (
          <UnitPane
            unit={unit}
            now={now}
            onSetStatus={editable ? () => setSetting(true) : undefined}
            onClose={close}
          />
        )}
      </HStack>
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
