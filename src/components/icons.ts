import type { CycleStage, DelayCategory, EquipmentKind } from '../../domain/vocabulary';
import type { Tone } from '../theme/theme';
import type { IconName } from './Icon';

// A newer server may send a term that these tables lack.
const UNKNOWN: IconName = 'ellipse-outline';

const STAGES: Record<CycleStage, IconName> = {
  drill: 'locate',
  charge: 'flash',
  blast: 'flame',
  ventilate: 'aperture',
  muck: 'layers',
  scale: 'hammer',
  support: 'grid',
  survey: 'compass',
  idle: 'moon',
};

const DELAYS: Record<DelayCategory, IconName> = {
  no_equipment: 'ban',
  breakdown: 'build',
  waiting_blast: 'flame',
  ventilation: 'aperture',
  ground_conditions: 'warning',
  no_services: 'flash-off',
  meal_break: 'restaurant',
  shift_change: 'swap-horizontal',
  other: 'ellipsis-horizontal-circle',
};

const KINDS: Record<EquipmentKind, IconName> = {
  drill_jumbo: 'locate',
  loader: 'layers',
  truck: 'bus',
  bolter: 'grid',
  charger: 'flash',
  scaler: 'hammer',
  utility: 'car',
};

const TONES: Partial<Record<Tone, IconName>> = {
  brick: 'alert-circle',
  ochre: 'warning',
  moss: 'checkmark-circle',
};

export function toneIcon(tone: Tone): IconName {
  return TONES[tone] ?? 'information-circle';
}

export function stageIcon(stage: CycleStage): IconName {
  return STAGES[stage] ?? UNKNOWN;
}

export function delayIcon(category: DelayCategory): IconName {
  return DELAYS[category] ?? UNKNOWN;
}

export function equipmentIcon(kind: EquipmentKind): IconName {
  return KINDS[kind] ?? UNKNOWN;
}
