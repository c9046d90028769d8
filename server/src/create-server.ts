import express, { type Express } from 'express';
import helmet from 'helmet';
import { createNotFoundError } from './api-error';
import { createErrorHandler } from './middleware/error-handler';
import { createRequestLogger } from './middleware/request-logger';
import { allRoutes } from './routes/all-routes';
import type { ServerParts } from './server-parts';

export function createServer(parts: ServerParts): Express {
  const app = express();
  app.set('trust proxy', parts.settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(parts.logger), helmet());

  for (const route of allRoutes) {
    app[route.endpoint.method](route.endpoint.path, (request, response) =>
      route.handleRequest(parts, request, response),
    );
  }

  app.use(() => {
    throw createNotFoundError('page');
  });
  app.use(createErrorHandler(parts.logger));
  return app;
}
