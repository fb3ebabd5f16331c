import { use, useEffect, useState } from 'react';
import type { Instant } from '../../domain/time';
import { every } from '../services/scheduling';
import { InViewContext } from './ScreenActivity';
import { useDevice } from './useDevice';

/** The corrected time, read again at this interval and whenever it has jumped. */
export function useNow(everyMs = 30_000): Instant {
  const { clock, lifecycle, time } = useDevice().context;
  const inView = use(InViewContext);
  const [now, setNow] = useState(time.now);
  useEffect(() => {
    function read(): void {
      if (inView.get()) setNow(time.now());
    }
    const stops = [
      every(clock, everyMs, read),
      lifecycle.onForeground(read),
      time.jumps.subscribe(read),
      inView.subscribe(read),
    ];
    return () => stops.forEach((stop) => stop());
  }, [clock, lifecycle, time, inView, everyMs]);
  return now;
}
