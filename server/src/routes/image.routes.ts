import { randomUUID } from 'node:crypto';
import { endpoints } from '@bendline/core/api/endpoints';
import { createFieldError } from '../api-error';
import * as imageService from '../services/image.service';
import { defineRoute } from './route';

const CACHE_LIFETIME_SECONDS = 30 * 24 * 3600;

export const imageRoutes = [
  defineRoute(endpoints.uploadImage, (parts, { viewerId, body, request }) => {
    if (!request.file) throw createFieldError('file', 'Choose an image to upload.');
    return imageService.uploadImage(parts, viewerId, body.id ?? randomUUID(), request.file.buffer);
  }),
  defineRoute(endpoints.getImage, async (parts, { viewerId, params, query, response }) => {
    const content = await imageService.readImage(parts, viewerId, params.id, query.size);
    response
      .type(endpoints.getImage.responseContentType)
      .set('Cache-Control', `private, max-age=${CACHE_LIFETIME_SECONDS}, immutable`)
      // Two accounts on one device share its HTTP cache.
      .vary('Authorization')
      .send(content);
  }),
];
