import { shareAsync } from 'expo-sharing';

import { nativeSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file with its MIME type', async () => {
  await nativeSharing.shareFile({
    uri: 'file:///cache/hours.csv',
    name: 'hours.csv',
    mimeType: 'text/csv',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/hours.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'hours.csv',
  });
});
