import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from '../Services';

export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
