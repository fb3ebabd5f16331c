import { MINUTE } from '../../../domain/time';
import type { TextFile } from '../Services';

export function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // Nothing says when the browser has finished reading it.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  return Promise.resolve();
}
