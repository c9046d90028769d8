import { endpoints } from '@bendline/core/api/endpoints';
import * as profileService from '../services/profile.service';
import { defineRoute } from './route';

export const profileRoutes = [
  defineRoute(endpoints.searchRiders, (parts, { viewerId, query }) =>
    profileService.searchRiders(parts, viewerId, query),
  ),
  defineRoute(endpoints.getProfile, (parts, { viewerId, params }) =>
    profileService.getProfile(parts, viewerId, params.id),
  ),
];
