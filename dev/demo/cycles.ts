import type { Task, WorkingPlace } from '../../domain/records';
import type { Activity, DelayCategory, EquipmentKind, Measure, PlaceType } from '../../domain/vocabulary';
import { inTurn, type Dice } from './dice';

/** One stage of a place's cycle: what it takes, and about how long. */
export interface Stage {
  activity: Activity;
  kind: EquipmentKind | null;
  qty: number;
  unit: Measure;
  minutes: number;
}

const DEVELOPMENT: Stage[] = [
  { activity: 'drill', kind: 'drill_jumbo', qty: 60, unit: 'holes', minutes: 170 },
  { activity: 'charge', kind: 'charger', qty: 56, unit: 'holes', minutes: 75 },
  { activity: 'blast', kind: null, qty: 4.2, unit: 'm', minutes: 25 },
  { activity: 'ventilate', kind: null, qty: 20, unit: 'm', minutes: 40 },
  { activity: 'muck', kind: 'loader', qty: 255, unit: 't', minutes: 140 },
  { activity: 'scale', kind: 'scaler', qty: 4, unit: 'm', minutes: 50 },
  { activity: 'support', kind: 'bolter', qty: 36, unit: 'bolts', minutes: 150 },
  { activity: 'survey', kind: 'utility', qty: 4, unit: 'm', minutes: 35 },
];

const CYCLES: Record<PlaceType, Stage[]> = {
  heading: DEVELOPMENT,
  ramp: DEVELOPMENT,
  stope: [
    { activity: 'drill', kind: 'drill_jumbo', qty: 180, unit: 'm', minutes: 240 },
    { activity: 'charge', kind: 'charger', qty: 24, unit: 'holes', minutes: 100 },
    { activity: 'blast', kind: null, qty: 24, unit: 'holes', minutes: 30 },
    { activity: 'muck', kind: 'loader', qty: 480, unit: 't', minutes: 250 },
  ],
  drawpoint: [{ activity: 'muck', kind: 'loader', qty: 420, unit: 't', minutes: 260 }],
  other: [{ activity: 'muck', kind: 'truck', qty: 8, unit: 'loads', minutes: 230 }],
};

export function nextStage(place: WorkingPlace, last: Activity | undefined, dice: Dice): Stage {
  const cycle = CYCLES[place.type];
  return last ? inTurn(cycle, cycle.findIndex(({ activity }) => activity === last) + 1) : dice.pick(cycle);
}

/** What is left of an unfinished task, if it is worth carrying over. */
export function remainderOf(task: Task, place: WorkingPlace): Stage | undefined {
  const qty = Math.round(task.targetQty - (task.actualQty ?? 0));
  const stage = CYCLES[place.type].find(
    ({ activity, unit }) => activity === task.activity && unit === task.unit,
  );
  return stage && qty > 0 ? { ...stage, qty, minutes: (stage.minutes * qty) / stage.qty } : undefined;
}

interface HoldUp {
  category: DelayCategory;
  /** The chance of it in an hour's work. */
  percent: number;
  minutes: [least: number, most: number];
  notes: string[];
}

export const HOLD_UPS: HoldUp[] = [
  {
    category: 'breakdown',
    percent: 2.5,
    minutes: [50, 170],
    notes: ['Burst hydraulic hose', 'Flat tyre', 'Engine overheating', 'Brake fault alarm'],
  },
  { category: 'waiting_blast', percent: 4, minutes: [20, 50], notes: ['Level cleared for firing', ''] },
  { category: 'ventilation', percent: 3, minutes: [15, 45], notes: ['Fan tripped', 'Vent bag torn', ''] },
  { category: 'no_services', percent: 2, minutes: [15, 50], notes: ['No water at the face', 'Power off'] },
  { category: 'ground_conditions', percent: 1, minutes: [25, 70], notes: ['Loose slab in the backs'] },
  { category: 'no_equipment', percent: 2, minutes: [10, 30], notes: ['Waiting for the fuel truck', ''] },
];
