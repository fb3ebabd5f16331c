import { use, useState, type ReactElement } from 'react';
import { mineTime } from '../../../../domain/mineTime';
import { later, MINUTE, plus, type Instant } from '../../../../domain/time';
import { NOW, readWhen, TIME_HINT, type When } from '../../../components/form/when';
import { WhenField } from '../../../components/form/WhenField';
import { useClock } from '../../../hooks/useClock';
import { useMine } from '../../../hooks/useMine';
import { NowContext } from '../board/BoardContext';

interface WhenInput {
  field: ReactElement;
  typed: boolean;
  /** The `at` of a change, which is left out for now. Null, with an error beside the field, if it cannot be used. */
  read: () => { at?: Instant } | null;
}

/** Asks when something happened. It cannot be before `soonest`, which names what it has to follow. */
export function useWhen(name: string, soonest: { at: Instant; what: string } | null): WhenInput {
  const mine = useMine();
  const now = use(NowContext);
  const clock = useClock();
  const [when, setWhen] = useState(NOW);
  const [error, setError] = useState<string>();

  function read(): { at?: Instant } | null {
    if (when.kind === 'now') return {};
    const at = readWhen(when, mine, clock());
    // Typed times have no seconds, so the same minute is late enough.
    if (at && (!soonest || plus(at, MINUTE) > soonest.at)) return { at: later(at, soonest?.at) };
    setError(at && soonest ? `That is before ${soonest.what} at ${mineTime(mine, soonest.at)}` : TIME_HINT);
    return null;
  }

  function change(next: When): void {
    setWhen(next);
    setError(undefined);
  }

  return {
    field: <WhenField label={name} value={when} onChange={change} mine={mine} now={now} error={error} />,
    typed: when.kind === 'typed' && when.time !== '',
    read,
  };
}
