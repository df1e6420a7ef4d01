import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '../src/platform/deviceServices';
import { createPhotoPicker } from '../src/platform/photoPicker';
import type { Services } from '../src/platform/services';
import { browserPhotoFiles } from './standIns/browserPhotoFiles';
import { browserFileSharing } from './standIns/browserFileSharing';
import { browserPush } from './standIns/browserPush';
import { browserSecureStorage } from './standIns/browserSecureStorage';
import { fakeBilling } from './standIns/fakeBilling';

declare global {
  /** Set by the browser tests, so that one export works with a dev server on any port. */
  var devApiUrl: string | undefined;
}

/** The dev server runs on the host that serves the bundle. */
function getDevApiUrl(): string {
  const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  return globalThis.devApiUrl ?? `http://${bundleHost}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;
}

/** Replace the modules that exist only on iOS and Android. */
const browserStandIns: Partial<Services> = {
  photoFiles: browserPhotoFiles,
  photoPicker: createPhotoPicker((uri) => URL.revokeObjectURL(uri)),
  fileSharing: browserFileSharing,
  push: browserPush,
  secureStorage: browserSecureStorage,
};

export const devServices: Services = {
  ...createDeviceServices(getDevApiUrl()),
  billing: fakeBilling,
  ...(Platform.OS === 'web' && browserStandIns),
};
