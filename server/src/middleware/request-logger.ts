import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the URL, which can contain ids and search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ method: request.method, route, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
