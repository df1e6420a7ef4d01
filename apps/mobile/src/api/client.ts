import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './ApiError';
import type { paths } from './generated/schema';
import { recordServerTime } from './serverClock';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;
/** For imports, exports and photos, which a weak signal cannot transfer in `REQUEST_TIMEOUT_MS`. */
const FILE_TRANSFER_TIMEOUT_MS = 120_000;
const FILE_TRANSFER_URL_PATTERN = /\/(imports|imports\/preview|media|me\/export)$|\/export\.xlsx\?/;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  /** The bearer token of every request. A client never changes users. */
  token?: string;
  /** Called for each response with an error status, before the request rejects. */
  onErrorResponse?: (error: ApiError, request: Request) => void;
}

/** Returns a client whose requests reject with `ApiError`. Pass their promises to `unwrap`. */
export function createApiClient({ baseUrl, token, onErrorResponse }: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    fetch: async (request) => {
      const requestedAt = Date.now();
      const response = await fetchWithTimeout(request);
      recordServerTime(response.headers.get('X-Server-Time'), requestedAt);
      if (!response.ok) {
        const error = await parseErrorResponse(response);
        onErrorResponse?.(error, request);
        throw error;
      }
      return response;
    },
  });
}

/** Resolves to the response body of `request`, or rejects with `ApiError`. */
export async function unwrap<Result extends { data?: unknown; error?: unknown }>(
  request: Promise<Result>,
): Promise<Extract<Result, { data: unknown }>['data']> {
  try {
    return (await request).data;
  } catch (error) {
    // Any other error comes from reading the body: it was truncated or is not JSON.
    throw error instanceof ApiError
      ? error
      : new ApiError({ code: 'network', message: String(error) });
  }
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const timeoutMs = FILE_TRANSFER_URL_PATTERN.test(request.url)
    ? FILE_TRANSFER_TIMEOUT_MS
    : REQUEST_TIMEOUT_MS;
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    return await fetch(request, { signal: AbortSignal.any([request.signal, timeoutSignal]) });
  } catch (error) {
    const code = timeoutSignal.aborted ? 'timeout' : 'network';
    throw new ApiError({ code, message: String(error) });
  }
}

async function parseErrorResponse(response: Response): Promise<ApiError> {
  const { status } = response;
  // A proxy in front of the server answers with its own error pages.
  const body: unknown = await response.json().catch(() => null);
  return isErrorResponse(body)
    ? new ApiError({ ...body, status })
    : new ApiError({ code: 'unexpectedResponse', message: `HTTP status ${status}`, status });
}

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'requestId' in body;
}
