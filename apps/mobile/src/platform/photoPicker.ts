import * as ImagePicker from 'expo-image-picker';

import { compressImage } from './compressImage';
import type { DeleteFile } from './deleteLocalFile';

export type ImageKind = 'photo' | 'logo';
export type ImageOrigin = 'camera' | 'library';

export type PickResult =
  { status: 'picked'; temporaryUri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Resolves to a compressed image, and rejects when the chosen file is not a readable image. */
  pickImage: (kind: ImageKind, origin: ImageOrigin) => Promise<PickResult>;
}

/** `deleteFile` gets each temporary file but the result: the original holds location metadata. */
export function createPhotoPicker(deleteFile: DeleteFile): PhotoPicker {
  return {
    pickImage: async (kind, origin) => {
      // The system's library picker needs no permission: it hands over only the chosen image.
      if (origin === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker =
        origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      // A logo is not cropped, because cropping would cut a wide crest and drop its transparency.
      const { assets } = await launchPicker({ allowsEditing: kind === 'photo', aspect: [1, 1] });
      const asset = assets?.[0];
      if (asset === undefined) {
        return { status: 'cancelled' };
      }
      const format = kind === 'logo' && asset.mimeType !== 'image/jpeg' ? 'png' : 'jpeg';
      try {
        return {
          status: 'picked',
          temporaryUri: await compressImage(asset.uri, format, deleteFile),
        };
      } finally {
        deleteFile(asset.uri);
      }
    },
  };
}
