import express, { type Express } from 'express';
import helmet, { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import { createNotFoundError } from './api-error';
import { createErrorHandler } from './middleware/error-handler';
import { createRequestLogger } from './middleware/request-logger';
import { allRoutes } from './routes/all-routes';
import { createApiDocsRouter } from './routes/api-docs.routes';
import { createPageRouter } from './routes/page.routes';
import type { ServerParts } from './server-parts';

export function createServer(parts: ServerParts): Express {
  const app = express();
  app.set('trust proxy', parts.settings.TRUSTED_PROXY_COUNT);
  app.disable('etag').disable('x-powered-by');
  app.use(createRequestLogger(parts.logger), strictTransportSecurity(), xContentTypeOptions());

  for (const route of allRoutes) {
    app[route.endpoint.method](route.endpoint.path, (request, response) => {
      // A phone's HTTP cache would otherwise keep tokens and routes on disk after sign-out.
      response.setHeader('Cache-Control', 'no-store');
      return route.handleRequest(parts, request, response);
    });
  }

  // The remaining security headers affect only HTML. Upgrading requests would break forms served without TLS.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(createPageRouter(parts));
  app.use('/api-docs', createApiDocsRouter());

  app.use(() => {
    throw createNotFoundError('page');
  });
  app.use(createErrorHandler(parts.logger));
  return app;
}
