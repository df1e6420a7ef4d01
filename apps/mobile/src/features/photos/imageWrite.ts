import { ApiError } from '../../api/ApiError';
import { type ApiClient, unwrap } from '../../api/client';
import type { PhotoFiles } from '../../platform/photoFiles';
import type { ImageKind } from '../../platform/photoPicker';
import type { WriteKind } from '../../sync/writeKind';

/** A player's photo or a team's logo. */
export interface ImageTarget {
  kind: ImageKind;
  /** The id and name of the player or the team. */
  id: string;
  name: string;
}

export interface ImagePayload {
  target: ImageTarget;
  /** A name in `PhotoFiles`, or null to remove the image. */
  fileName: string | null;
}

export function createImageWrite(photoFiles: PhotoFiles): WriteKind<ImagePayload> {
  return {
    name: 'image',
    send: async (api, { target, fileName }) =>
      fileName === null
        ? deleteImage(api, target)
        : uploadImage(api, target, await photoFiles.openFile(fileName)),
    describe: ({ target }) => ({ title: `${target.name}'s ${target.kind}`, content: '' }),
  };
}

function deleteImage(api: ApiClient, { kind, id }: ImageTarget): Promise<unknown> {
  const path = kind === 'photo' ? '/players/{id}/photo' : '/teams/{id}/logo';
  return unwrap(api.DELETE(path, { params: { path: { id } } }));
}

function uploadImage(api: ApiClient, target: ImageTarget, file: Blob | null): Promise<unknown> {
  if (file === null) {
    // The status makes this a rejection, which the outbox does not retry.
    throw new ApiError({ code: 'notFound', message: 'The local image is missing', status: 404 });
  }
  const form = new FormData();
  form.append(target.kind === 'photo' ? 'playerId' : 'teamId', target.id);
  form.append('file', file);
  // The generated type gives a binary field the type string, so the form replaces `body`.
  return unwrap(api.POST('/media', { body: { file: '' }, bodySerializer: () => form }));
}
