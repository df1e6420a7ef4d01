import type { PhotoFiles } from '../../src/platform/photoFiles';

const getKey = (name: string) => `photoFiles/${name}`;

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps each image as a data URL in localStorage, so that it survives a reload. */
export const browserPhotoFiles: PhotoFiles = {
  saveFile: async (name, temporaryUri) => {
    const blob = await fetchBlob(temporaryUri);
    const characters = Array.from(new Uint8Array(await blob.arrayBuffer()), (byte) =>
      String.fromCharCode(byte),
    );
    localStorage.setItem(getKey(name), `data:${blob.type};base64,${btoa(characters.join(''))}`);
  },
  getUri: (name) => localStorage.getItem(getKey(name)) ?? '',
  openFile: async (name) => {
    const dataUrl = localStorage.getItem(getKey(name));
    return dataUrl === null ? null : fetchBlob(dataUrl);
  },
  deleteFile: (name) => localStorage.removeItem(getKey(name)),
};
