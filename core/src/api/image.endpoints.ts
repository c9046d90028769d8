import * as z from 'zod';
import { idParamsSchema, idSchema } from '../schemas/common';
import { imageSchema, imageSizeSchema } from '../schemas/image';
import type { EndpointTable } from './endpoint';

export const imageEndpoints = {
  uploadImage: {
    method: 'post',
    path: '/images',
    summary: 'Upload a JPEG or PNG',
    isMultipart: true,
    body: z.object({ id: idSchema.optional() }),
    response: imageSchema,
  },
  getImage: {
    method: 'get',
    path: '/images/:id',
    summary: 'Download an image',
    params: idParamsSchema,
    query: z.object({ size: imageSizeSchema.default('full') }),
    responseContentType: 'image/jpeg',
  },
} as const satisfies EndpointTable;
