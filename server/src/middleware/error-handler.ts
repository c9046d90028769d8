import type { ErrorBody } from '@bendline/core/schemas/common';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { ApiError, createNotFoundError } from '../api-error';
import { DatabaseUnavailableError, isForeignKeyViolation } from '../db/database';

const MAX_REPORTED_FIELDS = 20;

function convertValidationError({ issues }: ZodError): ApiError {
  const fields: Record<string, string> = {};
  for (const issue of issues.slice(0, MAX_REPORTED_FIELDS))
    fields[String(issue.path[0] ?? 'body')] ??= issue.message;
  return new ApiError(400, 'invalid_input', issues[0]?.message ?? 'That input is not valid.', fields);
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return convertValidationError(error);
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError(503, 'unavailable', 'Bendline is briefly unavailable. Try again in a moment.');
  }
  // The referenced record was deleted between the check for it and the write.
  if (isForeignKeyViolation(error)) return createNotFoundError('item');
  // Express and body-parser put an HTTP status on the client errors they raise.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError(413, 'too_large', 'That is too large to send.');
  if (status < 500) return new ApiError(status, 'malformed_request', "That request couldn't be read.");
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

/** Returns what to tell the client, and logs `error` if the server is at fault. */
export function handleFailure(logger: Logger, error: unknown): ApiError {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) logger.error({ error }, 'request failed');
  return apiError;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, fields } = handleFailure(logger, error);
    if (response.headersSent) response.destroy();
    else response.status(status).json({ code, message, fields } satisfies ErrorBody);
  };
}
