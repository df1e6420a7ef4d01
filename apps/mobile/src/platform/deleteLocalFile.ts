import { File } from 'expo-file-system';

export type DeleteFile = (uri: string) => void;

/** Has no effect when no file exists at `uri`. */
export function deleteLocalFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
