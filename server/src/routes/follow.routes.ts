import { endpoints } from '@bendline/core/api/endpoints';
import * as followService from '../services/follow.service';
import { defineProfileRoute, defineRoute } from './route';

export const followRoutes = [
  defineProfileRoute(endpoints.followRider, (parts, { viewerId, params }) =>
    followService.followRider(parts, viewerId, params.userId),
  ),
  defineRoute(endpoints.unfollowRider, (parts, { viewerId, params }) =>
    followService.unfollowRider(parts, viewerId, params.userId),
  ),
  defineRoute(endpoints.removeFollower, (parts, { viewerId, params }) =>
    followService.removeFollower(parts, viewerId, params.userId),
  ),
  defineRoute(endpoints.listFollowers, (parts, { viewerId, params, query }) =>
    followService.listFollows(parts, 'followers', viewerId, params.id, query.cursor),
  ),
  defineRoute(endpoints.listFollowing, (parts, { viewerId, params, query }) =>
    followService.listFollows(parts, 'following', viewerId, params.id, query.cursor),
  ),
];
