import { operatorBilling } from '../src/platform/billing';
import type { SecureStorage, Services } from '../src/platform/services';
import { createFakePhotoFiles, fakePasskeys, fakePhotoPicker } from './accountFakes';
import { FakePush } from './FakePush';

export function createFakeServices(): Services {
  return {
    apiUrl: 'https://api.squadwell.test',
    passkeys: fakePasskeys,
    photoFiles: createFakePhotoFiles(),
    photoPicker: fakePhotoPicker,
    billing: operatorBilling,
    fileSharing: { shareFile: jest.fn(() => Promise.resolve()), deleteSharedFiles: jest.fn() },
    push: new FakePush(),
    secureStorage: createMemoryStorage(),
  };
}

function createMemoryStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
  };
}
