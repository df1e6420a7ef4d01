import { createContext, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { useRequiredContext } from '../lib/useRequiredContext';
import { useServices } from '../platform/services';
import type { ApiError } from './ApiError';
import { type ApiClient, createApiClient } from './client';

type ErrorListener = (error: ApiError, request: Request) => void;

interface ApiContextValue {
  client: ApiClient;
  errorListeners: Set<ErrorListener>;
}

const ApiContext = createContext<ApiContextValue | null>(null);

interface ApiProviderProps {
  token: string | undefined;
  children: ReactNode;
}

export function ApiProvider({ token, children }: ApiProviderProps): ReactElement {
  const { apiUrl } = useServices();
  const value = useMemo(() => {
    const errorListeners = new Set<ErrorListener>();
    const client = createApiClient({
      baseUrl: apiUrl,
      token,
      onErrorResponse: (error, request) => {
        errorListeners.forEach((listener) => listener(error, request));
      },
    });
    return { client, errorListeners };
  }, [apiUrl, token]);

  return <ApiContext value={value}>{children}</ApiContext>;
}

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext').client;
}

/** Calls `listener` for every error response, whichever query, mutation or write caused it. */
export function useApiErrorListener(listener: ErrorListener): void {
  const { errorListeners } = useRequiredContext(ApiContext, 'ApiContext');
  useEffect(() => {
    errorListeners.add(listener);
    return () => {
      errorListeners.delete(listener);
    };
  }, [errorListeners, listener]);
}
