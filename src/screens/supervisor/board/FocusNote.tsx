import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Focus } from '../../../../domain/board/filter';
import type { DateRange } from '../../../../domain/figures/dateRange';
import { formatDate } from '../../../../domain/mineTime';
import { unitCode } from '../../../../domain/taskWords';
import { counted, formatDuration } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Callout } from '../../../components/feedback/Callout';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { useRecords } from '../../../hooks/useRecords';
import type { Navigation } from '../../../navigation/routes';

interface FocusNoteProps {
  focus: Focus;
  range: DateRange | undefined;
  units: readonly { id: string; minutes: number }[];
  onClear: () => void;
}

const WORDS: Record<Focus, { title: string; shows: string; minutes?: string }> = {
  tonnes: { title: 'Tonnes moved', shows: 'Mucking in tonnes and loads' },
  metres: { title: 'Metres advanced', shows: 'Tasks that count as advance' },
  tasks: { title: 'Tasks completed', shows: 'The published plan, without cancelled tasks' },
  availability: {
    title: 'Availability',
    shows: 'Units that were down or in maintenance, and their work',
    minutes: 'out of service',
  },
  utilisation: { title: 'Utilisation', shows: 'Units that were in use, and their work', minutes: 'in use' },
};

const MOST_UNITS = 5;

/** Says which Dashboard figure the board is narrowed to. */
export function FocusNote({ focus, range, units, onClear }: FocusNoteProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { title, shows, minutes: state } = WORDS[focus];
  const dates = range && ` Choose any shift from ${formatDate(range.from)} to ${formatDate(range.to)}.`;
  const named = useRecords((records) =>
    units.slice(0, MOST_UNITS).map((unit) => ({ ...unit, code: unitCode(records, unit.id) })),
  );
  return (
    <>
      <Callout
        icon="funnel"
        title={title}
        message={`${shows}.${dates ?? ''}`}
        action={{ label: 'Clear filter', onPress: onClear }}
      />
      {named.length > 0 && (
        <RowGroup>
          {named.map(({ id, code, minutes }) => (
            <ListRow
              key={id}
              title={code}
              trailing={<AppText soft>{`${formatDuration(minutes)} ${state}`}</AppText>}
              onPress={() => navigation.navigate('Fleet', { equipmentId: id })}
            />
          ))}
          {units.length > MOST_UNITS && (
            <ListRow
              title={`${counted(units.length - MOST_UNITS, 'more unit')} in Fleet`}
              onPress={() => navigation.navigate('Fleet')}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
