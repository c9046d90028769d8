import type { Endpoint } from '@bendline/core/api/endpoint';
import { endpoints } from '@bendline/core/api/endpoints';
import { errorBodySchema } from '@bendline/core/schemas/common';
import * as z from 'zod';

function convertSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema;
}

function describeParameters(location: 'path' | 'query', schema?: z.ZodObject) {
  if (!schema) return [];
  const { properties = {}, required = [] } = convertSchema(schema, 'input');
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeRequestBody({ body, isMultipart }: Endpoint) {
  if (!body) return undefined;
  const content = isMultipart
    ? { 'multipart/form-data': { schema: convertSchema(body.extend({ file: z.file() }), 'input') } }
    : { 'application/json': { schema: convertSchema(body, 'input') } };
  return { required: true, content };
}

function describeJsonResponse(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema: convertSchema(schema, 'output') } } };
}

function describeSuccess({ response, responseContentType }: Endpoint) {
  if (response) return { 200: describeJsonResponse('Success', response) };
  if (responseContentType) return { 200: { description: 'Success', content: { [responseContentType]: {} } } };
  return { 204: { description: 'Success' } };
}

function describeOperation(name: string, endpoint: Endpoint) {
  return {
    operationId: name,
    summary: endpoint.summary,
    tags: [endpoint.path.split('/')[1]],
    security: endpoint.isPublic ? [] : [{ bearerToken: [] }],
    parameters: [
      ...describeParameters('path', endpoint.params),
      ...describeParameters('query', endpoint.query),
    ],
    requestBody: describeRequestBody(endpoint),
    responses: { ...describeSuccess(endpoint), default: { $ref: '#/components/responses/Error' } },
  };
}

export function buildOpenApiDocument() {
  const paths: Record<string, object> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method]: describeOperation(name, endpoint) };
  }

  return {
    openapi: '3.1.0',
    info: {
      title: 'Bendline API',
      version: '1.0.0',
      description: 'JSON in camelCase, with metric units and ISO 8601 times. Get a token from /auth/verify.',
    },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: describeJsonResponse('An error whose message can be shown to a rider', errorBodySchema),
      },
    },
  };
}
