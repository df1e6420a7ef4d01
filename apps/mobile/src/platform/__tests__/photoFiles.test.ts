import { File, Paths } from 'expo-file-system';

import { photoFiles } from '../photoFiles';

async function saveTemporaryFile(name: string) {
  const temporaryFile = new File(Paths.cache, 'picked.jpg');
  temporaryFile.write('image');
  await photoFiles.saveFile(name, temporaryFile.uri);
}

test('a saved file is in the document directory', async () => {
  await saveTemporaryFile('first');

  expect(await new File(Paths.document, 'pending-photos', 'first').text()).toBe('image');
});

test('saving a file leaves no temporary copy', async () => {
  await saveTemporaryFile('second');

  expect(new File(Paths.cache, 'picked.jpg').exists).toBe(false);
});

test('a deleted file opens as null', async () => {
  await saveTemporaryFile('third');

  photoFiles.deleteFile('third');

  expect(await photoFiles.openFile('third')).toBeNull();
});

test('deleting a missing file does not throw', () => {
  expect(() => photoFiles.deleteFile('missing')).not.toThrow();
});
