import type {
  CycleStage,
  DelayCategory,
  EquipmentKind,
  EquipmentStatus,
  Measure,
  PlaceType,
  Role,
  ShiftState,
  TaskStatus,
} from './vocabulary';

export type Term =
  | Role
  | PlaceType
  | CycleStage
  | EquipmentKind
  | EquipmentStatus
  | ShiftState
  | TaskStatus
  | DelayCategory
  | Measure;

const IRREGULAR: Partial<Record<Term, string>> = {
  active: 'Published · running',
  waiting_blast: 'Waiting for blast',
  t: 'Tonnes',
  m: 'Metres',
};

export const CANCELLED_MESSAGE = 'Task was cancelled by supervisor; your report was kept as a note';

/** What people read for a term. One that a newer server added still reads well. */
export function label(term: Term): string {
  return IRREGULAR[term] ?? term.charAt(0).toUpperCase() + term.slice(1).replace(/_/g, ' ');
}

const numberFormats = new Map<number, Intl.NumberFormat>();

export function formatNumber(value: number, mostDecimals = 2): string {
  const format =
    numberFormats.get(mostDecimals) ?? new Intl.NumberFormat('en', { maximumFractionDigits: mostDecimals });
  numberFormats.set(mostDecimals, format);
  // Left to itself, iOS rounds a half to the even digit, and would show 2.2 m where the control room shows 2.3.
  const scale = 10 ** mostDecimals;
  const steps = Math.round(Number((Math.abs(value) * scale).toPrecision(15)));
  return format.format((Math.sign(value) * steps) / scale);
}

/** "1 task", "3 tasks". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** "140 t", "1 hole", "12 loads". */
export function formatQuantity(qty: number, unit: Measure): string {
  return counted(qty, unit.replace(/s$/, ''), unit);
}

/** "18 min", "1 h 12 min", "3 d 4 h". */
export function formatDuration(minutes: number): string {
  const whole = Math.max(0, Math.floor(minutes));
  const hours = Math.floor(whole / 60);
  if (hours === 0) return `${whole} min`;
  if (hours < 48) return whole % 60 ? `${hours} h ${whole % 60} min` : `${hours} h`;
  return hours % 24 ? `${Math.floor(hours / 24)} d ${hours % 24} h` : `${hours / 24} d`;
}

/** "87.5%", or a dash for a figure with nothing to divide by. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${formatNumber(percent, 1)}%`;
}

/** Heading 2 comes before Heading 10. */
export const compareNames: (a: string, b: string) => number = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
}).compare;
