import type { ErrorBody } from '@bendline/core/schemas/common';
import type { ErrorRequestHandler } from 'express';
import multer from 'multer';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { ApiError } from '../api-error';
import { DatabaseUnavailableError } from '../db/database';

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
  if (error instanceof multer.MulterError) {
    return error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError(413, 'too_large', 'An image can be at most 10 MB.')
      : new ApiError(400, 'invalid_input', 'Send one image in the "file" part.');
  }
  // Express and body-parser put an HTTP status on the client errors they raise.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError(413, 'too_large', 'That is too large to send.');
  if (status < 500) return new ApiError(status, 'malformed_request', "That request couldn't be read.");
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, fields } = convertToApiError(error);
    if (status >= 500) logger.error({ error }, 'request failed');
    if (response.headersSent) response.destroy();
    else response.status(status).json({ code, message, fields } satisfies ErrorBody);
  };
}
