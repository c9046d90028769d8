import type { Endpoint, EndpointResponse, ParsedRequest } from '@bendline/core/api/endpoint';
import type { Request, Response } from 'express';
import { ZodError } from 'zod';
import { ApiError } from '../api-error';
import { readTokenHash } from '../middleware/bearer-token';
import { parseRequest } from '../middleware/request-parser';
import type { ServerParts } from '../server-parts';
import { requireSession } from '../services/auth.service';

export interface Route {
  endpoint: Endpoint;
  handleRequest(parts: ServerParts, request: Request, response: Response): Promise<void>;
}

type PublicContext<E extends Endpoint> = ParsedRequest<E> & { request: Request; response: Response };
type SessionContext<E extends Endpoint> = PublicContext<E> & {
  viewerId: string;
  hasProfile: boolean;
  tokenHash: Buffer;
};
type Handler<E extends Endpoint, Context> = (
  parts: ServerParts,
  context: Context,
) => Promise<EndpointResponse<E>>;

function sendResult(endpoint: Endpoint, response: Response, result: unknown) {
  // The handler of a non-JSON endpoint writes its own reply.
  if (endpoint.responseContentType) return;
  if (endpoint.response) response.json(result);
  else response.status(204).end();
}

export function definePublicRoute<E extends Endpoint & { isPublic: true }>(
  endpoint: E,
  handler: Handler<E, PublicContext<E>>,
): Route {
  return {
    endpoint,
    async handleRequest(parts, request, response) {
      const input = await parseRequest(endpoint, request, response);
      sendResult(endpoint, response, await handler(parts, { ...input, request, response }));
    },
  };
}

/** Authenticates and rate-limits before the body is read, then validates it against `endpoint`. */
export function defineRoute<E extends Endpoint>(endpoint: E, handler: Handler<E, SessionContext<E>>): Route {
  return {
    endpoint,
    async handleRequest(parts, request, response) {
      const tokenHash = readTokenHash(request);
      const { userId: viewerId, hasProfile } = await requireSession(parts, tokenHash);
      if (endpoint.method !== 'get' && !(await parts.rateLimiters.writesPerUser.tryConsume(viewerId))) {
        throw new ApiError(429, 'rate_limited', "You're doing that too often. Try again in a minute.");
      }
      const input = await parseRequest(endpoint, request, response);
      const context = { ...input, request, response, viewerId, hasProfile, tokenHash };
      sendResult(endpoint, response, await handler(parts, context));
    },
  };
}

/** A route whose effect other riders see under the caller's name, so it needs a profile. */
export function defineProfileRoute<E extends Endpoint>(
  endpoint: E,
  handler: Handler<E, SessionContext<E>>,
): Route {
  return defineRoute(endpoint, (parts, context) => {
    if (!context.hasProfile) throw new ApiError(403, 'profile_required', 'Choose a name and handle first.');
    return handler(parts, context);
  });
}

/**
 * A read that takes one database round trip. `handler` must authenticate `tokenHash` within its
 * query, and returns the reply as UTF-8 JSON.
 */
export function defineSingleQueryRoute<E extends Endpoint & { method: 'get' }>(
  endpoint: E,
  handler: (parts: ServerParts, context: ParsedRequest<E> & { tokenHash: Buffer }) => Promise<Buffer>,
): Route {
  return {
    endpoint,
    async handleRequest(parts, request, response) {
      const tokenHash = readTokenHash(request);
      try {
        const input = await parseRequest(endpoint, request, response);
        const json = await handler(parts, { ...input, tokenHash });
        response.setHeader('Content-Type', 'application/json; charset=utf-8').end(json);
      } catch (error) {
        // As on every other route, an invalid token takes precedence over invalid input.
        if (error instanceof ZodError || error instanceof ApiError) await requireSession(parts, tokenHash);
        throw error;
      }
    },
  };
}
