import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '../adapters';

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so the system deletes it.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);

  await shareAsync(file.uri, { mimeType });
}
