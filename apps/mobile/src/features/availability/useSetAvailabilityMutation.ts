import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import type { Schemas } from '../../api/types';
import { useInvalidateTeam } from '../teams/useInvalidateTeam';

export function useSetAvailabilityMutation(
  id: string,
): UseMutationResult<unknown, Error, Schemas['AvailabilityRequest']> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) =>
      unwrap(api.PUT('/players/{id}/availability', { params: { path: { id } }, body })),
    onSuccess: useInvalidateTeam(),
  });
}
