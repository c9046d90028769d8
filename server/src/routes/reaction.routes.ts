import { endpoints } from '@bendline/core/api/endpoints';
import * as commentService from '../services/comment.service';
import * as likeService from '../services/like.service';
import { defineProfileRoute, defineRoute } from './route';

export const reactionRoutes = [
  defineProfileRoute(endpoints.likePost, (parts, { viewerId, params }) =>
    likeService.likePost(parts, viewerId, params.id),
  ),
  defineRoute(endpoints.unlikePost, (parts, { viewerId, params }) =>
    likeService.unlikePost(parts, viewerId, params.id),
  ),
  defineRoute(endpoints.listLikes, (parts, { viewerId, params, query }) =>
    likeService.listLikes(parts, viewerId, params.id, query.cursor),
  ),
  defineRoute(endpoints.listComments, (parts, { viewerId, params, query }) =>
    commentService.listComments(parts, viewerId, params.id, query.cursor),
  ),
  defineProfileRoute(endpoints.createComment, (parts, { viewerId, params, body }) =>
    commentService.createComment(parts, viewerId, params.id, body),
  ),
  defineRoute(endpoints.deleteComment, (parts, { viewerId, params }) =>
    commentService.deleteComment(parts, viewerId, params.id),
  ),
];
