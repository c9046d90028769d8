import { promisify } from 'node:util';
import type { Endpoint, ParsedRequest } from '@bendline/core/api/endpoint';
import { LIMITS } from '@bendline/core/limits';
import express, { type Request, type Response } from 'express';
import multer from 'multer';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

const parseMultipartBody = multer({
  limits: { fileSize: LIMITS.imageBytes, files: 1, fields: 4, fieldSize: 256 },
}).single('file');

async function readBody(endpoint: Endpoint, request: Request, response: Response): Promise<unknown> {
  const parseBody = endpoint.isMultipart
    ? parseMultipartBody
    : express.json({ limit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES });
  await promisify(parseBody)(request, response);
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
    body: endpoint.body?.parse(await readBody(endpoint, request, response)),
  } as ParsedRequest<E>;
}
