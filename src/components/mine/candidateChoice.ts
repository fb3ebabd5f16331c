import type { Candidate, Standing } from '../../../domain/board/candidates';
import type { Choice } from '../form/Chooser';

const LOOKS: Record<Standing, Pick<Choice, 'tone' | 'icon'>> = {
  free: { tone: 'moss', icon: 'checkmark-circle' },
  booked: { tone: 'teal', icon: 'list' },
  busy: { tone: 'ochre', icon: 'play-circle' },
  away: { icon: 'moon' },
  out_of_service: { tone: 'brick', icon: 'build' },
};

/** A ranked operator or unit as a row of a Chooser. */
export function choiceOf({ id, name, reason, standing }: Candidate): Choice {
  return { id, title: name, reason, ...LOOKS[standing] };
}
