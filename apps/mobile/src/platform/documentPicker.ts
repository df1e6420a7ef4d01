import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { deleteLocalFile } from './deleteLocalFile';

export interface PickedDocument {
  name: string;
  /** A `FormData` part. */
  content: Blob;
  /** Deletes the picker's copy of the file. */
  discard: () => void;
}

/** Resolves to null when the user cancels. */
export async function pickDocument(): Promise<PickedDocument | null> {
  // No type filter: Android's providers give CSV files many types. The server checks the content.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  if (asset.file) return { name: asset.name, content: asset.file, discard: () => {} };

  return {
    name: asset.name,
    content: new File(asset.uri),
    discard: () => deleteLocalFile(asset.uri),
  };
}
