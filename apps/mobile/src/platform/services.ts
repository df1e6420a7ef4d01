import { createContext } from 'react';

import { useRequiredContext } from '../lib/useRequiredContext';
import type { Billing } from './billing';
import type { FileSharing } from './fileSharing';
import type { Passkeys } from './passkeys';
import type { PhotoFiles } from './photoFiles';
import type { PhotoPicker } from './photoPicker';
import type { Push } from './push';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The dependencies that an entry point passes to `<App>`. */
export interface Services {
  /** Base URL of the API server, without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  fileSharing: FileSharing;
  passkeys: Passkeys;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  push: Push;
  secureStorage: SecureStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
