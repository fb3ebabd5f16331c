import type { Focus } from '../../../../domain/board/filter';
import { dotted } from '../../../../domain/descriptions';
import type { DashboardReply, Kpis } from '../../../../domain/figures/dashboard';
import { percent } from '../../../../domain/figures/unitTime';
import { formatNumber, formatPercent, formatQuantity } from '../../../../domain/words';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme/theme';

export interface Kpi {
  focus: Focus;
  title: string;
  explanation: string;
  icon: IconName;
  tone: Tone;
  field: keyof Kpis;
  /** What the figure is held against, drawn as a dashed line. */
  planField?: keyof Kpis;
  /** Follows each number on the chart's axis. */
  suffix: '' | ' t' | ' m' | '%';
  format: (kpis: Kpis) => string;
  /** What the total leaves out. */
  aside?: (reply: DashboardReply) => string;
}

/** Tenths matter for one round, and only crowd a year's total. */
export function formatTotal(value: number): string {
  return formatNumber(value, value < 100 ? 2 : value < 10_000 ? 1 : 0);
}

export const KPIS: readonly Kpi[] = [
  {
    focus: 'tonnes',
    title: 'Tonnes moved',
    explanation: 'Rock mucked. A loader and its trucks count once.',
    icon: 'cube',
    tone: 'brand',
    field: 'tonnes',
    suffix: ' t',
    format: ({ tonnes }) => `${formatTotal(tonnes)} t`,
    aside: ({ bareLoads }) =>
      bareLoads > 0 ? `and ${formatQuantity(bareLoads, 'loads')} of unknown weight` : '',
  },
  {
    focus: 'metres',
    title: 'Metres advanced',
    explanation: 'Development. Each round counts once.',
    icon: 'trending-up',
    tone: 'brand',
    field: 'metres',
    suffix: ' m',
    format: ({ metres }) => `${formatTotal(metres)} m`,
  },
  {
    focus: 'tasks',
    title: 'Tasks completed',
    explanation: 'Done, against the published plans.',
    icon: 'checkmark-done',
    tone: 'moss',
    field: 'tasksDone',
    planField: 'tasksPlanned',
    suffix: '',
    format: ({ tasksDone, tasksPlanned }) => `${formatNumber(tasksDone)} / ${formatNumber(tasksPlanned)}`,
    aside: ({ totals: { tasksDone, tasksPlanned }, tasksCancelled }) =>
      dotted(
        tasksPlanned > 0 && formatPercent(percent(tasksDone, tasksPlanned)),
        tasksCancelled > 0 && `${formatNumber(tasksCancelled)} cancelled`,
      ),
  },
  {
    focus: 'availability',
    title: 'Availability',
    explanation: 'Shift time not down or in maintenance.',
    icon: 'construct',
    tone: 'teal',
    field: 'availabilityPct',
    suffix: '%',
    format: ({ availabilityPct }) => formatPercent(availabilityPct),
  },
  {
    focus: 'utilisation',
    title: 'Utilisation',
    explanation: 'Available time that units were in use.',
    icon: 'speedometer',
    tone: 'teal',
    field: 'utilisationPct',
    suffix: '%',
    format: ({ utilisationPct }) => formatPercent(utilisationPct),
  },
];
