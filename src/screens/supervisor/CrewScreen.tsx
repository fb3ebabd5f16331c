import { useState, type ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { ChipGroup } from '../../components/form/ChipGroup';
import { HStack } from '../../components/layout/HStack';
import { Screen } from '../../components/layout/Screen';
import { AttendanceList } from './crew/AttendanceList';
import { Roster } from './crew/Roster';

const VIEWS = [
  { value: 'attendance', label: 'On shift', icon: 'people' },
  { value: 'roster', label: 'Roster', icon: 'calendar' },
] as const;

export function CrewScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('attendance');
  const showRoster = (): void => setView('roster');
  const top = (beside?: ReactElement): ReactElement => (
    <>
      <Callout
        tone="ochre"
        icon="warning"
        title="This is not the mine’s tag board"
        message="It must not be used for blast clearance. Clock-ins can arrive late."
      />
      <HStack wrap spread gap={12}>
        <ChipGroup label="Show" hideLabel options={VIEWS} value={view} onChange={setView} />
        {beside}
      </HStack>
    </>
  );
  return (
    <Screen width="full" scroll={false}>
      {view === 'roster' ? <Roster top={top()} /> : <AttendanceList top={top} onShowRoster={showRoster} />}
    </Screen>
  );
}
