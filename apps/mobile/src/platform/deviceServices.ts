import { operatorBilling } from './billing';
import { deleteLocalFile } from './deleteLocalFile';
import { devicePush } from './devicePush';
import { fileSharing } from './fileSharing';
import { passkeys } from './passkeys';
import { photoFiles } from './photoFiles';
import { createPhotoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';
import type { Services } from './services';

/** Returns the implementations that run on iOS and Android. */
export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing: operatorBilling,
    fileSharing,
    passkeys,
    photoFiles,
    photoPicker: createPhotoPicker(deleteLocalFile),
    push: devicePush,
    secureStorage,
  };
}
