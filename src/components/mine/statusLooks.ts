import type { EquipmentStatus, ShiftState, TaskStatus } from '../../../domain/vocabulary';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../Icon';

export type Status = TaskStatus | EquipmentStatus | ShiftState;

interface Look {
  tone: Tone;
  icon: IconName;
}

const LOOKS: Record<Status, Look> = {
  planned: { tone: 'neutral', icon: 'time-outline' },
  in_progress: { tone: 'teal', icon: 'play' },
  paused: { tone: 'ochre', icon: 'pause' },
  done: { tone: 'moss', icon: 'checkmark-circle' },
  cancelled: { tone: 'brick', icon: 'close-circle' },
  available: { tone: 'moss', icon: 'checkmark-circle' },
  in_use: { tone: 'teal', icon: 'play' },
  down: { tone: 'brick', icon: 'alert-circle' },
  maintenance: { tone: 'ochre', icon: 'build' },
  draft: { tone: 'neutral', icon: 'create-outline' },
  published: { tone: 'moss', icon: 'paper-plane' },
  active: { tone: 'teal', icon: 'play' },
  closed: { tone: 'neutral', icon: 'lock-closed' },
};

/** A status that a newer server added looks neutral. */
export function statusLook(status: Status): Look {
  return LOOKS[status] ?? { tone: 'neutral', icon: 'ellipse-outline' };
}
