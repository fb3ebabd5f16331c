import type { Mine } from '../../domain/records';
import { useRecords } from './useRecords';

/** For screens, which show only once `useLoaded` is true. */
export function useMine(): Mine {
  const mine = useRecords((records) => records.all('mine')[0]);
  if (!mine) throw new Error('The mine has not reached this device yet');
  return mine;
}
