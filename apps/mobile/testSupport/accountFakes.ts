import type { Passkeys } from '../src/platform/passkeys';
import type { PhotoFiles } from '../src/platform/photoFiles';
import type { PhotoPicker } from '../src/platform/photoPicker';

export const fakePasskeys: Passkeys = {
  isSupported: () => true,
  createCredential: () => Promise.resolve({ id: 'new-credential' }),
  createAssertion: () => Promise.resolve({ id: 'signed-credential' }),
};

export const fakePhotoPicker: PhotoPicker = {
  pickImage: () => Promise.resolve({ status: 'picked', temporaryUri: 'file:///cache/picked.jpg' }),
};

export function createFakePhotoFiles(names = new Set<string>()): PhotoFiles {
  return {
    saveFile: (name) => Promise.resolve(void names.add(name)),
    getUri: (name) => `file:///documents/${name}`,
    openFile: (name) => Promise.resolve(names.has(name) ? new Blob(['image']) : null),
    deleteFile: (name) => void names.delete(name),
  };
}
