import { endpoints } from '@bendline/core/api/endpoints';
import * as feedService from '../services/feed.service';
import * as postService from '../services/post.service';
import { defineProfileRoute, defineRoute, defineSingleQueryRoute } from './route';

export const postRoutes = [
  defineSingleQueryRoute(endpoints.getFeed, (parts, { tokenHash, query }) =>
    feedService.getFeedPageJson(parts, tokenHash, query.scope, query.cursor),
  ),
  defineRoute(endpoints.listRiderPosts, (parts, { viewerId, params, query }) =>
    feedService.listRiderPosts(parts, viewerId, params.id, query.cursor),
  ),
  defineRoute(endpoints.listRiderPhotos, (parts, { viewerId, params, query }) =>
    feedService.listRiderPhotos(parts, viewerId, params.id, query.cursor),
  ),
  defineRoute(endpoints.previewPost, (parts, { viewerId, params, body }) =>
    postService.previewPost(parts, viewerId, params.id, body.hideEnds),
  ),
  defineProfileRoute(endpoints.createPost, (parts, { viewerId, body }) =>
    postService.createPost(parts, viewerId, body),
  ),
  defineRoute(endpoints.getPost, (parts, { viewerId, params }) =>
    postService.getPost(parts, viewerId, params.id),
  ),
  defineRoute(endpoints.deletePost, (parts, { viewerId, params }) =>
    postService.deletePost(parts, viewerId, params.id),
  ),
];
