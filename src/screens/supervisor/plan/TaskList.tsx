import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { matchesSearch } from '../../../../domain/matchesSearch';
import { inPlanOrder, type PlanRow } from '../../../../domain/plan/rows';
import type { Task } from '../../../../domain/records';
import { isFinished } from '../../../../domain/vocabulary';
import { label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/form/Chip';
import { SearchField } from '../../../components/form/SearchField';
import { CardList } from '../../../components/layout/CardList';
import { HStack } from '../../../components/layout/HStack';
import { Stretch } from '../../../components/Stretch';
import { useSyncNow } from '../../../hooks/useSyncNow';
import type { Navigation } from '../../../navigation/routes';
import { TaskRow } from './TaskRow';

interface TaskListProps {
  rows: readonly PlanRow[];
  /** Left out, the plan is read-only. */
  onEdit?: (task: Task) => void;
  hero: ReactNode;
  /** Goes between the hero and the tasks. */
  children: ReactNode;
}

const SEARCH_ABOVE = 8;

export function TaskList({ rows, onEdit, hero, children }: TaskListProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const syncNow = useSyncNow();
  const [typed, setTyped] = useState('');
  const [warnedOnly, setWarnedOnly] = useState(false);
  const query = useDeferredValue(typed);

  const ordered = useMemo(() => inPlanOrder(rows), [rows]);
  const found = useMemo(
    () =>
      ordered.filter(
        ({ task, place, operator, unitCode, warnings }) =>
          (!warnedOnly || warnings.length > 0) &&
          matchesSearch(query, place, label(task.activity), operator, unitCode),
      ),
    [ordered, query, warnedOnly],
  );

  // A task that cannot be edited opens its place, which has its reports and corrections.
  function open(task: Task): void {
    if (onEdit && !isFinished(task.status)) onEdit(task);
    else navigation.navigate('PlaceDetail', { placeId: task.placeId, shiftId: task.shiftId });
  }

  return (
    <CardList
      items={found}
      hero={hero}
      onRefresh={syncNow}
      renderItem={(row) => <TaskRow row={row} onPress={() => open(row.task)} />}
    >
      {children}
      {(rows.length > SEARCH_ABOVE || typed !== '' || warnedOnly) && (
        <HStack wrap>
          <Stretch from={140}>
            <SearchField label="Search tasks" value={typed} onChangeText={setTyped} />
          </Stretch>
          <Chip
            label="Warnings"
            icon="warning"
            tone="ochre"
            selected={warnedOnly}
            onPress={() => setWarnedOnly(!warnedOnly)}
          />
        </HStack>
      )}
      {found.length === 0 && rows.length > 0 && (
        <AppText soft>
          {query.trim() ? `Nothing matches “${query.trim()}”. Try fewer letters.` : 'No task has a warning.'}
        </AppText>
      )}
    </CardList>
  );
}
