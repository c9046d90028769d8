import { promisify } from 'node:util';
import type { Endpoint, ParsedRequest } from '@bendline/core/api/endpoint';
import { LIMITS } from '@bendline/core/limits';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { ApiError, createFieldError } from '../api-error';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

const parseMultipartBody = promisify(
  multer({
    limits: { fileSize: LIMITS.imageBytes, files: 1, parts: 8, fieldSize: 256, fieldNestingDepth: 0 },
  }).single('file'),
);

/** multer parses into memory, so each of its errors is the client's, though none has an HTTP status. */
function throwMultipartError(error: unknown): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError(413, 'too_large', `An image can be at most ${LIMITS.imageBytes / 2 ** 20} MB.`);
  }
  throw createFieldError('file', 'Send one image in the "file" part.');
}

async function readBody(endpoint: Endpoint, request: Request, response: Response): Promise<unknown> {
  if (endpoint.isMultipart) {
    await parseMultipartBody(request, response).catch(throwMultipartError);
  } else {
    // Any content type is parsed, so a mislabelled PATCH body is never ignored as an empty update.
    const options = { limit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES, type: () => true };
    await promisify(express.json(options))(request, response);
  }
  return request.body ?? {};
}

/** Throws a ZodError for input that does not match the endpoint's schemas. */
export async function parseRequest<E extends Endpoint>(
  endpoint: E,
  request: Request,
  response: Response,
): Promise<ParsedRequest<E>> {
  return {
    params: endpoint.params?.parse(request.params),
    query: endpoint.query?.parse(request.query),
    body: endpoint.body?.parse(await readBody(endpoint, request, response), {
      error: () => "That request couldn't be read.",
    }),
  } as ParsedRequest<E>;
}
