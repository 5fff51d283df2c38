import { z } from 'zod';

import { idSchema } from '../schemas/primitives';

export const HTTP_STATUS_BY_ERROR_CODE = {
  bad_request: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  account_deactivated: 403,
  forbidden: 403,
  not_found: 404,
  id_conflict: 409,
  duplicate_email: 409,
  last_admin_required: 409,
  shift_overlap: 409,
  shift_started: 409,
  shift_cancelled: 409,
  shift_not_ended: 409,
  correction_already_pending: 409,
  correction_already_decided: 409,
  time_entry_overlap: 409,
  photo_already_uploaded: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  clock_in_too_early: 422,
  too_many_requests: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    conflictingShiftId: idSchema.optional(),
    /** Repeats the `Retry-After` header of a 429 response. */
    retryAfterSeconds: z.int().optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ApiErrorDetails = Omit<ErrorResponse['error'], 'code' | 'message'>;

/** An error response of this API. Servers throw it, and clients rebuild it from the body. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ApiErrorDetails;

  constructor(code: ErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

/** No response arrived, or the response was not this API's (a captive portal or a proxy). */
export class NetworkError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'NetworkError';
  }
}

/** Null unless `body` is this API's error format and its code belongs to `status`. */
export function parseApiError(status: number, body: unknown): ApiError | null {
  const result = errorResponseSchema.safeParse(body);
  if (!result.success) return null;
  const { code, message, ...details } = result.data.error;
  return HTTP_STATUS_BY_ERROR_CODE[code] === status ? new ApiError(code, message, details) : null;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
