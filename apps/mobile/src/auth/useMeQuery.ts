import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../api/ApiContext';
import { unwrap } from '../api/client';
import { meKey } from '../api/queryKeys';
import type { Schemas } from '../api/types';

export function useMeQuery(): UseQueryResult<Schemas['Me']> {
  const api = useApi();
  return useQuery({
    queryKey: meKey,
    queryFn: ({ signal }) => unwrap(api.GET('/me', { signal })),
  });
}
