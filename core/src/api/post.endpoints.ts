import * as z from 'zod';
import { commentInputSchema, commentSchema } from '../schemas/comment';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common';
import {
  feedQuerySchema,
  postCardSchema,
  postInputSchema,
  postPreviewSchema,
  postSchema,
  profilePhotoSchema,
} from '../schemas/post';
import { riderListItemSchema } from '../schemas/user';
import type { EndpointTable } from './endpoint';

export const postEndpoints = {
  getFeed: {
    method: 'get',
    path: '/feed',
    summary: 'List the community or friends feed, newest first',
    query: feedQuerySchema,
    response: createPageSchema(postCardSchema),
  },
  previewPost: {
    method: 'post',
    path: '/rides/:id/post-preview',
    summary: 'Compute what others would see of a ride',
    params: idParamsSchema,
    body: z.object({ hideEnds: postInputSchema.shape.hideEnds }),
    response: postPreviewSchema,
  },
  createPost: {
    method: 'post',
    path: '/posts',
    summary: 'Publish a ride',
    body: postInputSchema,
    response: postSchema,
  },
  getPost: {
    method: 'get',
    path: '/posts/:id',
    summary: 'Get a post',
    params: idParamsSchema,
    response: postSchema,
  },
  deletePost: { method: 'delete', path: '/posts/:id', summary: 'Delete an own post', params: idParamsSchema },
  listRiderPosts: {
    method: 'get',
    path: '/users/:id/posts',
    summary: "List a rider's posts",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(postCardSchema),
  },
  listRiderPhotos: {
    method: 'get',
    path: '/users/:id/photos',
    summary: "List the photos of a rider's posts",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(profilePhotoSchema),
  },
  likePost: { method: 'put', path: '/posts/:id/like', summary: 'Like a post', params: idParamsSchema },
  unlikePost: { method: 'delete', path: '/posts/:id/like', summary: 'Remove a like', params: idParamsSchema },
  listLikes: {
    method: 'get',
    path: '/posts/:id/likes',
    summary: 'List who liked a post',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(riderListItemSchema),
  },
  listComments: {
    method: 'get',
    path: '/posts/:id/comments',
    summary: "List a post's comments, oldest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  },
  createComment: {
    method: 'post',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    params: idParamsSchema,
    body: commentInputSchema,
    response: commentSchema,
  },
  deleteComment: {
    method: 'delete',
    path: '/comments/:id',
    summary: "Delete a comment, as its writer or the post's author",
    params: idParamsSchema,
  },
} as const satisfies EndpointTable;
