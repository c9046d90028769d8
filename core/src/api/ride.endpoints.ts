import { createPageSchema, idParamsSchema, idSchema } from '../schemas/common';
import {
  rideInputSchema,
  rideListItemSchema,
  rideListQuerySchema,
  rideMetadataSchema,
  ridePhotoInputSchema,
  ridePhotoSchema,
  rideSchema,
  rideUpdateSchema,
} from '../schemas/ride';
import type { EndpointTable } from './endpoint';

export const rideEndpoints = {
  createRide: {
    method: 'post',
    path: '/rides',
    summary: 'Save a ride',
    body: rideInputSchema,
    maxBodyBytes: 12 * 1024 * 1024,
    response: rideSchema,
  },
  listRides: {
    method: 'get',
    path: '/rides',
    summary: 'List own rides, latest start first',
    query: rideListQuerySchema,
    response: createPageSchema(rideListItemSchema),
  },
  getRide: {
    method: 'get',
    path: '/rides/:id',
    summary: 'Get an own ride with its track and photos',
    params: idParamsSchema,
    response: rideSchema,
  },
  getRideMetadata: {
    method: 'get',
    path: '/rides/:id/metadata',
    summary: 'Get an own ride with its photos, but without its track',
    params: idParamsSchema,
    response: rideMetadataSchema,
  },
  updateRide: {
    method: 'patch',
    path: '/rides/:id',
    summary: "Edit a ride's title, note or bike",
    params: idParamsSchema,
    body: rideUpdateSchema,
    response: rideListItemSchema,
  },
  deleteRide: {
    method: 'delete',
    path: '/rides/:id',
    summary: 'Delete a ride with its photos and posts',
    params: idParamsSchema,
  },
  createRidePhoto: {
    method: 'post',
    path: '/rides/:id/photos',
    summary: 'Attach an uploaded image to a ride',
    params: idParamsSchema,
    body: ridePhotoInputSchema,
    response: ridePhotoSchema,
  },
  deleteRidePhoto: {
    method: 'delete',
    path: '/rides/:id/photos/:photoId',
    summary: 'Delete a photo from a ride and its posts',
    params: idParamsSchema.extend({ photoId: idSchema }),
  },
} as const satisfies EndpointTable;
