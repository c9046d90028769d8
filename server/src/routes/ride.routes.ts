import { endpoints } from '@bendline/core/api/endpoints';
import * as ridePhotoService from '../services/ride-photo.service';
import * as rideService from '../services/ride.service';
import { defineRoute } from './route';

export const rideRoutes = [
  defineRoute(endpoints.createRide, (parts, { viewerId, body }) =>
    rideService.createRide(parts, viewerId, body),
  ),
  defineRoute(endpoints.listRides, (parts, { viewerId, query }) =>
    rideService.listRides(parts, viewerId, query),
  ),
  defineRoute(endpoints.getRide, (parts, { viewerId, params }) =>
    rideService.getRide(parts, viewerId, params.id),
  ),
  defineRoute(endpoints.getRideMetadata, (parts, { viewerId, params }) =>
    rideService.getRideMetadata(parts, viewerId, params.id),
  ),
  defineRoute(endpoints.updateRide, (parts, { viewerId, params, body }) =>
    rideService.updateRide(parts, viewerId, params.id, body),
  ),
  defineRoute(endpoints.deleteRide, (parts, { viewerId, params }) =>
    rideService.deleteRide(parts, viewerId, params.id),
  ),
  defineRoute(endpoints.createRidePhoto, (parts, { viewerId, params, body }) =>
    ridePhotoService.createRidePhoto(parts, viewerId, params.id, body),
  ),
  defineRoute(endpoints.deleteRidePhoto, (parts, { viewerId, params }) =>
    ridePhotoService.deleteRidePhoto(parts, viewerId, params.id, params.photoId),
  ),
];
