import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { DeleteFile } from './deleteLocalFile';

const MAX_IMAGE_BYTES = 300_000;

/** Tried in order, until the result fits. The last setting of each format always does. */
const ENCODER_SETTINGS = {
  jpeg: [
    { format: SaveFormat.JPEG, maxDimension: 1024, compress: 0.8 },
    { format: SaveFormat.JPEG, maxDimension: 1024, compress: 0.6 },
    { format: SaveFormat.JPEG, maxDimension: 512, compress: 0.6 },
  ],
  png: [
    { format: SaveFormat.PNG, maxDimension: 1024, compress: 1 },
    { format: SaveFormat.PNG, maxDimension: 512, compress: 1 },
    { format: SaveFormat.PNG, maxDimension: 256, compress: 1 },
  ],
};

/** Returns the URI of a temporary copy of at most 1024 px on each side and `MAX_IMAGE_BYTES`. */
export async function compressImage(
  uri: string,
  format: 'jpeg' | 'png',
  deleteFile: DeleteFile,
): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  for (const { maxDimension, ...saveOptions } of ENCODER_SETTINGS[format]) {
    const image = await ImageManipulator.manipulate(uri)
      .resize(fitWithin(original, maxDimension))
      .renderAsync();
    const result = await image.saveAsync({ ...saveOptions, base64: true });
    if (result.base64 !== undefined && (result.base64.length * 3) / 4 <= MAX_IMAGE_BYTES) {
      return result.uri;
    }
    deleteFile(result.uri);
  }
  throw new Error(`No ${format} setting gives at most ${MAX_IMAGE_BYTES} bytes`);
}

type Size = Pick<ImageRef, 'width' | 'height'>;

function fitWithin({ width, height }: Size, maxDimension: number): Size {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
