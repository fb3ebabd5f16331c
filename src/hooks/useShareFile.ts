import type { TextFile } from '../services/Services';
import { useDevice } from './useDevice';

/** Opens the share sheet on a phone, and downloads in a browser. */
export function useShareFile(): (file: TextFile) => Promise<void> {
  return useDevice().context.shareFile;
}
