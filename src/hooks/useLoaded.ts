import { useRecords } from './useRecords';

/** False until the first pull has arrived. */
export function useLoaded(): boolean {
  return useRecords((records) => records.all('mine').length > 0);
}
