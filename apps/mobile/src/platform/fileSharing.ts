import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  /** With its extension, from which iOS derives the file's type. */
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileSharing {
  /** Opens the share sheet, and resolves when it closes. A failure leaves no file. */
  shareFile: (file: SharedFile) => Promise<void>;
  deleteSharedFiles: () => void;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/** The last file stays, because an Android app reads it after the share sheet has closed. */
async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  deleteSharedFiles();
  const directory = getSharedDirectory();
  directory.create();
  try {
    const file = new File(directory, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    deleteSharedFiles();
    throw error;
  }
}

export const fileSharing: FileSharing = { shareFile, deleteSharedFiles };
