import { ApiError, type ErrorCode } from '@home-care-clock/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable } from '../database/database-errors';

/** For the client errors that Fastify and its plugins raise. Any other is `bad_request`. */
const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  406: 'unsupported_media_type',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, code = error.name } = error as FastifyError;
  if (statusCode >= 400 && statusCode < 500) {
    const errorCode = ERROR_CODE_BY_STATUS[statusCode] ?? 'bad_request';
    return new ApiError(errorCode, `The request could not be read: ${code}`);
  }
  return isDatabaseUnavailable(error)
    ? new ApiError('service_unavailable', 'The database is unreachable')
    : new ApiError('internal_error', 'Unexpected server error');
}

export function sendErrorResponse(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) request.log.error({ err: error }, apiError.message);
  const { retryAfterSeconds } = apiError.details;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(apiError.status).type('application/json').send(apiError.toResponse());
}
