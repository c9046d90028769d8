import { Router } from 'express';
import swaggerUi from 'swagger-ui-express';
import { buildOpenApiDocument } from '../pages/openapi-document';

export function createApiDocsRouter(): Router {
  const document = buildOpenApiDocument();
  // Without validatorUrl: null, the page would call a third-party validator.
  const options = { customSiteTitle: 'Bendline API', swaggerOptions: { validatorUrl: null } };

  return Router()
    .get('/openapi.json', (_request, response) => response.json(document))
    .get('/', swaggerUi.serve, swaggerUi.setup(document, options))
    .use(swaggerUi.serve);
}
