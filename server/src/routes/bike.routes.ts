import { endpoints } from '@bendline/core/api/endpoints';
import * as bikeService from '../services/bike.service';
import { defineRoute } from './route';

export const bikeRoutes = [
  defineRoute(endpoints.listBikes, (parts, { viewerId, params }) =>
    bikeService.listBikes(parts, viewerId, params.id),
  ),
  defineRoute(endpoints.createBike, (parts, { viewerId, body }) =>
    bikeService.createBike(parts, viewerId, body),
  ),
  defineRoute(endpoints.reorderBikes, (parts, { viewerId, body }) =>
    bikeService.reorderBikes(parts, viewerId, body.bikeIds),
  ),
  defineRoute(endpoints.updateBike, (parts, { viewerId, params, body }) =>
    bikeService.updateBike(parts, viewerId, params.id, body),
  ),
  defineRoute(endpoints.deleteBike, (parts, { viewerId, params }) =>
    bikeService.deleteBike(parts, viewerId, params.id),
  ),
];
