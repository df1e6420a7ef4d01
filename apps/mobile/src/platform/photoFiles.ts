import { Directory, File, Paths } from 'expo-file-system';

import { deleteLocalFile } from './deleteLocalFile';

/** Images that wait for their upload. They go by name, because iOS moves the app's directories. */
export interface PhotoFiles {
  saveFile: (name: string, temporaryUri: string) => Promise<void>;
  getUri: (name: string) => string;
  /** Resolves to null when the file no longer exists. */
  openFile: (name: string) => Promise<Blob | null>;
  deleteFile: (name: string) => void;
}

// Not the cache directory, which the system empties when storage is low.
const getDirectory = () => new Directory(Paths.document, 'pending-photos');
const getFile = (name: string) => new File(getDirectory(), name);

export const photoFiles: PhotoFiles = {
  saveFile: async (name, temporaryUri) => {
    getDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getFile(name));
  },
  getUri: (name) => getFile(name).uri,
  openFile: (name) => {
    const file = getFile(name);
    return Promise.resolve(file.exists ? file : null);
  },
  deleteFile: (name) => deleteLocalFile(getFile(name).uri),
};
