import { readFile } from '@prepline/mobile/testing/mocks/expoFileSystem';
import { shareAsync } from 'expo-sharing';

import { shareFile } from '../shareFile';

test('sharing a name again shares the new content', async () => {
  await shareFile({ name: 'report.csv', mimeType: 'text/csv', content: Uint8Array.of(1) });

  await shareFile({ name: 'report.csv', mimeType: 'text/csv', content: Uint8Array.of(2) });

  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(readFile(uri)).toEqual(Uint8Array.of(2));
});
