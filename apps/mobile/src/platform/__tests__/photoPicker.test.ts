import * as ImagePicker from 'expo-image-picker';

import { createPhotoPicker } from '../photoPicker';

const mockResize = jest.fn();
const mockSave = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: () => Promise.resolve({ granted: false, canAskAgain: false }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const renderAsync = () => Promise.resolve({ width: 4000, height: 3000, saveAsync: mockSave });
  const resize = (size: unknown) => {
    mockResize(size);
    return { renderAsync };
  };
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ renderAsync, resize }) },
  };
});

const deleteFile = jest.fn();
const { pickImage } = createPhotoPicker(deleteFile);

function buildEncodedImage(uri: string, byteCount: number) {
  return { uri, base64: Buffer.alloc(byteCount).toString('base64') };
}

beforeEach(() => {
  jest.clearAllMocks();
  const asset = { uri: 'original', width: 4000, height: 3000, mimeType: 'image/png' };
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [asset] });
  mockSave.mockResolvedValue(buildEncodedImage('small', 300_000));
});

test('a refused camera permission resolves to denied', async () => {
  expect(await pickImage('photo', 'camera')).toEqual({ status: 'denied' });
});

test('a cancellation resolves to cancelled', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await pickImage('photo', 'library')).toEqual({ status: 'cancelled' });
});

test('4000 x 3000 px is resized to 1024 x 768 px', async () => {
  await pickImage('photo', 'library');

  expect(mockResize.mock.calls).toEqual([[{ width: 1024, height: 768 }]]);
});

test('a result over 300 KB is encoded again', async () => {
  mockSave.mockResolvedValueOnce(buildEncodedImage('large', 300_001));

  expect(await pickImage('photo', 'library')).toEqual({ status: 'picked', temporaryUri: 'small' });
});

test('every temporary file but the result is deleted', async () => {
  mockSave.mockResolvedValueOnce(buildEncodedImage('large', 300_001));

  await pickImage('photo', 'library');

  expect(deleteFile.mock.calls).toEqual([['large'], ['original']]);
});

test.each([
  ['photo', 'jpeg'],
  ['logo', 'png'],
] as const)('a PNG %s is encoded as %s', async (kind, format) => {
  await pickImage(kind, 'library');

  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format }));
});
