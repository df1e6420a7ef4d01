import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';
import { useInvalidateTeam } from '../teams/useInvalidateTeam';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

export interface ImportUpload {
  /** Identifies this content in query keys. */
  id: string;
  name: string;
  /** A picked file or pasted text. */
  content: Blob | string;
  discard?: () => void;
}

export interface ImportRequest {
  kind: Schemas['ImportKind'];
  upload: ImportUpload;
  options: Schemas['ImportOptions'];
}

/** Keeps the previous preview on screen while the one for changed options loads. */
export function useImportPreviewQuery(
  request: ImportRequest,
): UseQueryResult<Schemas['ImportPreview']> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQuery({
    // Not under `getTeamKey`: each live event of the team would upload the file again.
    queryKey: ['importPreview', id, request.kind, request.upload.id, request.options],
    queryFn: ({ signal }) =>
      unwrap(api.POST('/teams/{id}/imports/preview', { ...buildRequestInit(id, request), signal })),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}

export function useImportMutation(): UseMutationResult<
  Schemas['ImportSummary'],
  Error,
  ImportRequest
> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useMutation({
    mutationFn: (request) => unwrap(api.POST('/teams/{id}/imports', buildRequestInit(id, request))),
    onSuccess: useInvalidateTeam(),
  });
}

function buildRequestInit(teamId: string, { kind, upload, options }: ImportRequest) {
  const form = new FormData();
  form.append('kind', kind);
  form.append('options', JSON.stringify(options));
  form.append('file', upload.content);
  return {
    params: { path: { id: teamId } },
    // The generated type has `string` for a binary part, so the serializer supplies the content.
    body: { kind, options, file: upload.name },
    bodySerializer: () => form,
  };
}
