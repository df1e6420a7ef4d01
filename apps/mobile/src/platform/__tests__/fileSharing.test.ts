import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from '../fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shareFile(name: string) {
  return fileSharing.shareFile({ name, mimeType: 'text/csv', bytes: new Uint8Array([1, 2, 3]) });
}

function getSharedFile(name: string) {
  return new File(Paths.cache, 'shared', name);
}

test('the share sheet gets the URI and the type', async () => {
  await shareFile('U18.csv');

  expect(shareAsync).toHaveBeenLastCalledWith(getSharedFile('U18.csv').uri, {
    mimeType: 'text/csv',
  });
});

test('the file keeps its bytes after the share sheet closes', async () => {
  await shareFile('U18.csv');

  expect(Array.from(await getSharedFile('U18.csv').bytes())).toEqual([1, 2, 3]);
});

test('sharing a file deletes the previous one', async () => {
  await shareFile('first.csv');

  await shareFile('second.csv');

  expect(getSharedFile('first.csv').exists).toBe(false);
});

test('a failure leaves no file', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

  await expect(shareFile('U18.csv')).rejects.toThrow('No activity');

  expect(getSharedFile('U18.csv').exists).toBe(false);
});

test('deleteSharedFiles deletes the last file', async () => {
  await shareFile('U18.csv');

  fileSharing.deleteSharedFiles();

  expect(getSharedFile('U18.csv').exists).toBe(false);
});
