import { useCallback } from 'react';
import { isUnitFocus, unitsInFocus, type BoardFilter, type Focus } from '../../../../domain/board/filter';
import { rowsByLevel } from '../../../../domain/board/rows';
import { unitTimes } from '../../../../domain/figures/unitTime';
import type { Records } from '../../../../domain/RecordStore';
import { useClock } from '../../../hooks/useClock';
import { useOverview } from '../../../hooks/useOverview';
import { useBoard } from './BoardContext';
import type { Narrowing } from './BoardFilters';

export type BoardItem = { key: string; level: string; count: number } | { key: string; placeId: string };

interface BoardItems {
  items: BoardItem[];
  filter: BoardFilter;
  units: { id: string; minutes: number }[];
}

/** The list's headings and place ids. What each place shows is its own row's business. */
export function useBoardItems(narrowing: Narrowing, focus: Focus | null): BoardItems {
  const { scope, shift, from, olderUnitTimes } = useBoard();
  const clock = useClock();
  return useOverview(
    useCallback(
      (records: Records) => {
        const units = isUnitFocus(focus)
          ? unitsInFocus(focus, olderUnitTimes ?? unitTimes(records, shift, clock()))
          : [];
        const filter = { ...narrowing, focus, unitIds: units.map(({ id }) => id).sort() };
        const items = rowsByLevel(records, scope, filter).flatMap(({ level, placeIds }) => [
          { key: `level/${level}`, level, count: placeIds.length },
          ...placeIds.map((placeId) => ({ key: placeId, placeId })),
        ]);
        return { items, filter, units };
      },
      [scope, shift, olderUnitTimes, clock, narrowing, focus],
    ),
    from,
  );
}
