import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BoardFilter } from '../../../../domain/board/filter';
import { levelsOf } from '../../../../domain/board/rows';
import { levelName } from '../../../../domain/descriptions';
import type { Records } from '../../../../domain/RecordStore';
import { ACTIVITIES, TASK_STATUSES } from '../../../../domain/vocabulary';
import { Chip } from '../../../components/form/Chip';
import { optionsOf } from '../../../components/form/options';
import { PickerField } from '../../../components/form/PickerField';
import { SearchField } from '../../../components/form/SearchField';
import { HStack } from '../../../components/layout/HStack';
import { Stretch } from '../../../components/Stretch';
import { useOverview } from '../../../hooks/useOverview';
import { useTextScale } from '../../../theme/theme';

export type Narrowing = Pick<BoardFilter, 'search' | 'status' | 'activity' | 'level'>;

interface BoardFiltersProps {
  value: Narrowing;
  /** There is room for the pickers beside the search. */
  inline: boolean;
  onChange: (value: Narrowing) => void;
}

// A picker takes the empty text for "none", and no level's name can be a space.
const NO_LEVEL = ' ';

const levelOptions = (records: Records): { value: string; label: string }[] =>
  levelsOf(records.all('place')).map((level) => ({
    value: level || NO_LEVEL,
    label: levelName(level) || 'No level',
  }));

export function BoardFilters({ value, inline, onChange }: BoardFiltersProps): ReactElement {
  const levels = useOverview(levelOptions);
  const textScale = useTextScale();
  const [unfolded, setUnfolded] = useState(false);
  const { search, status, activity, level } = value;
  const chosen = [status, activity, level].filter((each) => each !== null).length;
  const change = (part: Partial<Narrowing>): void => onChange({ ...value, ...part });

  return (
    <HStack wrap>
      <Stretch from={150}>
        <SearchField
          label={inline ? 'Search places, people, units' : 'Search'}
          value={search}
          onChangeText={(search) => change({ search })}
        />
      </Stretch>
      {!inline && (
        <Chip
          icon="options"
          label={chosen > 0 ? `Filters (${chosen})` : 'Filters'}
          selected={unfolded}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {(inline || unfolded) && (
        <HStack wrap align="flex-start" style={inline ? { flexBasis: 520 * textScale } : styles.below}>
          <Stretch from={140}>
            <PickerField
              hideLabel
              label="Status"
              placeholder="Any status"
              options={optionsOf(TASK_STATUSES)}
              value={status}
              onChange={(status) => change({ status })}
            />
          </Stretch>
          <Stretch from={140}>
            <PickerField
              hideLabel
              label="Activity"
              placeholder="Any activity"
              options={optionsOf(ACTIVITIES)}
              value={activity}
              onChange={(activity) => change({ activity })}
            />
          </Stretch>
          <Stretch from={140}>
            <PickerField
              hideLabel
              label="Level"
              placeholder="Any level"
              options={levels}
              value={level === '' ? NO_LEVEL : level}
              onChange={(picked) => change({ level: picked && picked.trim() })}
            />
          </Stretch>
        </HStack>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  below: { width: '100%' },
});
