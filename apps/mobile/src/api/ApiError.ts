import type { Schemas } from './types';

/** The `code` of a server error response, or of a failure that produced none. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network' | 'timeout' | 'unexpectedResponse';

interface ApiErrorFields {
  code: ApiErrorCode;
  message: string;
  /** The HTTP status, absent when no response arrived. */
  status?: number;
  requestId?: string;
  details?: Schemas['ErrorResponse']['details'];
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: ApiErrorFields['status'];
  readonly requestId: ApiErrorFields['requestId'];
  readonly details: ApiErrorFields['details'];

  constructor(fields: ApiErrorFields) {
    super(fields.message);
    this.code = fields.code;
    this.status = fields.status;
    this.requestId = fields.requestId;
    this.details = fields.details;
  }
}

/** Returns whether the server refused the request, so that repeating it would fail again. */
export function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === undefined) {
    return false;
  }
  return error.status >= 400 && error.status < 500 && error.status !== 408 && error.status !== 429;
}
