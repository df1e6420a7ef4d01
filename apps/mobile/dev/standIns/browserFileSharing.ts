import type { FileSharing } from '../../src/platform/fileSharing';

let sharedUrl: string | undefined;

function deleteSharedFiles(): void {
  if (sharedUrl !== undefined) URL.revokeObjectURL(sharedUrl);
}

/** Downloads the file in place of the share sheet. */
export const browserFileSharing: FileSharing = {
  shareFile: ({ name, mimeType, bytes }) => {
    deleteSharedFiles();
    sharedUrl = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: sharedUrl, download: name }).click();
    return Promise.resolve();
  },
  deleteSharedFiles,
};
