import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickDocument } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function mockPickedCopy() {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write('Name');
  const asset = { name: 'Roster.csv', uri: copy.uri, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return copy;
}

test('a cancellation resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument()).toBeNull();
});

test("the content is the picker's copy", async () => {
  mockPickedCopy();

  const document = await pickDocument();

  expect(await document?.content.text()).toBe('Name');
});

test("discard deletes the picker's copy", async () => {
  const copy = mockPickedCopy();
  const document = await pickDocument();

  document?.discard();

  expect(copy.exists).toBe(false);
});
