import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import type { DashboardReply } from '../../domain/figures/dashboard';
import type { DateRange } from '../../domain/figures/dateRange';
import type { Shift } from '../../domain/records';
import { RecordStore, type Records } from '../../domain/RecordStore';
import type { Instant } from '../../domain/time';
import { failureOf, isNoSignal } from '../services/api/ApiError';
import { HISTORY } from '../services/api/queryCache';
import type { HistoryReply } from '../services/api/replies';
import { Timer } from '../services/scheduling';
import { OlderShift } from '../services/sync/OlderShift';
import { useDevice, useWorkspace } from './useDevice';
import { useSelection } from './useSelection';

const WATCH_MS = 30_000;
const AFTER_CHANGE_MS = 3000;
const SET_UP = ['mine', 'crew', 'user', 'place', 'equipment'] as const;

export interface Read<T> {
  /** The last answer, which stays when a later read fails. */
  data: T | undefined;
  loading: boolean;
  error: string | null;
  noSignal: boolean;
  asOf: Instant | null;
  refetch: () => Promise<void>;
}

function useRead<T>(
  key: unknown[],
  fetch: (() => Promise<T>) | null,
  everyMs: number | false = false,
): Read<T> {
  const { time } = useDevice().context;
  const { data, error, isPending, refetch } = useQuery({
    queryKey: [HISTORY, ...key],
    queryFn: fetch ? async () => ({ reply: await fetch(), at: time.now() }) : skipToken,
    refetchInterval: everyMs,
  });
  const isOn = fetch !== null;
  return {
    data: data?.reply,
    loading: isOn && isPending,
    error: error && failureOf(error).message,
    noSignal: isNoSignal(error),
    asOf: data?.at ?? null,
    refetch: useCallback(async () => {
      if (isOn) await refetch({ cancelRefetch: false });
    }, [isOn, refetch]),
  };
}

/** With no range, the server's opening one. While `watching`, it follows the mine's changes. */
export function useDashboard(range: DateRange | null, watching = true): Read<DashboardReply> {
  const { clock } = useDevice().context;
  const { api, view } = useWorkspace();
  const read = useRead(['dashboard', range], () => api.dashboard(range), watching && WATCH_MS);
  const { refetch } = read;
  useEffect(() => {
    if (!watching) return;
    const timer = new Timer(clock);
    // On coming back into focus, since nothing was followed meanwhile.
    timer.set(0, () => void refetch());
    const unsubscribe = view.records.subscribe(() => {
      if (!timer.isSet) timer.set(AFTER_CHANGE_MS, () => void refetch());
    });
    return () => {
      unsubscribe();
      timer.clear();
    };
  }, [clock, view, watching, refetch]);
  return read;
}

export function useOlderShifts(range: DateRange | null): Read<Shift[]> {
  const { api } = useWorkspace();
  return useRead(['shifts', range], range && (async () => (await api.shifts(range)).changes.shift ?? []));
}

/** One shift of any age over the mine's set-up. While it is mounted, changes to it show and are sent. */
export function useOlderShift(shiftId: string | null): Read<Records> & Pick<HistoryReply, 'unitTimes'> {
  const { api, view } = useWorkspace();
  const read = useRead(['shift', shiftId], shiftId ? () => api.shift(shiftId) : null);
  const changes = read.data?.changes;
  const shift = useMemo(() => changes && new OlderShift(changes), [changes]);
  useEffect(() => shift && view.hold(shift), [view, shift]);
  const data = useSelection(
    view.records,
    useCallback(() => shift && view.withOlder(shift), [view, shift]),
  );
  return { ...read, data, unitTimes: read.data?.unitTimes };
}

type ReadRange = (range: DateRange, onPage: (records: Records, shifts: Shift[]) => void) => Promise<void>;

/** Reads a range for export, oldest first. Each page is whole shifts with the mine's set-up. */
export function useExportRange(): ReadRange {
  const { api, view } = useWorkspace();
  return useCallback(
    async (range, onPage) => {
      const setUp = new RecordStore();
      for (const entity of SET_UP)
        for (const record of view.records.get().all(entity)) setUp.put(entity, record);
      let after: string | null = null;
      do {
        const { changes, next }: HistoryReply = await api.records(range, after);
        onPage(new RecordStore(setUp).absorb({ changes }), changes.shift ?? []);
        after = next ?? null;
      } while (after !== null);
    },
    [api, view],
  );
}
