import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { muster, type Mustered } from '../../../../domain/figures/muster';
import { sumOf } from '../../../../domain/figures/sums';
import { matchesSearch } from '../../../../domain/matchesSearch';
import type { Records } from '../../../../domain/RecordStore';
import { formatNumber } from '../../../../domain/words';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { CardList } from '../../../components/layout/CardList';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { StatStrip } from '../../../components/layout/StatStrip';
import { useNow } from '../../../hooks/useNow';
import { useOverview } from '../../../hooks/useOverview';
import { useSyncNow } from '../../../hooks/useSyncNow';
import type { Tone } from '../../../theme/theme';
import { ShiftChooser } from '../ShiftChooser';
import { ShiftPending } from '../ShiftPending';
import { useChosenShift } from '../useChosenShift';
import { PersonRow } from './PersonRow';

interface AttendanceListProps {
  top: (chooser: ReactElement) => ReactNode;
  onShowRoster: () => void;
}

interface Section {
  id: Mustered['standing'];
  title: string;
  tone: Tone;
}

const SEARCH_ABOVE = 12;
const ON_SHIFT: Section = { id: 'in', title: 'On shift', tone: 'moss' };
const EXPECTED: Section = { id: 'absent', title: 'Expected', tone: 'neutral' };
const ABSENT: Section = { id: 'absent', title: 'Expected, not clocked in', tone: 'ochre' };
const CLOCKED_OUT: Section = { id: 'out', title: 'Clocked out', tone: 'neutral' };

export function AttendanceList({ top, onShowRoster }: AttendanceListProps): ReactElement {
  const now = useNow();
  const syncNow = useSyncNow();
  const chosen = useChosenShift(now);
  const { shift, from } = chosen;
  const [query, setQuery] = useState('');
  const people = useOverview(
    useCallback((records: Records) => (shift ? muster(records, shift, now) : []), [shift, now]),
    from,
  );

  const begun = shift !== undefined && shift.startAt <= now;
  const inSection = ({ id }: Section): Mustered[] => people.filter(({ standing }) => standing === id);
  const items = [begun ? ABSENT : EXPECTED, ON_SHIFT, CLOCKED_OUT].flatMap((section) => {
    const found = inSection(section).filter(({ user }) => matchesSearch(query, user.displayName));
    return found.length > 0 ? [{ ...section, count: found.length }, ...found] : [];
  });
  const absent = inSection(ABSENT).length;

  return (
    <CardList
      items={items}
      narrowest={330}
      fillsLine={(item) => !('user' in item)}
      onRefresh={syncNow}
      renderItem={(item) => ('user' in item ? <PersonRow person={item} /> : <SectionHeading {...item} />)}
    >
      {top(<ShiftChooser shift={shift} onChoose={chosen.choose} />)}
      <ShiftPending chosen={chosen} />
      {people.length > 0 && (
        <StatStrip
          stats={[
            { label: 'On shift', value: formatNumber(inSection(ON_SHIFT).length) },
            {
              label: begun ? 'Not clocked in' : 'Expected',
              value: formatNumber(absent),
              tone: begun && absent > 0 ? 'ochre' : undefined,
            },
            { label: 'Hours', value: formatNumber(sumOf(people, ({ minutes }) => minutes) / 60, 1) },
          ]}
        />
      )}
      {(people.length > SEARCH_ABOVE || query !== '') && (
        <SearchField label="Search people" value={query} onChangeText={setQuery} />
      )}
      {people.length > 0 && items.length === 0 && (
        <EmptyState icon="search" title="Nobody matches" message="Try fewer letters, or another shift." />
      )}
      {shift && people.length === 0 && (
        <EmptyState
          icon="people"
          title="No clock-ins for this shift"
          message="Operators clock in from My Tasks. Give a shift its crew to see who is expected."
          action={{ label: 'Open the roster', onPress: onShowRoster }}
        />
      )}
    </CardList>
  );
}
