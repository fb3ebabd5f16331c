import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchesSearch } from '../../../../domain/matchesSearch';
import type { Equipment } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import type { Instant } from '../../../../domain/time';
import { EQUIPMENT_STATUSES, isOutOfService, type EquipmentStatus } from '../../../../domain/vocabulary';
import { compareNames, formatNumber, label } from '../../../../domain/words';
import { Callout } from '../../../components/feedback/Callout';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ChipGroup } from '../../../components/form/ChipGroup';
import { SearchField } from '../../../components/form/SearchField';
import { CardList } from '../../../components/layout/CardList';
import { HStack } from '../../../components/layout/HStack';
import { Stretch } from '../../../components/Stretch';
import { useOverview } from '../../../hooks/useOverview';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { NotSetUp } from '../NotSetUp';
import { Refusals } from '../Refusals';
import { ShiftPending } from '../ShiftPending';
import type { ChosenShift } from '../useChosenShift';
import { FleetHero } from './FleetHero';
import { UnitCard, type OpenUnit } from './UnitCard';
import { useUnitTimes } from './useUnitTimes';
import { useUnsentUnits } from './useUnsentUnits';

interface UnitListProps {
  chosen: ChosenShift;
  now: Instant;
  closed: boolean;
  editable: boolean;
  openId: string | undefined;
  onOpen: OpenUnit;
}

const FILTER_ABOVE = 8;
const CARD_WIDTH = 330;

function everyUnit(records: Records): Equipment[] {
  return records.all('equipment');
}

function outOfServiceFirst(a: Equipment, b: Equipment): number {
  return Number(isOutOfService(b.status)) - Number(isOutOfService(a.status)) || compareNames(a.code, b.code);
}

function NoUnits(): ReactElement {
  const what =
    'the mine’s loaders, trucks and drills in Mine Setup. A unit counts from the shift in which it is added.';
  return (
    <NotSetUp
      icon="bus"
      title="No units in this shift"
      toManager={`Add ${what}`}
      toSupervisor={`A Manager adds ${what}`}
    />
  );
}

export function UnitList({ chosen, now, closed, editable, openId, onOpen }: UnitListProps): ReactElement {
  const syncNow = useSyncNow();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<EquipmentStatus | 'all'>('all');
  const times = useUnitTimes(chosen.shift, now);
  const unsent = useUnsentUnits();
  const known = useOverview(everyUnit);
  const units = useMemo(() => [...known].sort(outOfServiceFirst), [known]).filter(({ id }) => times?.[id]);

  const having = (wanted: typeof status): Equipment[] =>
    units.filter((unit) => wanted === 'all' || unit.status === wanted);
  const found = having(status).filter((unit) =>
    matchesSearch(query, unit.code, label(unit.kind), unit.statusReason),
  );
  const statuses = (['all', ...EQUIPMENT_STATUSES] as const).map((value) => ({
    value,
    label: `${value === 'all' ? 'All' : label(value)} ${formatNumber(having(value).length)}`,
  }));

  function showAll(): void {
    setQuery('');
    setStatus('all');
  }

  return (
    <CardList
      items={found}
      narrowest={CARD_WIDTH}
      onRefresh={syncNow}
      hero={<FleetHero chosen={chosen} units={units} times={times} />}
      renderItem={(unit) => (
        <UnitCard
          unit={unit}
          time={times?.[unit.id]}
          now={now}
          unsent={unsent.includes(unit.id)}
          selected={unit.id === openId}
          onOpen={onOpen}
        />
      )}
    >
      <Refusals entity="equipmentEvent" />
      <ShiftPending chosen={chosen} />
      {chosen.shift && closed && (
        <Callout
          tone="neutral"
          icon="lock-closed"
          title="This shift is closed"
          message={`The hours are that shift’s; each status is as of now. ${editable ? 'A status dated in it changes its figures.' : 'Only a Manager can change it.'}`}
        />
      )}
      {(units.length > FILTER_ABOVE || query !== '' || status !== 'all') && (
        <HStack wrap gap={12}>
          <Stretch from={200}>
            <SearchField label="Search units" value={query} onChangeText={setQuery} />
          </Stretch>
          <View style={styles.statuses}>
            <ChipGroup label="Show" hideLabel scroll options={statuses} value={status} onChange={setStatus} />
          </View>
        </HStack>
      )}
      {times && units.length === 0 && <NoUnits />}
      {units.length > 0 && found.length === 0 && (
        <EmptyState
          icon="search"
          title="No unit matches"
          message="Try fewer letters, or another status."
          action={{ label: 'Show all units', onPress: showAll }}
        />
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  statuses: { maxWidth: '100%' },
});
